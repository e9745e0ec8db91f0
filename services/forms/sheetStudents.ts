import { listClasses, getClass } from '@/services/roster/classes';
import { listClassStudents } from '@/services/roster/students';
import { listParticipants } from '@/services/tests/participants';
import type { Database } from '@/types/database';
import type { SheetStudent } from '@/types/forms';

/** In the order of numbers. className is empty for a participant whose class was deleted. */
export function listTestSheetStudents(database: Database, testId: string): SheetStudent[] {
  const classNamesById = new Map<string | null, string>(
    listClasses(database).map(({ id, name }) => [id, name]),
  );
  return listParticipants(database, testId).map(({ number, name, classId }) => ({
    number,
    name,
    className: classNamesById.get(classId) ?? '',
  }));
}

/** In the order of numbers. */
export function listClassSheetStudents(database: Database, classId: string): SheetStudent[] {
  const className = getClass(database, classId)?.name ?? '';
  return listClassStudents(database, classId).map(({ number, name }) => ({ number, name, className }));
}

/** Keeps each class's sheets together, and their order within the class. */
export function sortByClass(
  students: SheetStudent[],
  compareNames: (first: string, second: string) => number,
): SheetStudent[] {
  const classNames = [...new Set(students.map(({ className }) => className))].sort(compareNames);
  return classNames.flatMap((name) => students.filter(({ className }) => className === name));
}
