import { alignColumns } from './alignColumns';
import { type ClassLabel, parseClassText, readClassText, resolveClassNames } from './classNames';
import type { CsvRecord } from './csvRecords';
import { listUsedIndexes, type StudentColumns } from './headerColumns';
import type { RosterBlock } from './splitBlocks';
import { cleanNumber, validateClassName, validateName, validateNumber } from './validateValues';

import { normalizeName } from '@/services/roster/names';
import type { RosterRow, RosterRowError } from '@/types/rosterImport';

interface BlockLayout {
  columns: StudentColumns;
  /** Null if the block has a class column, which takes precedence. */
  titleClass: ClassLabel | null;
  headerCellCount: number;
  usualCellCount: number;
  lastUsedIndex: number;
}

function findUsualCellCount(records: CsvRecord[]): number {
  const recordCounts: number[] = [0];
  let usualCellCount = 0;
  for (const { cells } of records) {
    recordCounts[cells.length] = (recordCounts[cells.length] ?? 0) + 1;
    if (recordCounts[cells.length] > recordCounts[usualCellCount]) usualCellCount = cells.length;
  }
  return usualCellCount;
}

function computeBlockLayout(block: RosterBlock): BlockLayout {
  const titleClass = block.columns.class === undefined ? block.titleClass : null;
  const columns = titleClass ? alignColumns(block) : block.columns;
  return {
    columns,
    titleClass,
    headerCellCount: block.headerCells.length,
    usualCellCount: findUsualCellCount(block.records),
    lastUsedIndex: Math.max(...listUsedIndexes(columns)),
  };
}

/** An unquoted delimiter in a name, or an omitted one, moves the following values into other columns. */
function validateCellCount(cells: string[], layout: BlockLayout): RosterRowError | null {
  const { headerCellCount, usualCellCount, lastUsedIndex } = layout;
  if (cells.length <= lastUsedIndex) return { code: 'too_few_cells' };
  if (cells.length <= headerCellCount) return null;
  const hasExtraValue = cells.slice(headerCellCount).some(Boolean);
  const mayHaveDisplacedEmptyCell = cells.length > usualCellCount && lastUsedIndex < headerCellCount - 1;
  return hasExtraValue || mayHaveDisplacedEmptyCell ? { code: 'too_many_cells' } : null;
}

function assignClassNames(rows: RosterRow[], rowLabels: ClassLabel[]): void {
  const classesByLabel = new Map<ClassLabel, { name: string; error: RosterRowError | null }>();
  resolveClassNames([...new Set(rowLabels)]).forEach((name, label) => {
    classesByLabel.set(label, { name, error: validateClassName(name) });
  });
  rows.forEach((row, rowIndex) => {
    const rowClass = classesByLabel.get(rowLabels[rowIndex])!;
    row.className = rowClass.name;
    row.error ??= rowClass.error;
  });
}

/** Reads a row without its class. Returns null for a record with neither a number nor a name. */
function readStudent(record: CsvRecord, layout: BlockLayout): RosterRow | null {
  const { line, cells, hasUnclosedQuote } = record;
  const number = cleanNumber(cells[layout.columns.number] ?? '');
  const nameParts = layout.columns.nameParts.map((index) => cells[index] ?? '');
  const name = normalizeName(nameParts.join(' '));
  if (!number && !name) return null;

  // Every e-Okul student has a surname, so an empty part means that the value is in another column.
  const isNameIncomplete = layout.titleClass !== null && nameParts.includes('');
  const error: RosterRowError | null = hasUnclosedQuote
    ? { code: 'unclosed_quote' }
    : (validateCellCount(cells, layout) ??
      validateNumber(number) ??
      validateName(isNameIncomplete ? '' : name));
  return { line, number, name, className: '', error };
}

/** Reads and validates the student rows of all blocks. */
export function readRows(blocks: RosterBlock[]): RosterRow[] {
  const rows: RosterRow[] = [];
  const rowLabels: ClassLabel[] = [];
  const labelsByText = new Map<string, ClassLabel>();

  function getClassLabel(classText: string): ClassLabel {
    const label = labelsByText.get(classText) ?? parseClassText(classText);
    labelsByText.set(classText, label);
    return label;
  }

  for (const block of blocks) {
    const layout = computeBlockLayout(block);
    for (const record of block.records) {
      const row = readStudent(record, layout);
      if (!row) continue;
      rows.push(row);
      rowLabels.push(layout.titleClass ?? getClassLabel(readClassText(record.cells, layout.columns)));
    }
  }
  assignClassNames(rows, rowLabels);
  return rows;
}
