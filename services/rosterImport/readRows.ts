import { alignColumns } from './alignColumns';
import { type ClassLabel, parseClassText, readClassText, resolveClassNames } from './classNames';
import type { CsvRecord } from './csvRecords';
import { listUsedIndexes } from './headerColumns';
import type { RosterBlock } from './splitBlocks';
import { cleanNumber, validateClassName, validateName, validateNumber } from './validateValues';

import { normalizeName } from '@/services/roster/names';
import type { RosterRow, RosterRowError } from '@/types/rosterImport';

interface BlockShape {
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

/** An unquoted delimiter in a name, or an omitted one, moves the following values into other columns. */
function validateCellCount(cells: string[], shape: BlockShape): RosterRowError | null {
  const { headerCellCount, usualCellCount, lastUsedIndex } = shape;
  if (cells.length <= lastUsedIndex) return { code: 'too_few_cells' };
  if (cells.length <= headerCellCount) return null;
  const hasExtraValue = cells.slice(headerCellCount).some(Boolean);
  const mayHaveDisplacedEmptyCell = cells.length > usualCellCount && lastUsedIndex < headerCellCount - 1;
  return hasExtraValue || mayHaveDisplacedEmptyCell ? { code: 'too_many_cells' } : null;
}

/** A quote that opens in one row and closes in a later row makes one cell of both. */
function spansRows(nameText: string, delimiter: string): boolean {
  return nameText.includes('\n') && nameText.includes(delimiter);
}

/** Reads and validates the student rows of all blocks. */
export function readRows(blocks: RosterBlock[], delimiter: string): RosterRow[] {
  const rows: RosterRow[] = [];
  const rowLabels: ClassLabel[] = [];
  const labelsByText = new Map<string, ClassLabel>();

  function getClassLabel(classText: string): ClassLabel {
    let label = labelsByText.get(classText);
    if (!label) labelsByText.set(classText, (label = parseClassText(classText)));
    return label;
  }

  for (const block of blocks) {
    const titleClass = block.columns.class === undefined ? block.titleClass : null;
    const columns = titleClass ? alignColumns(block) : block.columns;
    const shape = {
      headerCellCount: block.headerCells.length,
      usualCellCount: findUsualCellCount(block.records),
      lastUsedIndex: Math.max(...listUsedIndexes(columns)),
    };
    for (const { line, cells, hasUnclosedQuote } of block.records) {
      const number = cleanNumber(cells[columns.number] ?? '');
      const nameParts = columns.nameParts.map((index) => cells[index] ?? '');
      const nameText = nameParts.join(' ');
      const name = normalizeName(nameText);
      if (!number && !name) continue;

      const classText = readClassText(cells, columns);
      const isMalformed = hasUnclosedQuote || spansRows(nameText + classText, delimiter);
      // Every e-Okul student has a surname, so an empty part means that the value is in another column.
      const isNameIncomplete = titleClass !== null && nameParts.includes('');
      const error: RosterRowError | null = isMalformed
        ? { code: 'unclosed_quote' }
        : (validateCellCount(cells, shape) ??
          validateNumber(number) ??
          validateName(isNameIncomplete ? '' : name));
      rows.push({ line, number, name, className: '', error });
      rowLabels.push(titleClass ?? getClassLabel(classText));
    }
  }
  assignClassNames(rows, rowLabels);
  return rows;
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
