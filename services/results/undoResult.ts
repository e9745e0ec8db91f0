import { requireTest } from '@/services/tests/getTest';
import type { Database } from '@/types/database';

import { activateResult } from './activateResult';
import { discardResolvedPictures } from './resultPictures';
import { getActiveResult, getResult } from './resultQueries';

/** Deletes a result and restores the one that it replaced. Does nothing when it is already deleted. */
export function undoResult(database: Database, resultId: string): void {
  database.runTransaction(() => {
    const result = getResult(database, resultId);
    if (!result) return;
    const { testId, studentId } = result;
    database.run('DELETE FROM results WHERE id = ?', [resultId]);
    if (studentId) {
      const activeResultId = getActiveResult(database, testId, studentId)?.id;
      activateResult(database, requireTest(database, testId), studentId, activeResultId);
    }
    discardResolvedPictures(database, testId);
  });
}
