import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { activateResult, activateSuccessor } from './activateResult';
import { requireCandidateNumber } from './candidates';
import { listResultWithDuplicates } from './duplicateResults';
import { getActiveResult } from './resultQueries';
import { writeResults } from './writeResults';

export interface Assignment {
  studentId: string;
  /** Whether the assigned result counts when the student already has one. The other one is kept for review. */
  replacesExisting: boolean;
}

export function assignStudent(
  database: Database,
  test: Test,
  result: ScanResult,
  { studentId, replacesExisting }: Assignment,
): void {
  requireCandidateNumber(database, test.id, studentId);
  const existingResult = getActiveResult(database, test.id, studentId);

  if (result.studentId !== studentId) {
    const movedResults = listResultWithDuplicates(database, test, result);
    writeResults(
      database,
      test,
      movedResults.map((scan) => ({ ...scan, studentId, status: 'superseded', isEdited: true })),
    );
    if (result.studentId) activateSuccessor(database, test, result.studentId);
  }
  const activeResult = existingResult && !replacesExisting ? existingResult : result;
  activateResult(database, test, studentId, activeResult.id);
}
