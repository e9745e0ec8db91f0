import type { SqlConnection } from '@/types/database';

import { NewerDatabaseError } from './errors';
import { commitOrRollBack } from './transaction';

/** Applies the pending migrations in one transaction, and leaves foreign keys enforced. */
export function migrateDatabase(connection: SqlConnection, migrations: readonly string[]): void {
  const [{ user_version: version }] = connection.getAll<{ user_version: number }>('PRAGMA user_version', []);
  if (version > migrations.length) {
    throw new NewerDatabaseError(`user_version is ${version}, expected at most ${migrations.length}`);
  }

  if (version < migrations.length) {
    // With foreign keys on, a migration that rebuilds a table would cascade to every child row.
    connection.execute('PRAGMA foreign_keys = OFF');
    commitOrRollBack(connection, () => {
      migrations.slice(version).forEach((migration) => connection.execute(migration));
      const violationCount = connection.getAll('PRAGMA foreign_key_check', []).length;
      if (violationCount > 0) {
        throw new Error(`migration from version ${version} left ${violationCount} foreign key violations`);
      }
      connection.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  connection.execute('PRAGMA foreign_keys = ON');
}
