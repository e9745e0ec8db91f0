export class StorageFullError extends Error {
  name = 'StorageFullError';
}

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

export class DamagedDatabaseError extends Error {
  name = 'DamagedDatabaseError';
}

/** Both SQLite drivers report the result code only through the text of sqlite3_errmsg. */
export function translateSqliteError(error: unknown): unknown {
  const message = String(error);
  if (message.includes('database or disk is full')) {
    return new StorageFullError('SQLite reported SQLITE_FULL', { cause: error });
  }
  if (/database disk image is malformed|malformed database schema|file is not a database/.test(message)) {
    return new DamagedDatabaseError('SQLite reported SQLITE_CORRUPT or SQLITE_NOTADB', { cause: error });
  }
  return error;
}
