import { BLANK_ANSWER, MULTIPLE_ANSWER } from '@/constants/answers';
import type { SheetReading } from '@/types/reader';
import type { AnswerKey, Group, TestDetails } from '@/types/tests';

export const SKIP_REASONS = ['blank', 'multiple', 'uncertain'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface ScannedKey {
  /** A skipped row has an empty entry, and so has each row after usedQuestionCount. */
  key: AnswerKey;
  /** The numbers of the used questions that the teacher must enter. */
  skippedQuestions: Record<SkipReason, number[]>;
  /** The sheet's group, when the test uses it. */
  group: Group | null;
}

function getSkipReason(reading: SheetReading, questionNumber: number): SkipReason | null {
  const answer = reading.answers[questionNumber - 1];
  if (answer === MULTIPLE_ANSWER) return 'multiple';
  if (reading.uncertainQuestions.includes(questionNumber)) return 'uncertain';
  return answer === BLANK_ANSWER ? 'blank' : null;
}

/** Takes only the rows that hold one clear mark. */
export function convertReadingToKey(
  reading: SheetReading,
  { usedQuestionCount, groups }: Pick<TestDetails, 'usedQuestionCount' | 'groups'>,
): ScannedKey {
  const skippedQuestions: ScannedKey['skippedQuestions'] = { blank: [], multiple: [], uncertain: [] };
  const key = Array.from(reading.answers, (answer, index) => {
    if (index >= usedQuestionCount) return '';
    const skipReason = getSkipReason(reading, index + 1);
    if (!skipReason) return answer;
    skippedQuestions[skipReason].push(index + 1);
    return '';
  });
  return { key, skippedQuestions, group: groups.find((group) => group === reading.group) ?? null };
}
