import { getSettings } from '@/services/settings/settings';
import type { Database } from '@/types/database';

import { BACKUP_VERSION, getTableDirectory, type Manifest, parseManifest } from './manifest';
import { BACKUP_TABLES, getColumnNames, TABLE_NAMES, type TableName } from './tables';

const ROWS_PER_ENTRY = 1000;

export interface Snapshot {
  manifest: Manifest;
  tableEntries: { name: string; json: string }[];
  pictureKeys: string[];
}

interface TablePart {
  rowCount: number;
  json: string;
}

// SQLite builds the JSON, so that one string per part crosses the native bridge.
function selectParts(database: Database, tableName: TableName, pictureKeys: string[]): TablePart[] {
  const isPictureTable = tableName === 'result_pictures';
  return database.getAll(
    `SELECT count(*) AS rowCount, '[' || group_concat(row_json, ',' || char(10) ORDER BY row_index) || ']' AS json
     FROM (
       SELECT json_array(${getColumnNames(tableName)}) AS row_json,
         row_number() OVER (ORDER BY ${BACKUP_TABLES[tableName].sortKey}) - 1 AS row_index
       FROM ${tableName} ${isPictureTable ? 'WHERE key IN (SELECT value FROM json_each(?))' : ''}
     )
     GROUP BY row_index / ${ROWS_PER_ENTRY} ORDER BY row_index / ${ROWS_PER_ENTRY}`,
    isPictureTable ? [JSON.stringify(pictureKeys)] : [],
  );
}

/** Reads all rows without yielding, so that no write comes between two tables. Only pictures in storedKeys are kept. */
export function takeSnapshot(database: Database, storedKeys: string[], createdAt: number): Snapshot {
  const pictureKeys = database
    .getAll<{ key: string }>(
      'SELECT key FROM result_pictures WHERE key IN (SELECT value FROM json_each(?))',
      [JSON.stringify(storedKeys)],
    )
    .map(({ key }) => key);

  const rowCounts: Record<string, number> = {};
  const tableEntries = TABLE_NAMES.flatMap((tableName) => {
    const parts = selectParts(database, tableName, pictureKeys);
    rowCounts[tableName] = parts.reduce((sum, { rowCount }) => sum + rowCount, 0);
    return parts.map(({ json }, index) => ({
      name: `${getTableDirectory(tableName)}${String(index + 1).padStart(5, '0')}.json`,
      json,
    }));
  });

  const settings = getSettings(database);
  const manifest = parseManifest({ version: BACKUP_VERSION, createdAt, rowCounts, settings });
  return { manifest, tableEntries, pictureKeys };
}
