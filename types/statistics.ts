import type { ScanResult, Score } from './results';
import type { Group } from './tests';

export interface RankingStudent {
  studentId: string;
  number: string;
  name: string;
  /** The class in which the student took the test. null when it is not one of the test's classes. */
  className: string | null;
}

export interface ScoredResult extends ScanResult {
  group: Group;
  score: Score;
}

export interface RankedEntry {
  kind: 'ranked';
  rank: number;
  student: RankingStudent;
  result: ScoredResult;
}

/** An active result without a student or without a score. It counts in no score figure. */
export interface PendingEntry {
  kind: 'pending';
  student: RankingStudent | null;
  result: ScanResult;
}

export interface AbsentEntry {
  kind: 'absent';
  student: RankingStudent;
}

export type RankingEntry = RankedEntry | PendingEntry | AbsentEntry;

export interface TestRanking {
  ranked: RankedEntry[];
  pending: PendingEntry[];
  absent: AbsentEntry[];
  enrolledCount: number;
  /** Students with an active result, scored or not. */
  scannedCount: number;
}

export interface HistogramBin {
  /** In whole points. The bin holds the scores whose whole part is in this inclusive range. */
  minScore: number;
  maxScore: number;
  count: number;
}

export interface ScoreSummary {
  meanHundredths: number;
  medianHundredths: number;
  highestHundredths: number;
  lowestHundredths: number;
  /** The population form: the class is the whole population. */
  standardDeviationHundredths: number;
  histogram: HistogramBin[];
}

export interface AnswerFrequency {
  /** An option letter, BLANK_ANSWER or MULTIPLE_ANSWER. */
  answer: string;
  count: number;
  /** count ÷ the group's scored sheets. null when there is none. */
  ratio: number | null;
  /** True for each option that the key names. A cancelled question names none. */
  isAccepted: boolean;
}

/** A coefficient with its interpretation. value is null when verdict gives the reason for its absence. */
export interface Coefficient<Verdict> {
  value: number | null;
  verdict: Verdict;
}

export type DiscriminationVerdict =
  | 'good'
  | 'fair'
  | 'weak'
  | 'negative'
  | 'majorityDistractor'
  | 'cancelled'
  | 'tooFewSheets'
  | 'allCorrect'
  | 'noneCorrect'
  | 'noVariance';

export type ReliabilityVerdict =
  'high' | 'moderate' | 'low' | 'tooFewSheets' | 'tooFewQuestions' | 'noVariance';

export interface QuestionStatistics {
  questionNumber: number;
  keyEntry: string;
  frequencies: AnswerFrequency[];
  /** Correct ÷ scored sheets. null when the group has no scored sheet. */
  difficulty: number | null;
  /** The point-biserial correlation with the count of correct answers to the other questions. */
  discrimination: Coefficient<DiscriminationVerdict>;
}

export interface GroupStatistics {
  group: Group;
  sheetCount: number;
  questions: QuestionStatistics[];
  /** KR-20 over the questions that are not cancelled. */
  reliability: Coefficient<ReliabilityVerdict>;
}

export interface TestStatistics {
  ranking: TestRanking;
  /** null when no student has a score. */
  summary: ScoreSummary | null;
  groups: GroupStatistics[];
}

export interface ClassRankingEntry {
  studentId: string;
  number: string;
  name: string;
  /** null, like meanScoreHundredths, for a student who has taken no test. */
  rank: number | null;
  meanScoreHundredths: number | null;
  takenTestCount: number;
  isProvisional: boolean;
}

export interface StudentScore {
  resultId: string;
  testName: string;
  /** A calendar date, `YYYY-MM-DD`. */
  date: string;
  /** null while the group is missing. */
  scoreHundredths: number | null;
  isProvisional: boolean;
}
