import type { TFunction } from 'i18next';

import { getOutcome } from '@/services/grading/scoreAnswers';
import type { Outcome } from '@/types/results';
import type { GroupStatistics, RankedEntry, TestStatistics } from '@/types/statistics';
import type { Test } from '@/types/tests';

import { getKeyLabel } from './frequencyWorksheet';
import { type CellValue, NAME_COLUMN_WIDTH, type Worksheet } from './writeXls';

// xlsx writes no cell colours, so the outcome is a sign after the answer.
const OUTCOME_SUFFIXES: Record<Outcome, string> = { correct: ' ✓', wrong: ' ✗', blank: '' };
const UNCERTAIN_SUFFIX = ' ?';
const NOTE_COLUMN_WIDTH = 14;

function createStudentRow(t: TFunction, key: string[], { student, result }: RankedEntry): CellValue[] {
  const answerCells = key.map((keyEntry, index) => {
    const answer = result.answers[index];
    const text = answer + OUTCOME_SUFFIXES[getOutcome(answer, keyEntry)];
    return result.isProvisional && result.uncertainQuestions.includes(index + 1)
      ? text + UNCERTAIN_SUFFIX
      : text;
  });
  return [
    result.group,
    student.number,
    student.name,
    ...answerCells,
    result.score.scoreHundredths / 100,
    result.isProvisional ? t('common.provisional') : null,
  ];
}

function createGroupRows(
  t: TFunction,
  { group, questions }: GroupStatistics,
  ranked: RankedEntry[],
): CellValue[][] {
  const key = questions.map(({ keyEntry }) => keyEntry);
  const entries = ranked
    .filter(({ result }) => result.group === group)
    .sort((first, second) => Number(first.student.number) - Number(second.student.number));
  return [
    [group, null, t('workbook.answerKey'), ...key.map((keyEntry) => getKeyLabel(t, keyEntry))],
    ...entries.map((entry) => createStudentRow(t, key, entry)),
  ];
}

/** Has each group's key, followed by that group's students in number order. */
export function createAnswersWorksheet(
  t: TFunction,
  test: Test,
  { groups, ranking }: TestStatistics,
): Worksheet {
  return {
    name: t('workbook.sheets.answers'),
    columns: [
      { header: t('workbook.group') },
      { header: t('workbook.number') },
      { header: t('workbook.name'), width: NAME_COLUMN_WIDTH },
      ...Array.from({ length: test.usedQuestionCount }, (_, index) => ({ header: String(index + 1) })),
      { header: t('workbook.score'), numberFormat: '0.00' },
      { header: t('workbook.note'), width: NOTE_COLUMN_WIDTH },
    ],
    rows: groups.flatMap((group) => createGroupRows(t, group, ranking.ranked)),
  };
}
