import { type ClassLabel, parseEOkulClass } from './classNames';
import type { CsvRecord } from './csvRecords';
import { findHeaderColumns, hasStudentColumns, type StudentColumns } from './headerColumns';
import { cleanNumber } from './validateValues';

import { STUDENT_NUMBER_LENGTH } from '@/constants/limits';
import { foldForSearch, normalizeName } from '@/services/roster/names';

export type RecordKind =
  | { type: 'header'; columns: StudentColumns }
  | { type: 'classTitle'; titleClass: ClassLabel }
  /** Totals, or a report title without a class. */
  | { type: 'classBoundary' }
  /** The print date, the page number, the report code or the staff's names. */
  | { type: 'pageDetail' }
  /** Text in the first cell alone: a title if a header follows, and otherwise an invalid row. */
  | { type: 'singleText' }
  | { type: 'numberedStudent' }
  | { type: 'unknown' };

const DIGITS = /^\d+$/;
const CONTAINS_STUDENT_NUMBER = new RegExp(`\\d{${STUDENT_NUMBER_LENGTH}}`);

// These match the result of `foldForSearch`.
const TOTALS =
  /^(?:(?:genel |grand )?(?:toplam|total)(?: ogrenci| students)?|(?:\S+ )?(?:ogrenci sayisi|mevcudu|mevcut))[\s:\d]*$/;
const REPORT_TITLE = /^t\. ?c\.|(?:valiligi|kaymakamligi|mudurlugu|bakanligi|sinif listesi|class list)$/;
const PAGE_DETAIL =
  /^(?:sinif (?:rehber )?(?:ogretmeni|mudur|baskan)|[a-z]{3}\d{5}r\d+$|(?:sayfa|page)[\s:]*\d)/;
const PRINT_DATE = /^\d{1,4}[./-]\d{1,2}[./-]\d{1,4}(?:[\s\d:./-]|[ap]m|sayfa)*$/i;

function classifyReportText(filledCells: string[]): RecordKind | null {
  const firstText = foldForSearch(normalizeName(filledCells[0]));
  if (TOTALS.test(firstText)) return { type: 'classBoundary' };
  if (filledCells.length === 1 && REPORT_TITLE.test(firstText)) return { type: 'classBoundary' };
  if (PAGE_DETAIL.test(firstText) || PRINT_DATE.test(filledCells.join(' '))) return { type: 'pageDetail' };
  return null;
}

/** Classifies `records[recordIndex]`, given the columns of the header that applies to it. */
export function classifyRecord(
  records: CsvRecord[],
  recordIndex: number,
  columns: StudentColumns,
): RecordKind {
  const { cells } = records[recordIndex];
  const number = cleanNumber(cells[columns.number] ?? '');
  if (DIGITS.test(number)) {
    // A footer can have a count or a page number in the number column, but starts with text.
    const mayBeFooter = number.length < STUDENT_NUMBER_LENGTH && columns.number > 0 && !DIGITS.test(cells[0]);
    return (mayBeFooter && classifyReportText(cells.filter(Boolean))) || { type: 'numberedStudent' };
  }

  const filledCells = cells.filter(Boolean);
  const headerColumns = filledCells.length > 1 ? findHeaderColumns(records, recordIndex) : null;
  if (headerColumns && hasStudentColumns(headerColumns)) return { type: 'header', columns: headerColumns };

  const mayHaveClassCell = columns.class !== undefined && filledCells.length > 1;
  const titleClass = mayHaveClassCell ? null : parseEOkulClass(filledCells.join(' '));
  if (titleClass) return { type: 'classTitle', titleClass };

  const isSingleText =
    filledCells.length === 1 &&
    cells[0] !== '' &&
    !columns.nameParts.includes(0) &&
    !CONTAINS_STUDENT_NUMBER.test(cells[0]);
  return classifyReportText(filledCells) ?? { type: isSingleText ? 'singleText' : 'unknown' };
}
