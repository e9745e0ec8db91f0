import { selectTestSummaries, type TestSummary } from '@/services/tests/testSummaries';
import type { Database } from '@/types/database';

/** Newest first. */
export function listClassTests(database: Database, classId: string): TestSummary[] {
  return selectTestSummaries(
    database,
    'WHERE id IN (SELECT test_id FROM test_classes WHERE class_id = ?) ORDER BY date DESC, created_at DESC',
    [classId],
  );
}
