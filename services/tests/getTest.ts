import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { Group, Test } from '@/types/tests';

export function getTest(database: Database, testId: string): Test | null {
  const row = database.getFirst<Omit<Test, 'classIds' | 'groups' | 'keys'>>(
    `SELECT id, school_id AS schoolId, name, date, question_count AS questionCount, option_count AS optionCount,
       used_question_count AS usedQuestionCount, point_per_question AS pointPerQuestion,
       penalty_rule AS penaltyRule, state
     FROM tests WHERE id = ?`,
    [testId],
  );
  if (!row) return null;

  const classRows = database.getAll<{ id: string }>(
    'SELECT class_id AS id FROM test_classes WHERE test_id = ?',
    [testId],
  );
  const keyRows = database.getAll<{ group: Group; answers: string }>(
    'SELECT group_letter AS "group", answers FROM answer_keys WHERE test_id = ? ORDER BY group_letter',
    [testId],
  );
  return {
    ...row,
    classIds: classRows.map(({ id }) => id),
    groups: keyRows.map(({ group }) => group),
    keys: Object.fromEntries(keyRows.map(({ group, answers }) => [group, JSON.parse(answers)])),
  };
}

/** For writes: throws ValidationError when the test was deleted. */
export function requireTest(database: Database, testId: string): Test {
  const test = getTest(database, testId);
  if (!test) throw new ValidationError('recordMissing', `testId ${testId} does not exist`);
  return test;
}
