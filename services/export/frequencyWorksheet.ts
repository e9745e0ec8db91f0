import type { TFunction } from 'i18next';

import { CANCELLED_KEY } from '@/constants/answers';
import { listPossibleAnswers } from '@/services/statistics/analyzeGroup';
import { describeDiscrimination, getAnswerLabel } from '@/services/statistics/labels';
import type { GroupStatistics } from '@/types/statistics';
import type { Test } from '@/types/tests';

import type { Column, Worksheet } from './writeXls';

const KEY_COLUMN_WIDTH = 10;
const NOTE_COLUMN_WIDTH = 60;

export function getKeyLabel(t: TFunction, keyEntry: string): string {
  return keyEntry === CANCELLED_KEY ? t('statistics.frequency.cancelled') : Array.from(keyEntry).join(', ');
}

/** Has one row per group and question. */
export function createFrequencyWorksheet(t: TFunction, test: Test, groups: GroupStatistics[]): Worksheet {
  const answerLabels = listPossibleAnswers(test.optionCount).map((answer) => getAnswerLabel(t, answer));
  return {
    name: t('workbook.sheets.frequency'),
    columns: [
      { header: t('workbook.group') },
      { header: t('workbook.question') },
      { header: t('workbook.key'), width: KEY_COLUMN_WIDTH },
      { header: t('workbook.sheetCount') },
      ...answerLabels.map((header) => ({ header })),
      ...answerLabels.map((answer): Column => ({
        header: t('workbook.percentage', { answer }),
        numberFormat: '0%',
      })),
      { header: t('statistics.frequency.difficulty'), numberFormat: '0.00' },
      { header: t('statistics.frequency.discrimination'), numberFormat: '0.00' },
      { header: t('workbook.note'), width: NOTE_COLUMN_WIDTH },
    ],
    rows: groups.flatMap(({ group, sheetCount, questions }) =>
      questions.map(({ questionNumber, keyEntry, frequencies, difficulty, discrimination }) => [
        group,
        questionNumber,
        getKeyLabel(t, keyEntry),
        sheetCount,
        ...frequencies.map(({ count }) => count),
        ...frequencies.map(({ ratio }) => ratio),
        difficulty,
        discrimination.value,
        describeDiscrimination(t, discrimination.verdict),
      ]),
    ),
  };
}
