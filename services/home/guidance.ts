import type { Database } from '@/types/database';
import type { Test } from '@/types/tests';

type GuidedTest = Pick<Test, 'id' | 'name' | 'state' | 'questionCount' | 'optionCount'>;

export type Guidance =
  | { step: 'addSchool' }
  | { step: 'addClass'; schoolId: string }
  | { step: 'addStudents' | 'createTest'; classId: string }
  | { step: 'finishKey' | 'printAndScan'; test: GuidedTest };

export const GUIDANCE_STEP_COUNT = 5;

/** Finishing a draft's key is the second half of creating a test. */
export const GUIDANCE_STEP_NUMBERS: Record<Guidance['step'], number> = {
  addSchool: 1,
  addClass: 2,
  addStudents: 3,
  createTest: 4,
  finishKey: 4,
  printAndScan: 5,
};

function findId(database: Database, sql: string): string | undefined {
  return database.getFirst<{ id: string }>(sql)?.id;
}

/** Returns the first step that is still to do, or null once a sheet has been graded. */
export function getGuidance(database: Database): Guidance | null {
  if (findId(database, 'SELECT id FROM results LIMIT 1')) return null;

  const schoolId = findId(database, 'SELECT id FROM schools ORDER BY rowid DESC LIMIT 1');
  if (!schoolId) return { step: 'addSchool' };

  const classId = findId(database, 'SELECT id FROM classes ORDER BY rowid LIMIT 1');
  if (!classId) return { step: 'addClass', schoolId };

  const filledClassId = findId(database, 'SELECT class_id AS id FROM students ORDER BY rowid LIMIT 1');
  if (!filledClassId) return { step: 'addStudents', classId };

  const test = database.getFirst<GuidedTest>(
    `SELECT id, name, state, question_count AS questionCount, option_count AS optionCount
     FROM tests ORDER BY state = 'ready' DESC, rowid DESC LIMIT 1`,
  );
  if (!test) return { step: 'createTest', classId: filledClassId };
  return { step: test.state === 'draft' ? 'finishKey' : 'printAndScan', test };
}
