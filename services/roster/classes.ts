import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { SchoolClass } from '@/types/roster';

import { getClassNameKey } from './names';
import { parseName } from './parseName';

const SELECT_CLASSES = 'SELECT id, school_id AS schoolId, name FROM classes';

export function getClass(database: Database, classId: string): SchoolClass | null {
  return database.getFirst(`${SELECT_CLASSES} WHERE id = ?`, [classId]);
}

/** Returns the classes of all schools, unsorted: the order of names depends on the language. */
export function listClasses(database: Database): SchoolClass[] {
  return database.getAll(SELECT_CLASSES);
}

function parseClassName(database: Database, classId: string, schoolId: string, text: string): string {
  const name = parseName(text);
  const nameKey = getClassNameKey(name);
  const otherClasses = database.getAll<SchoolClass>(`${SELECT_CLASSES} WHERE school_id = ? AND id <> ?`, [
    schoolId,
    classId,
  ]);
  if (otherClasses.some((otherClass) => getClassNameKey(otherClass.name) === nameKey)) {
    throw new ValidationError('classNameUsed', `schoolId ${schoolId} has a class with name ${name}`);
  }
  return name;
}

/** Returns the new class's id. */
export function createClass(
  { database, createId, clock }: StorageContext,
  schoolId: string,
  name: string,
): string {
  const id = createId();
  database.run('INSERT INTO classes (id, school_id, name, created_at) VALUES (?, ?, ?, ?)', [
    id,
    schoolId,
    parseClassName(database, id, schoolId, name),
    clock.now(),
  ]);
  return id;
}
