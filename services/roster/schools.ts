import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { School } from '@/types/roster';

import { parseName } from './parseName';

export function listSchools(database: Database): School[] {
  return database.getAll('SELECT id, name FROM schools ORDER BY created_at, rowid');
}

/** Returns the new school's id. */
export function createSchool({ database, createId, clock }: StorageContext, name: string): string {
  const id = createId();
  database.run('INSERT INTO schools (id, name, created_at) VALUES (?, ?, ?)', [
    id,
    parseName(name),
    clock.now(),
  ]);
  return id;
}
