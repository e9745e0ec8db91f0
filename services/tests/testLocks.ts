import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { Group, Test } from '@/types/tests';

import { hasResults } from './participants';

/** What an edit cannot change, because results depend on it. */
export interface TestLocks {
  hasResults: boolean;
  groups: Group[];
  classIds: string[];
}

export const NO_LOCKS: TestLocks = { hasResults: false, groups: [], classIds: [] };

export function getTestLocks(database: Database, testId: string): TestLocks {
  const groupRows = database.getAll<{ group: Group }>(
    'SELECT DISTINCT group_letter AS "group" FROM results WHERE test_id = ? AND group_letter IS NOT NULL',
    [testId],
  );
  const classRows = database.getAll<{ classId: string }>(
    `SELECT DISTINCT class_id AS classId
     FROM results JOIN stored_participants USING (test_id, student_id) JOIN test_classes USING (test_id, class_id)
     WHERE test_id = ?`,
    [testId],
  );
  return {
    hasResults: hasResults(database, testId),
    groups: groupRows.map(({ group }) => group),
    classIds: classRows.map(({ classId }) => classId),
  };
}

export function assertEditAllowed(locks: TestLocks, stored: Test, edited: Test): void {
  if (!locks.hasResults) return;
  if (edited.questionCount !== stored.questionCount || edited.optionCount !== stored.optionCount) {
    throw new ValidationError('formTypeLocked', `testId ${stored.id} has results`);
  }
  if (locks.groups.some((group) => !edited.groups.includes(group))) {
    throw new ValidationError(
      'groupLocked',
      `groups is [${edited.groups}], expected to include [${locks.groups}]`,
    );
  }
  if (edited.schoolId !== stored.schoolId) {
    throw new ValidationError('classLocked', `schoolId is ${edited.schoolId}, expected ${stored.schoolId}`);
  }
  if (locks.classIds.some((classId) => !edited.classIds.includes(classId))) {
    throw new ValidationError('classLocked', `classIds must include [${locks.classIds}]`);
  }
  if (edited.state === 'draft') {
    throw new ValidationError('keyIncomplete', `testId ${stored.id} has results and cannot return to draft`);
  }
}
