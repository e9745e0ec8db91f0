import type { Database, SqlValue } from '@/types/database';
import type { Test } from '@/types/tests';

export interface TestSummary extends Pick<
  Test,
  'id' | 'name' | 'date' | 'state' | 'questionCount' | 'optionCount' | 'usedQuestionCount'
> {
  classNames: string[];
  /** Participants who have an active result. */
  scannedCount: number;
  enrolledCount: number;
  /** Over the assigned, scored results. null when there is none. */
  meanScoreHundredths: number | null;
  reviewItemCount: number;
}

// enrolledCount avoids the participants view, into which SQLite does not push a correlated condition.
const SELECT_SUMMARIES = `
  SELECT id, name, date, state, question_count AS questionCount, option_count AS optionCount,
    used_question_count AS usedQuestionCount,
    (SELECT json_group_array(classes.name) FROM test_classes JOIN classes ON classes.id = class_id
      WHERE test_id = tests.id) AS classNames,
    (SELECT count(student_id) FROM results WHERE test_id = tests.id AND status = 'active') AS scannedCount,
    iif(
      EXISTS (SELECT 1 FROM results WHERE test_id = tests.id),
      (SELECT count(*) FROM stored_participants WHERE test_id = tests.id),
      (SELECT count(*) FROM test_classes JOIN students USING (class_id) WHERE test_id = tests.id)
    ) AS enrolledCount,
    (SELECT avg(score_hundredths) FROM results
      WHERE test_id = tests.id AND status = 'active' AND student_id IS NOT NULL) AS meanScoreHundredths,
    (SELECT coalesce(sum(review_item_count), 0) FROM results
      WHERE test_id = tests.id AND review_item_count > 0) AS reviewItemCount
  FROM tests`;

/** clauses follows `FROM tests`, and is a constant of the calling service. */
export function selectTestSummaries(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): TestSummary[] {
  return database
    .getAll<Omit<TestSummary, 'classNames'> & { classNames: string }>(
      `${SELECT_SUMMARIES} ${clauses}`,
      parameters,
    )
    .map((row) => ({ ...row, classNames: JSON.parse(row.classNames) }));
}

export function getTestSummary(database: Database, testId: string): TestSummary | null {
  return selectTestSummaries(database, 'WHERE id = ?', [testId])[0] ?? null;
}
