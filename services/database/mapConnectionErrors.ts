import type { SqlConnection } from '@/types/database';

/** Returns a connection that throws mapError(error) for each error of connection. */
export function mapConnectionErrors(
  connection: SqlConnection,
  mapError: (error: unknown) => unknown,
): SqlConnection {
  function runMapped<Value>(operation: () => Value): Value {
    try {
      return operation();
    } catch (error) {
      throw mapError(error);
    }
  }
  return {
    execute: (sql) => runMapped(() => connection.execute(sql)),
    run: (sql, parameters) => runMapped(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => runMapped(() => connection.getAll(sql, parameters)),
  };
}
