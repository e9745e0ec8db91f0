import { getOutcome } from '@/services/grading/scoreAnswers';
import type { Outcome, SheetMarks } from '@/types/results';
import type { TestDefinition } from '@/types/tests';

export interface QuestionRow {
  questionNumber: number;
  answer: string;
  /** keyEntry and outcome are null while the group is missing. */
  keyEntry: string | null;
  outcome: Outcome | null;
  isUncertain: boolean;
}

/** Returns one row per used question. */
export function listQuestionRows(
  test: TestDefinition,
  { answers, group, uncertainQuestions }: Pick<SheetMarks, 'answers' | 'group' | 'uncertainQuestions'>,
): QuestionRow[] {
  const key = group && test.keys[group];
  return Array.from(answers.slice(0, test.usedQuestionCount), (answer, index) => ({
    questionNumber: index + 1,
    answer,
    keyEntry: key ? key[index] : null,
    outcome: key ? getOutcome(answer, key[index]) : null,
    isUncertain: uncertainQuestions.includes(index + 1),
  }));
}

export function listDifferingQuestions(
  test: TestDefinition,
  first: SheetMarks,
  second: SheetMarks,
): number[] {
  return listQuestionRows(test, first)
    .filter(({ answer }, index) => answer !== second.answers[index])
    .map(({ questionNumber }) => questionNumber);
}
