import { type ClassLabel, parseEOkulClass } from './classNames';
import type { CsvRecord } from './csvRecords';
import { findHeaderColumns, hasStudentColumns, type StudentColumns } from './headerColumns';

import { foldForSearch } from '@/services/roster/names';

/** The student records under one header. */
export interface RosterBlock {
  headerCells: string[];
  columns: StudentColumns;
  /** The class in the e-Okul title above the header. */
  titleClass: ClassLabel | null;
  records: CsvRecord[];
}

const DIGITS = /^\d+$/;
const STUDENT_NUMBER = /^\d{5}$/;

// These match text from `foldForSearch`.
const TOTALS =
  /^(?:(?:genel |grand )?(?:toplam|total)(?: ogrenci| students)?|(?:\S+ )?(?:ogrenci sayisi|mevcudu?))[\s:\d]*$/;
const REPORT_TITLE = /^t\.\s?c\.|(?:valiligi|kaymakamligi|mudurlugu|bakanligi|sinif listesi|class list)$/;
const PAGE_DETAIL =
  /^(?:sinif (?:rehber )?(?:ogretmeni|mudur|baskan)|[a-z]{3}\d{5}(?:r\d+)?$|(?:sayfa|page)[\s:]*\d)/;
const PRINT_DATE = /^\d{1,4}[./-]\d{1,2}[./-]\d{1,4}(?:[\s\d:./-]|[ap]m|sayfa)*$/;

/** True for nearly every student and for no other record, so that most records skip the slower checks. */
function isPlainlyStudent({ cells }: CsvRecord, columns: StudentColumns): boolean {
  const number = cells[columns.number] ?? '';
  if (STUDENT_NUMBER.test(number)) return true;
  return DIGITS.test(number) && DIGITS.test(cells[0]);
}

function classifyRecord({ cells }: CsvRecord): 'blockBoundary' | 'pageDetail' | 'other' {
  const filledCells = cells.filter(Boolean);
  const firstText = foldForSearch(filledCells[0]).replace(/\s+/g, ' ');
  if (TOTALS.test(firstText) || (filledCells.length === 1 && REPORT_TITLE.test(firstText)))
    return 'blockBoundary';
  const isPrintDate = PRINT_DATE.test(filledCells.join(' ').toLowerCase());
  return isPrintDate || PAGE_DETAIL.test(firstText) ? 'pageDetail' : 'other';
}

/** Text in the first cell alone, unless that cell could be a student's number or name. */
function isTitle({ cells }: CsvRecord, columns: StudentColumns): boolean {
  const isSingleCell = cells[0] !== '' && cells.filter(Boolean).length === 1;
  return isSingleCell && !DIGITS.test(cells[0]) && !columns.nameParts.includes(0);
}

/**
 * Groups the student records by header, and drops titles and footers. A record that is not recognised as
 * one of those stays, so that the preview reports it as an error.
 */
export function splitBlocks(records: CsvRecord[]): RosterBlock[] {
  const blocks: RosterBlock[] = [];
  let block: RosterBlock | undefined;
  // Cleared by totals and by any other title, so that a block never inherits the previous block's class.
  let titleClass: ClassLabel | null = null;
  let isTitleNew = false;

  function addStudent(currentBlock: RosterBlock, record: CsvRecord): void {
    if (currentBlock.titleClass !== titleClass) {
      block = { ...currentBlock, titleClass, records: [record] };
      blocks.push(block);
    } else {
      currentBlock.records.push(record);
    }
  }

  records.forEach((record, recordIndex) => {
    if (block && isPlainlyStudent(record, block.columns)) {
      isTitleNew = false;
      return addStudent(block, record);
    }

    const columns = findHeaderColumns(records, recordIndex);
    if (hasStudentColumns(columns)) {
      while (block?.records.length && isTitle(block.records[block.records.length - 1], block.columns)) {
        block.records.pop();
      }
      block = { headerCells: record.cells, columns, titleClass, records: [] };
      blocks.push(block);
      isTitleNew = false;
      return;
    }

    const hasClassCell = block?.columns.class !== undefined && record.cells.filter(Boolean).length > 1;
    const recordClass = hasClassCell ? null : parseEOkulClass(record.cells.join(' '));
    if (recordClass) {
      titleClass = recordClass;
      isTitleNew = true;
      return;
    }

    const kind = classifyRecord(record);
    if (kind === 'pageDetail') return;
    const endsClass = kind === 'blockBoundary' || (block !== undefined && isTitle(record, block.columns));
    if (endsClass && !isTitleNew) titleClass = null;
    if (block && kind === 'other') addStudent(block, record);
  });
  return blocks;
}
