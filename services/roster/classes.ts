import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { SchoolClass } from '@/types/roster';

import { getClassNameKey } from './names';
import { parseName } from './parseName';
import { requireSchool } from './schools';

export interface ClassSummary extends SchoolClass {
  studentCount: number;
  testCount: number;
}

const SELECT_CLASSES = 'SELECT id, school_id AS schoolId, name FROM classes';

export function getClass(database: Database, classId: string | null): SchoolClass | null {
  return database.getFirst(`${SELECT_CLASSES} WHERE id = ?`, [classId]);
}

/** For writes: throws ValidationError when the class was deleted. */
export function requireClass(database: Database, classId: string): SchoolClass {
  const schoolClass = getClass(database, classId);
  if (!schoolClass) throw new ValidationError('recordMissing', `classId ${classId} does not exist`);
  return schoolClass;
}

/** Returns the classes of all schools, unsorted: the order of names depends on the language. */
export function listClasses(database: Database): SchoolClass[] {
  return database.getAll(SELECT_CLASSES);
}

/** Unsorted, like listClasses. */
export function listSchoolClasses(database: Database, schoolId: string): SchoolClass[] {
  return database.getAll(`${SELECT_CLASSES} WHERE school_id = ?`, [schoolId]);
}

/** Unsorted, like listClasses. */
export function listClassSummaries(database: Database): ClassSummary[] {
  return database.getAll(
    `SELECT id, school_id AS schoolId, name,
       (SELECT count(*) FROM students WHERE class_id = classes.id) AS studentCount,
       (SELECT count(*) FROM test_classes WHERE class_id = classes.id) AS testCount
     FROM classes`,
  );
}

function parseClassName(database: Database, classId: string, schoolId: string, text: string): string {
  const name = parseName(text);
  const nameKey = getClassNameKey(name);
  const otherClasses = listSchoolClasses(database, schoolId).filter(({ id }) => id !== classId);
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
  requireSchool(database, schoolId);
  const id = createId();
  database.run('INSERT INTO classes (id, school_id, name, created_at) VALUES (?, ?, ?, ?)', [
    id,
    schoolId,
    parseClassName(database, id, schoolId, name),
    clock.now(),
  ]);
  return id;
}

export function renameClass(database: Database, classId: string, name: string): void {
  const { schoolId } = requireClass(database, classId);
  database.run('UPDATE classes SET name = ? WHERE id = ?', [
    parseClassName(database, classId, schoolId, name),
    classId,
  ]);
}
