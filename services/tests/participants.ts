import type { Database } from '@/types/database';

export interface Participant {
  studentId: string;
  number: string;
  name: string;
  /** The class in which the student took the test. null when that class was deleted. */
  classId: string | null;
}

export function listParticipants(database: Database, testId: string): Participant[] {
  return database.getAll(
    `SELECT student_id AS studentId, number, name, participants.class_id AS classId
     FROM participants JOIN students ON students.id = student_id
     WHERE test_id = ? ORDER BY number`,
    [testId],
  );
}

/** Matches number among the test's participants and its classes' current students. */
export function findStudentIdByNumber(database: Database, testId: string, number: string): string | null {
  const row = database.getFirst<{ id: string }>(
    `SELECT students.id FROM tests JOIN students USING (school_id)
     WHERE tests.id = ?1 AND number = ?2 AND (
       EXISTS (SELECT 1 FROM test_classes WHERE test_id = ?1 AND class_id = students.class_id)
       OR EXISTS (SELECT 1 FROM stored_participants WHERE test_id = ?1 AND student_id = students.id)
     )`,
    [testId, number],
  );
  return row?.id ?? null;
}

export function hasResults(database: Database, testId: string): boolean {
  return database.getFirst('SELECT 1 FROM results WHERE test_id = ? LIMIT 1', [testId]) !== null;
}

/** Stores the current students of classIds as participants. Existing participants keep their class. */
export function storeParticipants(database: Database, testId: string, classIds: string[]): void {
  database.run(
    `INSERT OR IGNORE INTO stored_participants (test_id, student_id, class_id, is_late)
     SELECT ?, id, class_id, 0 FROM students WHERE class_id IN (SELECT value FROM json_each(?))`,
    [testId, JSON.stringify(classIds)],
  );
}

/** Does nothing when the student is already a participant. */
export function addLateParticipant(database: Database, testId: string, studentId: string): void {
  database.run(
    `INSERT OR IGNORE INTO stored_participants (test_id, student_id, class_id, is_late)
     SELECT ?, id, class_id, 1 FROM students WHERE id = ?`,
    [testId, studentId],
  );
}

export function removeLateParticipant(database: Database, testId: string, studentId: string): void {
  database.run('DELETE FROM stored_participants WHERE test_id = ? AND student_id = ? AND is_late', [
    testId,
    studentId,
  ]);
}
