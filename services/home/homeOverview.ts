import { type ClassSummary, listClassSummaries } from '@/services/roster/classes';
import { listSchools } from '@/services/roster/schools';
import { listRecentTestIds } from '@/services/tests/listTests';
import type { Database } from '@/types/database';
import type { School } from '@/types/roster';

import { getGuidance, type Guidance } from './guidance';
import { getReviewTotals, type ReviewTotals } from './reviewQueues';

const RECENT_TEST_COUNT = 2;

export interface SchoolSummary extends School {
  /** Unsorted: the order of names depends on the language. */
  classes: ClassSummary[];
  /** A test that several classes take counts once. */
  testCount: number;
}

export interface HomeOverview {
  guidance: Guidance | null;
  totals: { classCount: number; studentCount: number; testCount: number };
  reviewTotals: ReviewTotals;
  recentTestIds: string[];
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
    reviewTotals: getReviewTotals(database),
    recentTestIds: listRecentTestIds(database, RECENT_TEST_COUNT),
    schools,
  };
}
