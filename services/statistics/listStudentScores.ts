import type { Database } from '@/types/database';
import type { StudentScore } from '@/types/statistics';

/** Returns the student's active results, in the order of their tests' dates, also those from an earlier class. */
export function listStudentScores(database: Database, studentId: string): StudentScore[] {
  return database
    .getAll<Omit<StudentScore, 'isProvisional'> & { isProvisional: number }>(
      `SELECT results.id AS resultId, name AS testName, date, score_hundredths AS scoreHundredths,
         is_provisional AS isProvisional
       FROM results JOIN tests ON tests.id = test_id
       WHERE student_id = ? AND status = 'active' ORDER BY date, created_at`,
      [studentId],
    )
    .map((row) => ({ ...row, isProvisional: row.isProvisional === 1 }));
}
