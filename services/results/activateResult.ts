import { addLateParticipant, removeLateParticipant } from '@/services/tests/participants';
import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { haveSameMarks } from './duplicateResults';
import { discardResolvedPictures } from './resultPictures';
import { listStudentResults, selectResults } from './resultQueries';

/**
 * The student must have no other active result. The row moves after the student's other rows, so that it is the one
 * that undoResult restores when a later scan is undone.
 */
export function markResultActive(
  database: Database,
  testId: string,
  studentId: string,
  resultId: string,
): void {
  database.run(
    `UPDATE results SET status = 'active', rowid = iif(
       rowid < (SELECT max(rowid) FROM results WHERE test_id = ?1 AND student_id = ?2),
       (SELECT max(rowid) + 1 FROM results),
       rowid
     ) WHERE id = ?3`,
    [testId, studentId, resultId],
  );
  addLateParticipant(database, testId, studentId);
}

/** Disputes each distinct sheet once, however often it was scanned. replacedResults is oldest first. */
function demoteResults(
  database: Database,
  test: Test,
  activeResult: ScanResult,
  replacedResults: ScanResult[],
): void {
  const originals = replacedResults.filter(({ status }) => status !== 'superseded').reverse();
  const duplicates = replacedResults.filter(({ status }) => status === 'superseded').reverse();
  const distinctResults = [activeResult];
  for (const result of [...originals, ...duplicates]) {
    const hasOwnCorrections = result.isEdited && result.status !== 'superseded';
    const isDuplicate =
      !hasOwnCorrections && distinctResults.some((other) => haveSameMarks(test, result, other));
    if (!isDuplicate) distinctResults.push(result);
    const status = isDuplicate ? 'superseded' : 'disputed';
    if (status !== result.status) {
      database.run('UPDATE results SET status = ? WHERE id = ?', [status, result.id]);
    }
  }
}

/**
 * Decides again which of the test's replaced results are disputed. Call it after regradeResults, since
 * usedQuestionCount and the groups determine whether two results have the same marks.
 */
export function reclassifyReplacedResults(database: Database, test: Test): void {
  const results = selectResults(
    database,
    `test_id = ?1 AND student_id IN (SELECT student_id FROM results WHERE test_id = ?1 AND status <> 'active')`,
    [test.id],
  );
  const replacedResultsByStudentId = new Map<string | null, ScanResult[]>();
  for (const result of results.filter(({ status }) => status !== 'active')) {
    const earlierResults = replacedResultsByStudentId.get(result.studentId) ?? [];
    replacedResultsByStudentId.set(result.studentId, [...earlierResults, result]);
  }
  for (const activeResult of results.filter(({ status }) => status === 'active')) {
    demoteResults(database, test, activeResult, replacedResultsByStudentId.get(activeResult.studentId) ?? []);
  }
  discardResolvedPictures(database, test.id);
}

/**
 * Makes one of the student's results the active one: activeResultId, or else the newest. Each of the others
 * becomes superseded or disputed. Call it whenever the student gains or loses a result.
 */
export function activateResult(
  database: Database,
  test: Test,
  studentId: string,
  activeResultId?: string,
): void {
  const results = listStudentResults(database, test.id, studentId);
  const activeResult = results.find(({ id }) => id === activeResultId) ?? results[results.length - 1];
  if (!activeResult) {
    removeLateParticipant(database, test.id, studentId);
    return;
  }
  const replacedResults = results.filter(({ id }) => id !== activeResult.id);
  demoteResults(database, test, activeResult, replacedResults);
  markResultActive(database, test.id, studentId, activeResult.id);
}

/** Returns the result that counts among one student's remainingResults: the active one, or the newest disputed one. */
export function findSuccessor(remainingResults: ScanResult[]): ScanResult | undefined {
  return (
    remainingResults.find(({ status }) => status === 'active') ??
    remainingResults.filter(({ status }) => status === 'disputed').pop()
  );
}

/** Call it after a result of the student was deleted or given to another student. */
export function activateSuccessor(database: Database, test: Test, studentId: string): void {
  const successor = findSuccessor(listStudentResults(database, test.id, studentId));
  activateResult(database, test, studentId, successor?.id);
}
