import { BLANK_ANSWER, CANCELLED_KEY, MULTIPLE_ANSWER, OPTION_LETTERS } from '@/constants/answers';
import { getOutcome } from '@/services/grading/scoreAnswers';
import type { GroupStatistics, ScoredResult } from '@/types/statistics';
import type { Group, TestDefinition } from '@/types/tests';

import { computeDiscrimination, computeReliability, type GroupSums, type QuestionSums } from './itemAnalysis';

/** The sheets that gave one answer to one question, and the sum of their counts of correct answers. */
interface AnswerTally {
  answer: string;
  count: number;
  totalSum: number;
}

/** Returns every value that an answer can have, in display order. */
export function listPossibleAnswers(optionCount: number): string[] {
  return [...OPTION_LETTERS.slice(0, optionCount), BLANK_ANSWER, MULTIPLE_ANSWER];
}

function sumTotals(results: ScoredResult[]): GroupSums {
  const sums = { sheetCount: results.length, totalSum: 0, squaredTotalSum: 0 };
  for (const { score } of results) {
    sums.totalSum += score.correctCount;
    sums.squaredTotalSum += score.correctCount ** 2;
  }
  return sums;
}

function tallyAnswers(results: ScoredResult[], questionIndex: number, optionCount: number): AnswerTally[] {
  const tallies = listPossibleAnswers(optionCount).map((answer) => ({ answer, count: 0, totalSum: 0 }));
  const talliesByAnswer = Object.fromEntries(tallies.map((tally) => [tally.answer, tally]));
  for (let index = 0; index < results.length; index++) {
    const { answers, score } = results[index];
    const tally = talliesByAnswer[answers[questionIndex]];
    tally.count += 1;
    tally.totalSum += score.correctCount;
  }
  return tallies;
}

function sumQuestion(tallies: AnswerTally[], keyEntry: string): QuestionSums {
  const correctTallies = tallies.filter(({ answer }) => getOutcome(answer, keyEntry) === 'correct');
  const distractorTallies = tallies.filter(
    ({ answer }) => OPTION_LETTERS.includes(answer) && !keyEntry.includes(answer),
  );
  return {
    isCancelled: keyEntry === CANCELLED_KEY,
    correctCount: correctTallies.reduce((sum, { count }) => sum + count, 0),
    correctTotalSum: correctTallies.reduce((sum, { totalSum }) => sum + totalSum, 0),
    topDistractorCount: Math.max(0, ...distractorTallies.map(({ count }) => count)),
  };
}

/** Analyses the results that belong to group, with that group's key. */
export function analyzeGroup(
  test: TestDefinition,
  group: Group,
  allResults: ScoredResult[],
): GroupStatistics {
  const results = allResults.filter((result) => result.group === group);
  const groupSums = sumTotals(results);
  const computeRatio = (count: number): number | null => (results.length > 0 ? count / results.length : null);

  const key = test.keys[group]?.slice(0, test.usedQuestionCount) ?? [];
  const tallies = key.map((_, index) => tallyAnswers(results, index, test.optionCount));
  const questionSums = key.map((keyEntry, index) => sumQuestion(tallies[index], keyEntry));
  return {
    group,
    sheetCount: results.length,
    reliability: computeReliability(groupSums, questionSums),
    questions: key.map((keyEntry, index) => ({
      questionNumber: index + 1,
      keyEntry,
      frequencies: tallies[index].map(({ answer, count }) => ({
        answer,
        count,
        ratio: computeRatio(count),
        isAccepted: keyEntry.includes(answer),
      })),
      difficulty: computeRatio(questionSums[index].correctCount),
      discrimination: computeDiscrimination(groupSums, questionSums[index]),
    })),
  };
}
