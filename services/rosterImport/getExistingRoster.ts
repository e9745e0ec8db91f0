import { listSchoolClasses } from '@/services/roster/classes';
import type { Database } from '@/types/database';
import type { ExistingStudent, RosterImportOptions } from '@/types/rosterImport';

export type ExistingRoster = Pick<RosterImportOptions, 'existingClasses' | 'existingStudents'>;

/** Returns what planRosterImport compares a file with. */
export function getExistingRoster(database: Database, schoolId: string): ExistingRoster {
  const rows = database.getAll<Omit<ExistingStudent, 'hasResults'> & { hasResults: number }>(
    `SELECT id, number, name, class_id AS classId,
       EXISTS (SELECT 1 FROM results WHERE student_id = students.id) AS hasResults
     FROM students WHERE school_id = ?`,
    [schoolId],
  );
  return {
    existingClasses: listSchoolClasses(database, schoolId),
    existingStudents: rows.map((row) => ({ ...row, hasResults: row.hasResults === 1 })),
  };
}
