import { requireSchool } from '@/services/roster/schools';
import type { StorageContext } from '@/types/dependencies';
import type { RosterImportPlan } from '@/types/rosterImport';

/** Writes the plan's new classes, new students and updates in one transaction. */
export function applyRosterImport(
  { database, createId, clock }: StorageContext,
  schoolId: string,
  plan: RosterImportPlan,
): void {
  const newClassIdsByName = new Map(plan.newClassNames.map((name) => [name, createId()]));
  const studentRows = plan.rows
    .filter((row) => row.status === 'new' || row.status === 'update')
    .map((row) => [
      row.status === 'new' ? createId() : row.studentId,
      row.classId ?? newClassIdsByName.get(row.className),
      row.number,
      row.name,
    ]);

  database.runTransaction(() => {
    requireSchool(database, schoolId);
    database.run(
      `INSERT INTO classes (id, school_id, name, created_at)
       SELECT value ->> 1, ?, value ->> 0, ? FROM json_each(?)`,
      [schoolId, clock.now(), JSON.stringify([...newClassIdsByName])],
    );
    // Without a WHERE clause, SQLite parses ON as the start of a join constraint.
    database.run(
      `INSERT INTO students (id, school_id, class_id, number, name)
       SELECT value ->> 0, ?, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE TRUE
       ON CONFLICT (id) DO UPDATE SET class_id = excluded.class_id, name = excluded.name`,
      [schoolId, JSON.stringify(studentRows)],
    );
  });
}
