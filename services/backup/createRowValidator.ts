import type { SqlValue } from '@/types/database';

import { BackupError } from './errors';
import { BACKUP_TABLES, type BackupTable, getColumnNames, type TableName } from './tables';

export type Row = SqlValue[];

/** Returns the rows of one table entry, or throws BackupError. A table must come after those that it references. */
export type RowValidator = (tableName: TableName, rows: unknown) => Row[];

/** Checks each row's values, unique keys and references, as BACKUP_TABLES declares them. */
export function createRowValidator(): RowValidator {
  const keySets = new Map<string, Set<SqlValue>>();

  function getKeySet(tableName: string, keyColumnNames: string[]): Set<SqlValue> {
    const setName = `${tableName}(${keyColumnNames})`;
    const keySet = keySets.get(setName) ?? new Set();
    keySets.set(setName, keySet);
    return keySet;
  }

  function assertUnique(tableName: TableName, rows: Row[], keyColumnNames: string[]): void {
    const keySet = getKeySet(tableName, keyColumnNames);
    const [firstIndex, secondIndex] = keyColumnNames.map((name) => getColumnNames(tableName).indexOf(name));
    const expectedKeyCount = keySet.size + rows.length;
    rows.forEach((row) =>
      keySet.add(secondIndex === undefined ? row[firstIndex] : `${row[firstIndex]} ${row[secondIndex]}`),
    );
    if (keySet.size !== expectedKeyCount) {
      throw new BackupError('damaged', `${tableName} has two rows with the same ${keyColumnNames}`);
    }
  }

  return (tableName, rows) => {
    const { columns, uniqueKeys, references }: BackupTable = BACKUP_TABLES[tableName];
    const columnCount = getColumnNames(tableName).length;
    if (!Array.isArray(rows) || !rows.every((row) => Array.isArray(row) && row.length === columnCount)) {
      throw new BackupError('damaged', `${tableName} is not an array of rows with ${columnCount} values`);
    }

    Object.entries(columns).forEach(([columnName, isValid], index) => {
      const parentIds = references[columnName] ? getKeySet(references[columnName], ['id']) : null;
      const invalidRow = rows.find(
        (row) => !isValid(row[index]) || (parentIds && row[index] !== null && !parentIds.has(row[index])),
      );
      if (invalidRow) {
        throw new BackupError(
          'damaged',
          `${tableName}.${columnName} is ${JSON.stringify(invalidRow[index])}`,
        );
      }
    });
    uniqueKeys.forEach((keyColumnNames) => assertUnique(tableName, rows, keyColumnNames));
    return rows;
  };
}
