import type { TFunction } from 'i18next';

import { computeTestStatistics } from '@/services/statistics/computeTestStatistics';
import type { TestRecords } from '@/services/statistics/loadTestRecords';

import { createAnswersWorksheet } from './answersWorksheet';
import { createFrequencyWorksheet } from './frequencyWorksheet';
import { createTestRankingWorksheet } from './rankingWorksheets';
import type { Worksheet } from './writeXls';

export interface TestWorkbookOptions {
  /** null exports all of the test's classes. */
  classId: string | null;
  /** Adds each student's answers, which is a supporter extra. */
  includesAnswers: boolean;
}

export function createTestWorksheets(
  t: TFunction,
  records: TestRecords,
  options: TestWorkbookOptions,
): Worksheet[] {
  const { test } = records;
  const statistics = computeTestStatistics(records, options.classId);
  return [
    createTestRankingWorksheet(t, test, statistics.ranking),
    createFrequencyWorksheet(t, test, statistics.groups),
    ...(options.includesAnswers ? [createAnswersWorksheet(t, test, statistics)] : []),
  ];
}
