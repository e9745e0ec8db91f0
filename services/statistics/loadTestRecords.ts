import { selectResults } from '@/services/results/resultQueries';
import { getTest } from '@/services/tests/getTest';
import { listParticipants, type Participant } from '@/services/tests/participants';
import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';
import type { SchoolClass } from '@/types/roster';
import type { Test } from '@/types/tests';

/** Everything that a test's statistics are computed from. */
export interface TestRecords {
  test: Test;
  classes: Pick<SchoolClass, 'id' | 'name'>[];
  /** In number order. */
  participants: Participant[];
  activeResults: ScanResult[];
}

export function loadTestRecords(database: Database, testId: string): TestRecords | null {
  const test = getTest(database, testId);
  if (!test) return null;
  return {
    test,
    classes: database.getAll(
      'SELECT id, name FROM test_classes JOIN classes ON id = class_id WHERE test_id = ?',
      [testId],
    ),
    participants: listParticipants(database, testId),
    activeResults: selectResults(database, `test_id = ? AND status = 'active'`, [testId]),
  };
}
