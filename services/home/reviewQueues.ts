import { selectTestSummaries, type TestSummary } from '@/services/tests/testSummaries';
import type { Database } from '@/types/database';

/** Home's picker is not virtualized. */
const MAX_QUEUE_COUNT = 20;

export interface ReviewTotals {
  itemCount: number;
  testCount: number;
}

// The condition on review_item_count selects the partial index results_to_review.
const SELECT_ITEM_COUNTS = `
  SELECT test_id, sum(review_item_count) AS itemCount FROM results WHERE review_item_count > 0 GROUP BY test_id`;

export function getReviewTotals(database: Database): ReviewTotals {
  return database.getAll<ReviewTotals>(
    `SELECT coalesce(sum(itemCount), 0) AS itemCount, count(*) AS testCount FROM (${SELECT_ITEM_COUNTS})`,
  )[0];
}

/** Returns the newest tests that have review items. Older ones follow as these are resolved. */
export function listReviewQueues(database: Database): TestSummary[] {
  return selectTestSummaries(
    database,
    `WHERE id IN (SELECT test_id FROM (${SELECT_ITEM_COUNTS})) ORDER BY date DESC, created_at DESC LIMIT ?`,
    [MAX_QUEUE_COUNT],
  );
}
