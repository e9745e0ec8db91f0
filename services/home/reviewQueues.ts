import type { Database } from '@/types/database';

export interface ReviewTotals {
  itemCount: number;
  testCount: number;
}

export interface ReviewQueue {
  testId: string;
  testName: string;
  date: string;
  itemCount: number;
}

// The condition on review_item_count selects the partial index results_to_review.
const SELECT_ITEM_COUNTS = `
  SELECT test_id, sum(review_item_count) AS itemCount FROM results WHERE review_item_count > 0 GROUP BY test_id`;

export function getReviewTotals(database: Database): ReviewTotals {
  return database.getAll<ReviewTotals>(
    `SELECT coalesce(sum(itemCount), 0) AS itemCount, count(*) AS testCount FROM (${SELECT_ITEM_COUNTS})`,
  )[0];
}

/** Newest test first. */
export function listReviewQueues(database: Database): ReviewQueue[] {
  return database.getAll(
    `SELECT id AS testId, name AS testName, date, itemCount
     FROM (${SELECT_ITEM_COUNTS}) JOIN tests ON tests.id = test_id
     ORDER BY date DESC, created_at DESC`,
  );
}
