import { createResultGrader } from './createResultGrader';
import { createRowValidator, type Row } from './createRowValidator';
import { BackupError } from './errors';
import type { Manifest } from './manifest';
import { parseJsonBytes } from './parseJson';
import { parseTests } from './parseTests';
import type { TableName } from './tables';

/** Valid rows for one INSERT. They wait as JSON, which takes less memory than arrays. */
export interface RowBatch {
  tableName: TableName;
  json: string;
}

export interface ParsedTables {
  /** Parents first, without result_pictures. Rows of `results` end with GRADE_COLUMN_NAMES. */
  batches: RowBatch[];
  pictureRows: Row[];
}

/** Calls onEntry with the content of each of the table's entries, in order. */
export type TableReader = (tableName: TableName, onEntry: (bytes: Uint8Array) => void) => Promise<void>;

/** Validates and grades every row, or rejects with BackupError. */
export async function parseTables(
  readTable: TableReader,
  rowCounts: Manifest['rowCounts'],
): Promise<ParsedTables> {
  const validateRows = createRowValidator();
  const batches: RowBatch[] = [];

  async function readRows(tableName: TableName, onRows: (rows: Row[]) => void): Promise<void> {
    let rowCount = 0;
    await readTable(tableName, (bytes) => {
      const rows = validateRows(tableName, parseJsonBytes(bytes, tableName));
      rowCount += rows.length;
      onRows(rows);
    });
    if (rowCount !== rowCounts[tableName]) {
      throw new BackupError('damaged', `${tableName} has ${rowCount} rows, expected ${rowCounts[tableName]}`);
    }
  }

  async function collectRows(tableName: TableName): Promise<Row[]> {
    const rowLists: Row[][] = [];
    await readRows(tableName, (rows) => rowLists.push(rows));
    return rowLists.flat();
  }

  function addBatch(tableName: TableName, rows: Row[]): void {
    batches.push({ tableName, json: JSON.stringify(rows) });
  }

  for (const tableName of ['schools', 'classes', 'students'] as const) {
    await readRows(tableName, (rows) => addBatch(tableName, rows));
  }
  const testRows = await collectRows('tests');
  const keyRows = await collectRows('answer_keys');
  const grader = createResultGrader(parseTests(testRows, keyRows));
  addBatch('tests', testRows);
  addBatch('answer_keys', keyRows);
  for (const tableName of ['test_classes', 'stored_participants'] as const) {
    await readRows(tableName, (rows) => addBatch(tableName, rows));
  }
  await readRows('results', (rows) => addBatch('results', rows.map(grader.gradeRow)));
  grader.assertActiveResults();
  return { batches, pictureRows: await collectRows('result_pictures') };
}
