import { randomUUID } from 'node:crypto';
import initializeSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { createMemoryMediaStore } from '@/dev/fakes/createMemoryMediaStore';
import { createSqlJsConnection } from '@/dev/fakes/createSqlJsConnection';
import { openDatabase } from '@/services/database/openDatabase';
import type { SqlConnection } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';

export interface NodeStorage extends StorageContext {
  sqlite: SqlJsDatabase;
  connection: SqlConnection;
  mediaFiles: Map<string, Uint8Array>;
}

/** Real SQLite in memory, empty or from databaseBytes, with an in-memory MediaStore. */
export async function createNodeStorage(databaseBytes?: Uint8Array): Promise<NodeStorage> {
  const sqlJs = await initializeSqlJs();
  const sqlite = new sqlJs.Database(databaseBytes);
  const connection = createSqlJsConnection(sqlite);
  const mediaFiles = new Map<string, Uint8Array>();
  return {
    sqlite,
    connection,
    mediaFiles,
    database: openDatabase(connection),
    mediaStore: createMemoryMediaStore(mediaFiles),
    clock: { now: () => Date.now() },
    createId: () => randomUUID(),
  };
}
