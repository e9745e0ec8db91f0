import { type Candidate, listCandidates } from '@/services/results/candidates';
import type { Database } from '@/types/database';

import { MAX_SIMILAR_DISTANCE, measureNumberDistance } from './numberDistance';

export interface RankedCandidate extends Candidate {
  hasSimilarNumber: boolean;
}

/**
 * Returns everyone who can take the test: unscanned students first, and within each part the numbers closest to
 * rawNumber first. An empty rawNumber leaves each part in number order.
 */
export function rankCandidates(database: Database, testId: string, rawNumber: string): RankedCandidate[] {
  return listCandidates(database, testId)
    .map((candidate) => ({ candidate, distance: measureNumberDistance(rawNumber, candidate.number) }))
    .sort(
      (first, second) =>
        Number(first.candidate.resultId !== null) - Number(second.candidate.resultId !== null) ||
        first.distance - second.distance ||
        Number(first.candidate.number) - Number(second.candidate.number),
    )
    .map(({ candidate, distance }) => ({ ...candidate, hasSimilarNumber: distance <= MAX_SIMILAR_DISTANCE }));
}
