import { getSettings, updateSettings } from '@/services/settings/settings';
import { selectTestSummaries, type TestSummary } from '@/services/tests/testSummaries';
import type { Database } from '@/types/database';

const RECENT_SCAN_COUNT = 5;
/** The picker is not virtualized. An older test is scanned from its own screen. */
const MAX_PICKER_TEST_COUNT = 50;
const NEWEST_FIRST = 'date DESC, created_at DESC';

export interface RecentScan {
  resultId: string;
  /** null for an unknown student. */
  studentName: string | null;
  scoreHundredths: number | null;
  flagCount: number;
}

/** Returns the last-used ready test, else the newest ready test, else the newest draft. */
export function findDefaultTestId(database: Database): string | null {
  const row = database.getFirst<{ id: string }>(
    `SELECT id FROM tests ORDER BY state = 'ready' DESC, id IS ? DESC, ${NEWEST_FIRST} LIMIT 1`,
    [getSettings(database).lastScannedTestId],
  );
  return row?.id ?? null;
}

export function rememberScannedTest(database: Database, testId: string): void {
  if (getSettings(database).lastScannedTestId === testId) return;
  try {
    updateSettings(database, { lastScannedTestId: testId });
  } catch {
    // A full disk must not keep Scan from opening. The first save reports it.
  }
}

export function listReadyTests(database: Database): TestSummary[] {
  return selectTestSummaries(database, `WHERE state = 'ready' ORDER BY ${NEWEST_FIRST} LIMIT ?`, [
    MAX_PICKER_TEST_COUNT,
  ]);
}

export function hasClasses(database: Database): boolean {
  return database.getFirst('SELECT 1 FROM classes LIMIT 1') !== null;
}

/** Returns the test's latest active results, newest first. */
export function listRecentScans(database: Database, testId: string): RecentScan[] {
  return database.getAll(
    `SELECT results.id AS resultId, name AS studentName, score_hundredths AS scoreHundredths,
       flag_count AS flagCount
     FROM results LEFT JOIN students ON students.id = student_id
     WHERE test_id = ? AND status = 'active' ORDER BY results.rowid DESC LIMIT ?`,
    [testId, RECENT_SCAN_COUNT],
  );
}
