import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { activateResult, activateSuccessor } from './activateResult';
import { listResultWithDuplicates } from './duplicateResults';

function deleteWithDuplicates(database: Database, test: Test, result: ScanResult): void {
  const resultIds = listResultWithDuplicates(database, test, result).map(({ id }) => id);
  database.run('DELETE FROM results WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(resultIds),
  ]);
}

/** Deletes result with its duplicates. A differing sheet of the student stays, and counts if no other does. */
export function deleteResult(database: Database, test: Test, result: ScanResult): void {
  deleteWithDuplicates(database, test, result);
  if (result.studentId) activateSuccessor(database, test, result.studentId);
}

/** Settles a dispute between two results of one student: keptResult counts, and discardedResult is deleted. */
export function keepResult(
  database: Database,
  test: Test,
  keptResult: ScanResult,
  discardedResult: ScanResult,
): void {
  const { studentId } = keptResult;
  if (studentId === null || studentId !== discardedResult.studentId) {
    throw new RangeError(`discardedResult.studentId is ${discardedResult.studentId}, expected ${studentId}`);
  }
  deleteWithDuplicates(database, test, discardedResult);
  activateResult(database, test, studentId, keptResult.id);
}
