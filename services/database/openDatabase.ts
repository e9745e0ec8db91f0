import type { Database, SqlConnection, SqlValue } from '@/types/database';

import { DamagedDatabaseError, translateSqliteError } from './errors';
import { mapConnectionErrors } from './mapConnectionErrors';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { commitOrRollBack } from './transaction';

// Ids are random, so a delete or a restore touches index pages all over the file. The default is 2,000.
const MAX_CACHE_KIB = 32_000;

/** onDamage is called whenever a statement meets a damaged file, whether or not its caller catches the error. */
export function openDatabase(
  driverConnection: SqlConnection,
  onDamage?: (error: DamagedDatabaseError) => void,
): Database {
  const connection = mapConnectionErrors(driverConnection, (driverError) => {
    const error = translateSqliteError(driverError);
    if (error instanceof DamagedDatabaseError) onDamage?.(error);
    return error;
  });
  migrateDatabase(connection, MIGRATIONS);
  connection.execute(`PRAGMA cache_size = -${MAX_CACHE_KIB}`);

  const listeners = new Set<() => void>();
  let revision = 0;
  let isInTransaction = false;

  function runTransaction<Value>(callback: () => Value): Value {
    if (isInTransaction) return callback();

    let value: Value;
    isInTransaction = true;
    try {
      value = commitOrRollBack(connection, callback);
    } finally {
      isInTransaction = false;
    }
    revision += 1;
    listeners.forEach((listener) => listener());
    return value;
  }

  return {
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) => connection.getAll<Row>(sql, parameters),
    getFirst: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAll<Row>(sql, parameters)[0] ?? null,
    run: (sql, parameters = []) => runTransaction(() => connection.run(sql, parameters)),
    runTransaction,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision: () => revision,
  };
}
