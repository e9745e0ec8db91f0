import type { Database } from '@/types/database';
import type { Test } from '@/types/tests';

import { getTest } from './getTest';
import { getTestLocks, NO_LOCKS, type TestLocks } from './testLocks';

export interface EditedTest {
  /** null for a new test, and for one that was deleted. */
  storedTest: Test | null;
  locks: TestLocks;
}

/** testId is null for a new test. */
export function getEditedTest(database: Database, testId: string | null): EditedTest {
  if (testId === null) return { storedTest: null, locks: NO_LOCKS };
  return { storedTest: getTest(database, testId), locks: getTestLocks(database, testId) };
}
