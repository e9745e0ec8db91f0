import { BLANK_ANSWER, MULTIPLE_ANSWER } from '@/constants/answers';
import type { Database } from '@/types/database';
import type { ScanResult, SheetMarks } from '@/types/results';
import type { Group, Test } from '@/types/tests';

import { listOptionLetters, replaceAnswer } from './answers';
import { haveSameMarks, listResultWithDuplicates } from './duplicateResults';
import { writeResults } from './writeResults';

/** A correction that only confirms what was read does not mark the result edited. */
function correctMarks(
  database: Database,
  test: Test,
  result: ScanResult,
  getChanges: (marks: SheetMarks) => Partial<SheetMarks>,
): void {
  const hasChanged = !haveSameMarks(test, result, { ...result, ...getChanges(result) });
  const correctedResults = listResultWithDuplicates(database, test, result).map((scan) => ({
    ...scan,
    ...getChanges(scan),
    isEdited: scan.isEdited || hasChanged,
  }));
  // A superseded result that changes is no longer a duplicate.
  if (hasChanged && result.status === 'superseded') correctedResults[0].status = 'disputed';
  writeResults(database, test, correctedResults);
}

/** Sets the answer, and confirms the question if it is uncertain. */
export function correctAnswer(
  database: Database,
  test: Test,
  result: ScanResult,
  { questionNumber, answer }: { questionNumber: number; answer: string },
): void {
  if (!Number.isInteger(questionNumber) || questionNumber < 1 || questionNumber > test.usedQuestionCount) {
    throw new RangeError(`questionNumber is ${questionNumber}, expected 1 to ${test.usedQuestionCount}`);
  }
  const validAnswers = [...listOptionLetters(test.optionCount), BLANK_ANSWER, MULTIPLE_ANSWER];
  if (!validAnswers.includes(answer)) {
    throw new RangeError(`answer is "${answer}", expected one of [${validAnswers}]`);
  }
  correctMarks(database, test, result, ({ answers, uncertainQuestions }) => ({
    answers: replaceAnswer(answers, questionNumber, answer),
    uncertainQuestions: uncertainQuestions.filter((uncertainNumber) => uncertainNumber !== questionNumber),
  }));
}

/** Sets the group and confirms it, which ends the suggestion of another group. */
export function correctGroup(database: Database, test: Test, result: ScanResult, group: Group): void {
  if (!test.groups.includes(group))
    throw new RangeError(`group is ${group}, expected one of [${test.groups}]`);
  correctMarks(database, test, result, () => ({ group, isGroupConfirmed: true }));
}
