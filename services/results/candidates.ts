import { getStudent } from '@/services/roster/students';
import { findStudentIdByNumber } from '@/services/tests/participants';
import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';

/** A student who can take a test: a participant, or a current student of one of its classes. */
export interface Candidate {
  studentId: string;
  number: string;
  name: string;
  className: string;
  /** The student's active result. */
  resultId: string | null;
  scoreHundredths: number | null;
}

/** Sorted by number. */
export function listCandidates(database: Database, testId: string): Candidate[] {
  return database.getAll(
    `SELECT students.id AS studentId, number, students.name, classes.name AS className, results.id AS resultId,
       score_hundredths AS scoreHundredths
     FROM students JOIN classes ON classes.id = class_id
       LEFT JOIN results ON test_id = ?1 AND student_id = students.id AND status = 'active'
     WHERE students.id IN (
       SELECT student_id FROM stored_participants WHERE test_id = ?1
       UNION SELECT id FROM test_classes JOIN students USING (class_id) WHERE test_id = ?1
     ) ORDER BY number`,
    [testId],
  );
}

/** Returns the student's number. Throws ValidationError when the student is deleted or cannot take the test. */
export function requireCandidateNumber(database: Database, testId: string, studentId: string): string {
  const student = getStudent(database, studentId);
  if (!student || findStudentIdByNumber(database, testId, student.number) !== studentId) {
    throw new ValidationError(
      'recordMissing',
      `studentId ${studentId} is not a candidate of testId ${testId}`,
    );
  }
  return student.number;
}
