import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/types/database';

/** Real SQLite, compiled to WebAssembly, for the browser, scripts and tests. */
export function createSqlJsConnection(sqlite: SqlJsDatabase): SqlConnection {
  return {
    execute: (sql) => void sqlite.exec(sql),
    run: (sql, parameters) => void sqlite.run(sql, parameters),
    getAll<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql);
      try {
        statement.bind(parameters);
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => (row[columnNames[index]] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** Returns the database file. sql.js reopens the connection to export it, which resets foreign_keys. */
export function exportSqlJsDatabase(sqlite: SqlJsDatabase): Uint8Array {
  const bytes = sqlite.export();
  sqlite.exec('PRAGMA foreign_keys = ON');
  return bytes;
}
