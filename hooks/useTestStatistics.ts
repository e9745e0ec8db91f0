import { useMemo } from 'react';

import { computeTestStatistics } from '@/services/statistics/computeTestStatistics';
import { loadTestRecords, type TestRecords } from '@/services/statistics/loadTestRecords';
import type { TestStatistics } from '@/types/statistics';
import type { Test } from '@/types/tests';

import { useLocale } from './useLocale';
import { useQuery } from './useQuery';

export interface TestStatisticsState {
  test: Test;
  /** In name order. */
  classes: TestRecords['classes'];
  /** selectedClassId while that class takes the test, and otherwise null, for all classes. */
  classId: string | null;
  hasResults: boolean;
  statistics: TestStatistics;
}

/** Returns null when the test was deleted. */
export function useTestStatistics(
  testId: string,
  selectedClassId: string | null,
): TestStatisticsState | null {
  const { compareNames } = useLocale();
  const records = useQuery(loadTestRecords, testId);
  return useMemo(() => {
    if (!records) return null;
    const classId = records.test.classIds.find((id) => id === selectedClassId) ?? null;
    return {
      test: records.test,
      classes: [...records.classes].sort((first, second) => compareNames(first.name, second.name)),
      classId,
      hasResults: records.activeResults.length > 0,
      statistics: computeTestStatistics(records, classId),
    };
  }, [records, selectedClassId, compareNames]);
}
