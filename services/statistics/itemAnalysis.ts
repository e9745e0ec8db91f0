import type { Coefficient, DiscriminationVerdict, ReliabilityVerdict } from '@/types/statistics';

// A sheet's total is its count of correct answers. Every variance and covariance here is multiplied by
// sheetCount², which keeps it an integer, so that the comparisons with zero are exact.

/** With fewer sheets, discrimination and reliability are withheld. */
export const MIN_SHEET_COUNT = 10;

const MIN_GOOD_DISCRIMINATION = 0.3;
const MIN_FAIR_DISCRIMINATION = 0.2;
const MIN_HIGH_RELIABILITY = 0.8;
const MIN_MODERATE_RELIABILITY = 0.6;

export interface GroupSums {
  sheetCount: number;
  totalSum: number;
  squaredTotalSum: number;
}

export interface QuestionSums {
  isCancelled: boolean;
  /** The sheets that answered the question correctly, and the sum of their totals. */
  correctCount: number;
  correctTotalSum: number;
  /** The sheets that chose the most frequent option that the key does not accept. */
  topDistractorCount: number;
}

/** Verdicts follow the two decimals that are shown, so that a figure never contradicts its verdict. */
function roundCoefficient(value: number): number {
  return Math.round(value * 100) / 100;
}

export function needsKeyCheck({ verdict }: Coefficient<DiscriminationVerdict>): boolean {
  return verdict === 'negative' || verdict === 'majorityDistractor' || verdict === 'noneCorrect';
}

function computeTotalVariance({ sheetCount, totalSum, squaredTotalSum }: GroupSums): number {
  return sheetCount * squaredTotalSum - totalSum ** 2;
}

function computeQuestionVariance({ sheetCount }: GroupSums, { correctCount }: QuestionSums): number {
  return correctCount * (sheetCount - correctCount);
}

/**
 * In one class, the sign of value alone both misses mistaken keys and flags sound ones. Under a mistaken key the
 * true answer is a frequent distractor, so the verdict also depends on topDistractorCount.
 */
function classifyDiscrimination(
  value: number,
  { sheetCount }: GroupSums,
  { correctCount, topDistractorCount }: QuestionSums,
): DiscriminationVerdict {
  if (value <= -MIN_FAIR_DISCRIMINATION || (value < 0 && topDistractorCount >= correctCount))
    return 'negative';
  if (topDistractorCount > sheetCount / 2 && topDistractorCount >= 2 * correctCount)
    return 'majorityDistractor';
  if (value >= MIN_GOOD_DISCRIMINATION) return 'good';
  return value >= MIN_FAIR_DISCRIMINATION ? 'fair' : 'weak';
}

function classifyReliability(value: number): ReliabilityVerdict {
  if (value >= MIN_HIGH_RELIABILITY) return 'high';
  return value >= MIN_MODERATE_RELIABILITY ? 'moderate' : 'low';
}

/** Returns the correlation between the question's outcome and the rest score, which is the total without it. */
export function computeDiscrimination(
  group: GroupSums,
  question: QuestionSums,
): Coefficient<DiscriminationVerdict> {
  if (question.isCancelled) return { value: null, verdict: 'cancelled' };
  if (group.sheetCount < MIN_SHEET_COUNT) return { value: null, verdict: 'tooFewSheets' };
  if (question.correctCount === 0) return { value: null, verdict: 'noneCorrect' };
  if (question.correctCount === group.sheetCount) return { value: null, verdict: 'allCorrect' };

  const questionVariance = computeQuestionVariance(group, question);
  const totalCovariance =
    group.sheetCount * question.correctTotalSum - question.correctCount * group.totalSum;
  const restVariance = computeTotalVariance(group) - 2 * totalCovariance + questionVariance;
  if (restVariance === 0) return { value: null, verdict: 'noVariance' };

  const value = (totalCovariance - questionVariance) / Math.sqrt(questionVariance * restVariance);
  return { value, verdict: classifyDiscrimination(roundCoefficient(value), group, question) };
}

/** Returns Kuder–Richardson formula 20. A cancelled question measures nothing and is left out. */
export function computeReliability(
  group: GroupSums,
  questions: QuestionSums[],
): Coefficient<ReliabilityVerdict> {
  const questionCount = questions.filter(({ isCancelled }) => !isCancelled).length;
  const totalVariance = computeTotalVariance(group);
  if (questionCount < 2) return { value: null, verdict: 'tooFewQuestions' };
  if (group.sheetCount < MIN_SHEET_COUNT) return { value: null, verdict: 'tooFewSheets' };
  if (totalVariance === 0) return { value: null, verdict: 'noVariance' };

  const varianceSum = questions.reduce((sum, question) => sum + computeQuestionVariance(group, question), 0);
  const value = (questionCount / (questionCount - 1)) * (1 - varianceSum / totalVariance);
  return { value, verdict: classifyReliability(roundCoefficient(value)) };
}
