import { FORM_TEMPLATES } from '@/services/forms/templates';
import { fitKeys } from '@/services/tests/fitKeys';
import { findMissingKeys, validateTestDetails } from '@/services/tests/testRules';
import type { OptionCount, QuestionCount } from '@/types/forms';
import type { Group, PenaltyRule, Test } from '@/types/tests';

import type { Row } from './createRowValidator';
import { BackupError } from './errors';
import { parseJson } from './parseJson';

type TestRow = [
  id: string,
  schoolId: string,
  name: string,
  date: string,
  questionCount: QuestionCount,
  optionCount: OptionCount,
  usedQuestionCount: number,
  pointPerQuestion: number,
  penaltyRule: PenaltyRule,
  state: Test['state'],
];
type KeyRow = [testId: string, group: Group, answersJson: string];

function parseTest(row: TestRow, keyRows: KeyRow[]): Test {
  const [id, schoolId, name, date, questionCount, optionCount, ...scoringValues] = row;
  const [usedQuestionCount, pointPerQuestion, penaltyRule, state] = scoringValues;
  const keys = keyRows.map(([, group, answersJson]) => {
    const key = parseJson(answersJson, 'answer_keys.answers');
    if (!Array.isArray(key) || !key.every((entry) => typeof entry === 'string')) {
      throw new BackupError('damaged', `the key of group ${group} in test ${id} is not an array of strings`);
    }
    return [group, key] as const;
  });
  return {
    id,
    schoolId,
    classIds: [],
    name,
    date,
    questionCount,
    optionCount,
    usedQuestionCount,
    pointPerQuestion,
    penaltyRule,
    state,
    groups: keys.map(([group]) => group).sort(),
    keys: Object.fromEntries(keys),
  };
}

function findInvalidField(test: Test): string | undefined {
  const hasTemplate = FORM_TEMPLATES.some(
    ({ questionCount, optionCount }) =>
      questionCount === test.questionCount && optionCount === test.optionCount,
  );
  if (!hasTemplate) return 'form type';

  // A stored test outlives its classes.
  const invalidDetail = Object.keys(validateTestDetails(test)).find((field) => field !== 'classIds');
  if (invalidDetail) return invalidDetail;

  const fittedKeys = fitKeys(test.keys, test);
  const isAltered = (group: Group): boolean =>
    JSON.stringify(fittedKeys[group]) !== JSON.stringify(test.keys[group]);
  if (test.groups.some(isAltered)) return 'keys';
  return test.state === 'ready' && findMissingKeys(test).length > 0 ? 'state' : undefined;
}

/** Returns the tests by id, without classIds. Throws BackupError for a test that saveTest would not have stored. */
export function parseTests(testRows: Row[], keyRows: Row[]): Map<string, Test> {
  const keyRowsByTestId = new Map<string, KeyRow[]>();
  for (const keyRow of keyRows as KeyRow[]) {
    keyRowsByTestId.set(keyRow[0], [...(keyRowsByTestId.get(keyRow[0]) ?? []), keyRow]);
  }
  return new Map(
    (testRows as TestRow[]).map((row) => {
      const test = parseTest(row, keyRowsByTestId.get(row[0]) ?? []);
      const invalidField = findInvalidField(test);
      if (invalidField) throw new BackupError('damaged', `test ${test.id} has an invalid ${invalidField}`);
      return [test.id, test];
    }),
  );
}
