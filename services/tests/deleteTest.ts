import type { Database } from '@/types/database';

/** Counts the results that the teacher sees: a replaced one is not among them. */
export function countActiveResults(database: Database, testId: string): number {
  const [{ resultCount }] = database.getAll<{ resultCount: number }>(
    "SELECT count(*) AS resultCount FROM results WHERE test_id = ? AND status = 'active'",
    [testId],
  );
  return resultCount;
}

/** Its keys, participants, results and pictures go with it. */
export function deleteTest(database: Database, testId: string): void {
  database.run('DELETE FROM tests WHERE id = ?', [testId]);
}
