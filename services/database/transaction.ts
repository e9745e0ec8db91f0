import type { SqlConnection } from '@/types/database';

function rollBack(connection: SqlConnection): void {
  try {
    connection.execute('ROLLBACK');
  } catch {
    // After SQLITE_FULL, SQLite may have rolled back already. The caller throws the original error.
  }
}

export function commitOrRollBack<Value>(connection: SqlConnection, callback: () => Value): Value {
  try {
    connection.execute('BEGIN IMMEDIATE');
    const value = callback();
    connection.execute('COMMIT');
    return value;
  } catch (error) {
    rollBack(connection);
    throw error;
  }
}
