import type { TFunction } from 'i18next';

import { computePointsThousandths, isWeighted } from '@/services/statistics/computePoints';
import type { ClassRankingEntry, RankingEntry, TestRanking } from '@/types/statistics';
import type { Test } from '@/types/tests';

import { type CellValue, type Column, NAME_COLUMN_WIDTH, type Worksheet } from './writeXls';

const FIGURE_COLUMN_WIDTH = 8;
const NOTE_COLUMN_WIDTH = 20;

function createIdentityColumns(t: TFunction): Column[] {
  return [
    { header: t('workbook.rank') },
    { header: t('workbook.number') },
    { header: t('workbook.name'), width: NAME_COLUMN_WIDTH },
  ];
}

function createNoteGetter(t: TFunction): (entry: RankingEntry) => CellValue {
  const provisional = t('common.provisional');
  const absent = t('statistics.ranking.absent');
  return (entry) => {
    if (entry.kind === 'ranked') return entry.result.isProvisional ? provisional : null;
    if (entry.kind === 'absent') return absent;
    return entry.student ? t('common.groupMissing') : t('common.unknownStudent');
  };
}

function createTestRow(test: Test, entry: RankingEntry, note: CellValue): CellValue[] {
  const ranked = entry.kind === 'ranked' ? entry : null;
  const score = ranked && ranked.result.score;
  return [
    ranked && ranked.rank,
    entry.student?.number ?? (entry.kind === 'pending' ? entry.result.rawNumber : null),
    entry.student && entry.student.name,
    score && score.correctCount,
    score && score.wrongCount,
    score && score.blankCount,
    score && score.netThousandths / 1000,
    score && score.scoreHundredths / 100,
    ...(isWeighted(test) ? [score && computePointsThousandths(test, score) / 1000] : []),
    entry.student && entry.student.className,
    ranked && ranked.result.group,
    note,
  ];
}

/** Pending and absent entries follow the ranked ones, with a note and no figures. */
export function createTestRankingWorksheet(t: TFunction, test: Test, ranking: TestRanking): Worksheet {
  const getNote = createNoteGetter(t);
  const entries = [...ranking.ranked, ...ranking.pending, ...ranking.absent];
  return {
    name: t('workbook.sheets.ranking'),
    columns: [
      ...createIdentityColumns(t),
      { header: t('common.correct') },
      { header: t('common.wrong') },
      { header: t('common.blank') },
      { header: t('common.net'), width: FIGURE_COLUMN_WIDTH },
      { header: t('workbook.score'), width: FIGURE_COLUMN_WIDTH, numberFormat: '0.00' },
      ...(isWeighted(test) ? [{ header: t('statistics.ranking.points') }] : []),
      { header: t('workbook.className'), width: FIGURE_COLUMN_WIDTH },
      { header: t('workbook.group') },
      { header: t('workbook.note'), width: NOTE_COLUMN_WIDTH },
    ],
    rows: entries.map((entry) => createTestRow(test, entry, getNote(entry))),
  };
}

export function createClassRankingWorksheet(t: TFunction, entries: ClassRankingEntry[]): Worksheet {
  return {
    name: t('workbook.sheets.ranking'),
    columns: [
      ...createIdentityColumns(t),
      { header: t('workbook.meanScore'), numberFormat: '0.00' },
      { header: t('statistics.student.testsTaken') },
      { header: t('workbook.note'), width: NOTE_COLUMN_WIDTH },
    ],
    rows: entries.map(({ rank, number, name, meanScoreHundredths, takenTestCount, isProvisional }) => [
      rank,
      number,
      name,
      meanScoreHundredths === null ? null : meanScoreHundredths / 100,
      takenTestCount,
      isProvisional ? t('common.provisional') : null,
    ]),
  };
}
