export class StorageFullError extends Error {
  name = 'StorageFullError';
}

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

/** Both SQLite drivers report SQLITE_FULL only through the text of sqlite3_errmsg. */
export function translateSqliteError(error: unknown): unknown {
  const isFull = String(error).includes('database or disk is full');
  return isFull ? new StorageFullError('SQLite reported SQLITE_FULL', { cause: error }) : error;
}
