import type { TestStatistics } from '@/types/statistics';

import { analyzeGroup } from './analyzeGroup';
import type { TestRecords } from './loadTestRecords';
import { rankTest } from './rankTest';
import { summarizeScores } from './summarizeScores';

/** classId null covers all of the test's classes. Only ranked results count in the summary and the groups. */
export function computeTestStatistics(records: TestRecords, classId: string | null): TestStatistics {
  const ranking = rankTest(records, classId);
  const results = ranking.ranked.map(({ result }) => result);
  return {
    ranking,
    summary: summarizeScores(results.map(({ score }) => score.scoreHundredths)),
    groups: records.test.groups.map((group) => analyzeGroup(records.test, group, results)),
  };
}
