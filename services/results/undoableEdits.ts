import { getStudent } from '@/services/roster/students';
import { getTest, requireTest } from '@/services/tests/getTest';
import { hasResults, removeLateParticipant, storeParticipants } from '@/services/tests/participants';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { ScanResult } from '@/types/results';

import { markResultActive } from './activateResult';
import { editResult, type ResultEdit } from './editResult';
import { copyPictures, type PictureCopy, restorePictures } from './pictureCopies';
import { requireResult } from './requireResult';
import { listResultPictures } from './resultPictures';
import { selectResults } from './resultQueries';
import { writeResults } from './writeResults';

/** An edit can change its own result, and the other results of the students who lose or gain it. */
interface EditScope {
  testId: string;
  resultId: string;
  studentIds: string[];
}

export interface UndoRecord {
  scope: EditScope;
  previousResults: ScanResult[];
  discardedPictures: PictureCopy[];
  /** The scope's state straight after the edit. */
  fingerprint: string;
}

function getEditScope(database: Database, edit: ResultEdit): EditScope {
  const { testId, studentId } = requireResult(database, edit.resultId);
  const studentIds = [studentId, edit.kind === 'student' ? edit.studentId : null].filter((id) => id !== null);
  return { testId, resultId: edit.resultId, studentIds };
}

function listScopeResults(database: Database, { testId, resultId, studentIds }: EditScope): ScanResult[] {
  return selectResults(
    database,
    'id = ? OR (test_id = ? AND student_id IN (SELECT value FROM json_each(?)))',
    [resultId, testId, JSON.stringify(studentIds)],
  );
}

function computeFingerprint(database: Database, scope: EditScope): string {
  return JSON.stringify([
    getTest(database, scope.testId),
    scope.studentIds.map((studentId) => getStudent(database, studentId)),
    listScopeResults(database, scope)
      .map((result) => JSON.stringify(result))
      .sort(),
  ]);
}

function restoreResults(database: Database, { scope, previousResults }: UndoRecord): void {
  const test = requireTest(database, scope.testId);
  if (!hasResults(database, test.id)) storeParticipants(database, test.id, test.classIds);

  // Every row is inactive at first, since a student cannot have two active results even between statements.
  const activeResults = previousResults.filter(({ status }) => status === 'active');
  const inactiveResults = previousResults.filter(({ status }) => status !== 'active');
  writeResults(database, test, [
    ...inactiveResults,
    ...activeResults.map((result) => ({ ...result, status: 'superseded' as const })),
  ]);
  writeResults(database, test, activeResults);

  for (const studentId of scope.studentIds) {
    const activeResult = activeResults.find((result) => result.studentId === studentId);
    if (activeResult) markResultActive(database, test.id, studentId, activeResult.id);
    else removeLateParticipant(database, test.id, studentId);
  }
}

/** Applies edit, and returns what undoEdit needs to reverse it. */
export async function applyUndoableEdit(context: StorageContext, edit: ResultEdit): Promise<UndoRecord> {
  const { database } = context;
  const scope = getEditScope(database, edit);
  const resultIds = listScopeResults(database, scope).map(({ id }) => id);
  const pictureCopies = await copyPictures(context, resultIds);

  const previousResults = listScopeResults(database, scope);
  editResult(database, edit);
  const keptKeys = resultIds.flatMap((id) => listResultPictures(database, id)).map(({ key }) => key);
  return {
    scope,
    previousResults,
    discardedPictures: pictureCopies.filter(({ picture }) => !keptKeys.includes(picture.key)),
    fingerprint: computeFingerprint(database, scope),
  };
}

/** Resolves to false, and changes nothing, when the test or the results in scope have changed since the edit. */
export async function undoEdit(context: StorageContext, record: UndoRecord): Promise<boolean> {
  const { database } = context;
  if (computeFingerprint(database, record.scope) !== record.fingerprint) return false;
  database.runTransaction(() => restoreResults(database, record));
  await restorePictures(context, record.discardedPictures);
  return true;
}
