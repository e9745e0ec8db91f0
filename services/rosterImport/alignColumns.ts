import { listUsedIndexes, type StudentColumns } from './headerColumns';
import type { RosterBlock } from './splitBlocks';

const MAX_COLUMN_OFFSET = 2;

function listFilledIndexes(rows: string[][]): number[] {
  const columnCount = rows.reduce((maxCount, cells) => Math.max(maxCount, cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => index).filter((index) =>
    rows.some((cells) => cells[index]),
  );
}

/**
 * e-Okul's merged cells can put a column's values beside its label. If a label has nothing under it, pairs
 * the labels with the filled columns in order, provided that each pair is close.
 */
export function alignColumns({ headerCells, columns, records }: RosterBlock): StudentColumns {
  const usedIndexes = listUsedIndexes(columns);
  if (usedIndexes.every((index) => records.some(({ cells }) => cells[index]))) return columns;

  const valueIndexes = listFilledIndexes(records.map(({ cells }) => cells));
  const labelIndexes = listFilledIndexes([headerCells]);
  const findValueIndex = (labelIndex: number): number => valueIndexes[labelIndexes.indexOf(labelIndex)];
  const isAligned = usedIndexes.every((labelIndex) => {
    const valueIndex = findValueIndex(labelIndex);
    return Math.abs(valueIndex - labelIndex) <= MAX_COLUMN_OFFSET;
  });
  const hasUnlabelledValues = valueIndexes.some((index) => !labelIndexes.includes(index));
  if (!isAligned || !hasUnlabelledValues) return columns;
  return { number: findValueIndex(columns.number), nameParts: columns.nameParts.map(findValueIndex) };
}
