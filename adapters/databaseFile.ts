import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';

import type { DatabaseFile } from '@/types/database';

const DATABASE_NAME = 'fourmark.db';

// The default rollback journal keeps every committed row in this one file, which share() relies on.
export const databaseFile: DatabaseFile = {
  open() {
    const connection = openDatabaseSync(DATABASE_NAME);
    return {
      execute: (sql) => connection.execSync(sql),
      run: (sql, parameters) => void connection.runSync(sql, parameters),
      getAll: (sql, parameters) => connection.getAllSync(sql, parameters),
    };
  },
  // defaultDatabaseDirectory is a path on both platforms, and shareAsync takes a file URI.
  share: () =>
    shareAsync(new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME).uri, {
      mimeType: 'application/vnd.sqlite3',
    }),
};
