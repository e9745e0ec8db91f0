import type { Database } from '@/types/database';

/** A test that remains, without the results of the deleted students. */
export interface AffectedTest {
  id: string;
  name: string;
  classNames: string[];
  resultCount: number;
}

/** What is deleted with a record, which is not counted itself. Only active results count, as in a ranking. */
export interface DeletionImpact {
  classCount: number;
  studentCount: number;
  testCount: number;
  /** Includes the results of affectedTests. */
  resultCount: number;
  affectedTests: AffectedTest[];
}

/** The ids of the tests that only class ?1 takes. */
const SELECT_EXCLUSIVE_TEST_IDS = `
  SELECT test_id FROM test_classes AS own WHERE class_id = ?1
    AND NOT EXISTS (SELECT 1 FROM test_classes WHERE test_id = own.test_id AND class_id <> ?1)`;

/** source follows `FROM`, and is a constant of this module with one parameter, id. */
function countRows(database: Database, source: string, id: string): number {
  return database.getAll<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${source}`, [id])[0]
    .rowCount;
}

/** condition selects the deleted results, and is a constant of this module with one parameter, id. */
function listAffectedTests(database: Database, condition: string, id: string): AffectedTest[] {
  return database
    .getAll<Omit<AffectedTest, 'classNames'> & { classNames: string }>(
      `SELECT tests.id, name, count(*) AS resultCount,
         (SELECT json_group_array(classes.name) FROM test_classes JOIN classes ON classes.id = class_id
           WHERE test_id = tests.id) AS classNames
       FROM results JOIN tests ON tests.id = test_id
       WHERE status = 'active' AND ${condition}
       GROUP BY tests.id ORDER BY date DESC, created_at DESC`,
      [id],
    )
    .map((row) => ({ ...row, classNames: JSON.parse(row.classNames) }));
}

function sumResultCounts(tests: AffectedTest[]): number {
  return tests.reduce((sum, { resultCount }) => sum + resultCount, 0);
}

export function getSchoolDeletionImpact(database: Database, schoolId: string): DeletionImpact {
  return {
    classCount: countRows(database, 'classes WHERE school_id = ?', schoolId),
    studentCount: countRows(database, 'students WHERE school_id = ?', schoolId),
    testCount: countRows(database, 'tests WHERE school_id = ?', schoolId),
    resultCount: countRows(
      database,
      "results WHERE status = 'active' AND test_id IN (SELECT id FROM tests WHERE school_id = ?)",
      schoolId,
    ),
    affectedTests: [],
  };
}

export function getClassDeletionImpact(database: Database, classId: string): DeletionImpact {
  const affectedTests = listAffectedTests(
    database,
    `student_id IN (SELECT id FROM students WHERE class_id = ?1) AND test_id NOT IN (${SELECT_EXCLUSIVE_TEST_IDS})`,
    classId,
  );
  const exclusiveResultCount = countRows(
    database,
    `results WHERE status = 'active' AND test_id IN (${SELECT_EXCLUSIVE_TEST_IDS})`,
    classId,
  );
  return {
    classCount: 0,
    studentCount: countRows(database, 'students WHERE class_id = ?', classId),
    testCount: countRows(database, `(${SELECT_EXCLUSIVE_TEST_IDS})`, classId),
    resultCount: exclusiveResultCount + sumResultCounts(affectedTests),
    affectedTests,
  };
}

export function getStudentDeletionImpact(database: Database, studentId: string): DeletionImpact {
  const affectedTests = listAffectedTests(database, 'student_id = ?', studentId);
  return {
    classCount: 0,
    studentCount: 0,
    testCount: 0,
    resultCount: sumResultCounts(affectedTests),
    affectedTests,
  };
}

export function deleteSchool(database: Database, schoolId: string): void {
  database.run('DELETE FROM schools WHERE id = ?', [schoolId]);
}

/** Also deletes the tests that no other class takes. */
export function deleteClass(database: Database, classId: string): void {
  database.runTransaction(() => {
    database.run(`DELETE FROM tests WHERE id IN (${SELECT_EXCLUSIVE_TEST_IDS})`, [classId]);
    database.run('DELETE FROM classes WHERE id = ?', [classId]);
  });
}

export function deleteStudent(database: Database, studentId: string): void {
  database.run('DELETE FROM students WHERE id = ?', [studentId]);
}
