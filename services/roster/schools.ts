import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { School } from '@/types/roster';

import { parseName } from './parseName';

export function getSchool(database: Database, schoolId: string | null): School | null {
  return database.getFirst('SELECT id, name FROM schools WHERE id = ?', [schoolId]);
}

/** For writes: throws ValidationError when the school was deleted. */
export function requireSchool(database: Database, schoolId: string): School {
  const school = getSchool(database, schoolId);
  if (!school) throw new ValidationError('recordMissing', `schoolId ${schoolId} does not exist`);
  return school;
}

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

export function renameSchool(database: Database, schoolId: string, name: string): void {
  requireSchool(database, schoolId);
  database.run('UPDATE schools SET name = ? WHERE id = ?', [parseName(name), schoolId]);
}
