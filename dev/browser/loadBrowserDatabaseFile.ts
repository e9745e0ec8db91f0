import { Asset } from 'expo-asset';
import initializeSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqliteBinary from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsConnection, exportSqlJsDatabase } from '@/dev/fakes/createSqlJsConnection';
import type { DatabaseFile } from '@/types/database';

import { downloadFile } from './browserFiles';
import { DATABASE_PATH, writePersistentFile } from './persistentFiles';

export async function loadBrowserDatabaseFile(storedBytes: Uint8Array | undefined): Promise<DatabaseFile> {
  const sqlJs = await initializeSqlJs({ locateFile: () => Asset.fromModule(sqliteBinary).uri });
  const sqlite = new sqlJs.Database(storedBytes);
  const connection = createSqlJsConnection(sqlite);
  let persistTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    open: () => ({
      ...connection,
      execute(sql) {
        connection.execute(sql);
        if (sql !== 'COMMIT') return;
        clearTimeout(persistTimer);
        persistTimer = setTimeout(() => void writePersistentFile(DATABASE_PATH, exportSqlJsDatabase(sqlite)));
      },
    }),
    share: async () =>
      downloadFile('fourmark.db', 'application/vnd.sqlite3', storedBytes ?? new Uint8Array()),
  };
}
