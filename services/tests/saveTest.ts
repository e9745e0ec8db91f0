import { reclassifyReplacedResults } from '@/services/results/activateResult';
import { regradeResults } from '@/services/results/regradeResults';
import { normalizeName } from '@/services/roster/names';
import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { Test, TestDefinition } from '@/types/tests';

import { fitKeys } from './fitKeys';
import { requireTest } from './getTest';
import { storeParticipants } from './participants';
import { assertEditAllowed, getTestLocks } from './testLocks';
import { findMissingKeys, validateTestDetails } from './testRules';

function parseTest(id: string, definition: TestDefinition): Test {
  const [error] = Object.entries(validateTestDetails(definition));
  if (error) throw new ValidationError(error[1], `definition.${error[0]} is invalid`);

  const fitted = {
    ...definition,
    name: normalizeName(definition.name),
    classIds: [...new Set(definition.classIds)],
    groups: [...new Set(definition.groups)].sort(),
    keys: fitKeys(definition.keys, definition),
  };
  return { ...fitted, id, state: findMissingKeys(fitted).length === 0 ? 'ready' : 'draft' };
}

function assertClassesInSchool(database: Database, { classIds, schoolId }: Test): void {
  const classRows = database.getAll(
    'SELECT 1 FROM classes WHERE school_id = ? AND id IN (SELECT value FROM json_each(?))',
    [schoolId, JSON.stringify(classIds)],
  );
  if (classRows.length !== classIds.length) {
    throw new ValidationError('recordMissing', `classIds [${classIds}] are not all in schoolId ${schoolId}`);
  }
}

function writeTest({ database, clock }: StorageContext, test: Test): void {
  assertClassesInSchool(database, test);
  database.run(
    `INSERT INTO tests (id, school_id, name, date, question_count, option_count, used_question_count,
       point_per_question, penalty_rule, state, created_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11)
     ON CONFLICT (id) DO UPDATE SET school_id = ?2, name = ?3, date = ?4, question_count = ?5, option_count = ?6,
       used_question_count = ?7, point_per_question = ?8, penalty_rule = ?9, state = ?10`,
    [
      test.id,
      test.schoolId,
      test.name,
      test.date,
      test.questionCount,
      test.optionCount,
      test.usedQuestionCount,
      test.pointPerQuestion,
      test.penaltyRule,
      test.state,
      clock.now(),
    ],
  );
  database.run('DELETE FROM test_classes WHERE test_id = ?', [test.id]);
  database.run('INSERT INTO test_classes (test_id, class_id) SELECT ?, value FROM json_each(?)', [
    test.id,
    JSON.stringify(test.classIds),
  ]);
  database.run('DELETE FROM answer_keys WHERE test_id = ?', [test.id]);
  database.run(
    'INSERT INTO answer_keys (test_id, group_letter, answers) SELECT ?, key, value FROM json_each(?)',
    [test.id, JSON.stringify(test.keys)],
  );
}

function updateParticipants(database: Database, stored: Test, edited: Test): void {
  const removedClassIds = stored.classIds.filter((classId) => !edited.classIds.includes(classId));
  database.run(
    'DELETE FROM stored_participants WHERE test_id = ? AND class_id IN (SELECT value FROM json_each(?))',
    [stored.id, JSON.stringify(removedClassIds)],
  );
  const addedClassIds = edited.classIds.filter((classId) => !stored.classIds.includes(classId));
  storeParticipants(database, stored.id, addedClassIds);
}

/** Stores the test as a draft when a key is incomplete. Returns its id. */
export function createTest(context: StorageContext, definition: TestDefinition): string {
  const test = parseTest(context.createId(), definition);
  context.database.runTransaction(() => writeTest(context, test));
  return test.id;
}

/** Stores the edit and rescores the test's results in one transaction. */
export function updateTest(
  context: StorageContext,
  testId: string,
  definition: TestDefinition,
): { changedScoreCount: number } {
  const { database } = context;
  const edited = parseTest(testId, definition);
  return database.runTransaction(() => {
    const stored = requireTest(database, testId);
    const locks = getTestLocks(database, testId);
    assertEditAllowed(locks, stored, edited);
    writeTest(context, edited);
    if (locks.hasResults) updateParticipants(database, stored, edited);
    const { changedScoreCount } = regradeResults(database, edited);
    reclassifyReplacedResults(database, edited);
    return { changedScoreCount };
  });
}
