import type { Database } from '@/types/database';
import type { ClassRankingEntry } from '@/types/statistics';

import { computeRanks } from './computeRanks';

type EntryRow = Omit<ClassRankingEntry, 'rank' | 'isProvisional'> & { isProvisional: number | null };

export interface ClassReviewItems {
  count: number;
  /** One of the class's tests that has review items. null when count is 0. */
  testId: string | null;
}

// The mean is rounded before it is compared, so that students who show the same mean share a rank.
// The unary plus makes SQLite read each student's results in one index range, instead of seeking each test.
const SELECT_ENTRIES = `
  SELECT students.id AS studentId, number, name, round(avg(score_hundredths)) AS meanScoreHundredths,
    count(score_hundredths) AS takenTestCount, max(is_provisional) AS isProvisional
  FROM students LEFT JOIN results
    ON student_id = students.id AND status = 'active' AND score_hundredths IS NOT NULL
    AND +test_id IN (SELECT test_id FROM test_classes WHERE class_id = ?1)
  WHERE class_id = ?1
  GROUP BY number
  ORDER BY meanScoreHundredths DESC NULLS LAST, takenTestCount DESC, number`;

/** Ranks the class's current students by their mean over the class's tests. A missed test does not lower it. */
export function getClassRanking(database: Database, classId: string): ClassRankingEntry[] {
  const rows = database.getAll<EntryRow>(SELECT_ENTRIES, [classId]);
  const ranks = computeRanks(rows.flatMap(({ meanScoreHundredths }) => meanScoreHundredths ?? []));
  return rows.map((row, index) => ({
    ...row,
    rank: ranks[index] ?? null,
    isProvisional: row.isProvisional === 1,
  }));
}

export function getClassReviewItems(database: Database, classId: string): ClassReviewItems {
  const [reviewItems] = database.getAll<ClassReviewItems>(
    `SELECT coalesce(sum(review_item_count), 0) AS count, min(test_id) AS testId
     FROM test_classes JOIN results INDEXED BY results_to_review USING (test_id)
     WHERE class_id = ? AND review_item_count > 0`,
    [classId],
  );
  return reviewItems;
}

/** Returns the class's latest test that can be scanned. */
export function findLatestReadyTestId(database: Database, classId: string): string | null {
  const row = database.getFirst<{ id: string }>(
    `SELECT id FROM test_classes JOIN tests ON id = test_id
     WHERE class_id = ? AND state = 'ready' ORDER BY date DESC, created_at DESC LIMIT 1`,
    [classId],
  );
  return row?.id ?? null;
}
