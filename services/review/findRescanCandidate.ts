import { selectResults } from '@/services/results/resultQueries';
import type { Database } from '@/types/database';

import { rankCandidates, type RankedCandidate } from './rankCandidates';

/**
 * Returns the student whose active result has exactly these answers, as when a sheet with an unreadable number was
 * scanned again. Among several, it returns the one whose number is closest to rawNumber.
 */
export function findRescanCandidate(
  database: Database,
  testId: string,
  rawNumber: string,
  answers: string,
): RankedCandidate | null {
  const results = selectResults(database, "test_id = ? AND status = 'active' AND answers = ?", [
    testId,
    answers,
  ]);
  const candidates = rankCandidates(database, testId, rawNumber);
  return candidates.find(({ resultId }) => results.some(({ id }) => id === resultId)) ?? null;
}
