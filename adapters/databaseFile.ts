import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';

import { mapConnectionErrors } from '@/services/database/mapConnectionErrors';
import type { DatabaseFile } from '@/types/database';

import { runWrite, translateWriteError } from './files/translateWriteError';

const DATABASE_NAME = 'fourmark.db';

// On a full disk, SQLite reports these instead of SQLITE_FULL when it cannot create or sync its journal.
function translateIoError(error: unknown): unknown {
  return /disk I\/O error|unable to open database file/.test(String(error))
    ? translateWriteError(error)
    : error;
}

// The default rollback journal keeps every committed row in this one file, which share() relies on.
export const databaseFile: DatabaseFile = {
  open() {
    const connection = runWrite(() => openDatabaseSync(DATABASE_NAME));
    return mapConnectionErrors(
      {
        execute: (sql) => connection.execSync(sql),
        run: (sql, parameters) => void connection.runSync(sql, parameters),
        getAll: (sql, parameters) => connection.getAllSync(sql, parameters),
      },
      translateIoError,
    );
  },
  // defaultDatabaseDirectory is a path on both platforms, and shareAsync takes a file URI.
  share: () =>
    shareAsync(new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME).uri, {
      mimeType: 'application/vnd.sqlite3',
    }),
};
