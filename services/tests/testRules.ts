import { isValidName, normalizeName } from '@/services/roster/names';
import type { ValidationCode } from '@/services/validation';
import type { Group, TestDefinition, TestDetails } from '@/types/tests';

import { fitKeys } from './fitKeys';

const MAX_POINT_PER_QUESTION = 1000;

export type TestDetailErrors = Partial<Record<keyof TestDetails, ValidationCode>>;

export interface KeyPosition {
  group: Group;
  questionNumber: number;
}

export function validateTestDetails(details: TestDetails): TestDetailErrors {
  const { usedQuestionCount, pointPerQuestion } = details;
  const errors: TestDetailErrors = {};
  if (!isValidName(normalizeName(details.name))) errors.name = 'nameInvalid';
  if (details.classIds.length === 0) errors.classIds = 'classRequired';
  if (details.groups.length === 0) errors.groups = 'groupRequired';
  if (
    !Number.isInteger(usedQuestionCount) ||
    usedQuestionCount < 1 ||
    usedQuestionCount > details.questionCount
  ) {
    errors.usedQuestionCount = 'usedQuestionCountInvalid';
  }
  if (!(pointPerQuestion > 0 && pointPerQuestion <= MAX_POINT_PER_QUESTION)) {
    errors.pointPerQuestion = 'pointInvalid';
  }
  return errors;
}

/** Returns the used questions without a key entry, by group and then by question. */
export function findMissingKeys({ groups, keys, usedQuestionCount }: TestDefinition): KeyPosition[] {
  const questionNumbers = Array.from({ length: usedQuestionCount }, (_, index) => index + 1);
  return groups.flatMap((group) =>
    questionNumbers
      .filter((questionNumber) => !keys[group]?.[questionNumber - 1])
      .map((questionNumber) => ({ group, questionNumber })),
  );
}

/** Unlike findMissingKeys, it also accepts keys that were entered for another form type. */
export function hasCompleteKeys(definition: TestDefinition): boolean {
  return findMissingKeys({ ...definition, keys: fitKeys(definition.keys, definition) }).length === 0;
}
