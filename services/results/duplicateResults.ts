import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { listStudentResults } from './resultQueries';

export function haveSameMarks(test: Test, first: ScanResult, second: ScanResult): boolean {
  const usedAnswers = first.answers.slice(0, test.usedQuestionCount);
  return first.group === second.group && second.answers.startsWith(usedAnswers);
}

/** Both results belong to one student. */
export function isDuplicateOf(test: Test, result: ScanResult, other: ScanResult): boolean {
  return other.status === 'superseded' && haveSameMarks(test, result, other);
}

/**
 * Returns result, followed by the superseded scans of the same paper. An edit applies to all of them, so that a
 * duplicate never reappears as a differing sheet. A superseded result has no duplicates of its own.
 */
export function listResultWithDuplicates(database: Database, test: Test, result: ScanResult): ScanResult[] {
  if (result.studentId === null || result.status === 'superseded') return [result];
  const duplicates = listStudentResults(database, test.id, result.studentId).filter((other) =>
    isDuplicateOf(test, result, other),
  );
  return [result, ...duplicates];
}
