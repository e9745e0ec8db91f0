import { getStudent } from '@/services/roster/students';
import { requireTest } from '@/services/tests/getTest';
import type { Database } from '@/types/database';
import type { PictureKind, ResultPicture, ScanResult } from '@/types/results';
import type { Student } from '@/types/roster';
import type { Test } from '@/types/tests';

import { listResultPictures } from './resultPictures';
import { getResult, listStudentResults } from './resultQueries';

export interface ResultDetails {
  result: ScanResult;
  test: Test;
  student: Student | null;
  /** The class in which the student took the test. */
  className: string | null;
  pictures: ResultPicture[];
  /** The student's other results on the test, oldest first. */
  otherResults: ScanResult[];
}

export function getResultDetails(database: Database, resultId: string): ResultDetails | null {
  const result = getResult(database, resultId);
  if (!result) return null;
  const { testId, studentId } = result;
  const classRow = database.getFirst<{ name: string }>(
    'SELECT name FROM stored_participants JOIN classes ON id = class_id WHERE test_id = ? AND student_id = ?',
    [testId, studentId],
  );
  const studentResults = studentId ? listStudentResults(database, testId, studentId) : [];
  return {
    result,
    test: requireTest(database, testId),
    student: studentId ? getStudent(database, studentId) : null,
    className: classRow?.name ?? null,
    pictures: listResultPictures(database, resultId),
    otherResults: studentResults.filter(({ id }) => id !== resultId),
  };
}

export function findPictureKey(
  pictures: ResultPicture[],
  kind: PictureKind,
  questionNumber: number | null = null,
): string | null {
  return (
    pictures.find((picture) => picture.kind === kind && picture.questionNumber === questionNumber)?.key ??
    null
  );
}
