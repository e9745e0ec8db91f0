import type { Database } from '@/types/database';

import type { TableName } from './tables';

export const COUNTED_TABLE_NAMES = [
  'schools',
  'classes',
  'students',
  'tests',
  'results',
  'result_pictures',
] as const satisfies TableName[];

export type ContentCounts = Record<(typeof COUNTED_TABLE_NAMES)[number], number>;

/** Counts what a backup would hold, and what a restore would replace. */
export function countContents(database: Database): ContentCounts {
  const counts = COUNTED_TABLE_NAMES.map(
    (tableName) => `(SELECT count(*) FROM ${tableName}) AS ${tableName}`,
  );
  return database.getAll<ContentCounts>(`SELECT ${counts}`)[0];
}
