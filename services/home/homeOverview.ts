import { type ClassSummary, listClassSummaries } from '@/services/roster/classes';
import { listSchools } from '@/services/roster/schools';
import { selectTestSummaries, type TestSummary } from '@/services/tests/testSummaries';
import type { Database } from '@/types/database';
import type { School } from '@/types/roster';

import { getGuidance, type Guidance } from './guidance';

const RECENT_TEST_COUNT = 2;

export interface SchoolSummary extends School {
  /** Unsorted: the order of names depends on the language. */
  classes: ClassSummary[];
  /** A test that several classes take counts once. */
  testCount: number;
}

export interface ReviewQueue {
  testId: string;
  testName: string;
  date: string;
  itemCount: number;
}

export interface HomeOverview {
  guidance: Guidance | null;
  totals: { classCount: number; studentCount: number; testCount: number };
  reviewQueues: ReviewQueue[];
  recentTests: TestSummary[];
  schools: SchoolSummary[];
}

function listSchoolSummaries(database: Database, classes: ClassSummary[]): SchoolSummary[] {
  const testCounts = database.getAll<{ schoolId: string; testCount: number }>(
    'SELECT school_id AS schoolId, count(*) AS testCount FROM tests GROUP BY school_id',
  );
  return listSchools(database).map((school) => ({
    ...school,
    classes: classes.filter(({ schoolId }) => schoolId === school.id),
    testCount: testCounts.find(({ schoolId }) => schoolId === school.id)?.testCount ?? 0,
  }));
}

/** Newest test first. The condition on review_item_count selects the partial index results_to_review. */
function listReviewQueues(database: Database): ReviewQueue[] {
  return database.getAll(
    `SELECT id AS testId, name AS testName, date, itemCount
     FROM (
       SELECT test_id, sum(review_item_count) AS itemCount FROM results
       WHERE review_item_count > 0 GROUP BY test_id
     ) JOIN tests ON tests.id = test_id
     ORDER BY date DESC, created_at DESC`,
  );
}

export function getHomeOverview(database: Database): HomeOverview {
  const classes = listClassSummaries(database);
  const schools = listSchoolSummaries(database, classes);
  return {
    guidance: getGuidance(database),
    totals: {
      classCount: classes.length,
      studentCount: classes.reduce((sum, { studentCount }) => sum + studentCount, 0),
      testCount: schools.reduce((sum, { testCount }) => sum + testCount, 0),
    },
    reviewQueues: listReviewQueues(database),
    recentTests: selectTestSummaries(database, 'ORDER BY date DESC, created_at DESC LIMIT ?', [
      RECENT_TEST_COUNT,
    ]),
    schools,
  };
}
