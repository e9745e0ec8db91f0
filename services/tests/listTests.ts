import { foldForSearch } from '@/services/roster/names';
import type { Database } from '@/types/database';

export interface TestedClass {
  id: string;
  name: string;
  schoolName: string;
}

const NEWEST_FIRST = 'ORDER BY date DESC, created_at DESC, tests.rowid DESC';
const IN_CLASS =
  '(?1 IS NULL OR EXISTS (SELECT 1 FROM test_classes WHERE test_id = tests.id AND class_id = ?1))';

// The filter runs in TypeScript, because SQLite folds the case of ASCII letters only.
function searchTestIds(database: Database, classId: string | null, searchWords: string[]): string[] {
  return database
    .getAll<{ id: string; text: string }>(
      `SELECT id, name || ' ' || (SELECT coalesce(group_concat(classes.name, ' '), '')
         FROM test_classes JOIN classes ON classes.id = class_id WHERE test_id = tests.id) AS text
       FROM tests WHERE ${IN_CLASS} ${NEWEST_FIRST}`,
      [classId],
    )
    .filter(({ text }) => {
      const foldedText = foldForSearch(text);
      return searchWords.every((word) => foldedText.includes(word));
    })
    .map(({ id }) => id);
}

/**
 * Returns the tests of classId (null for all) whose name or classes hold each word of searchText, newest first.
 * It returns only ids, so that a virtualised list loads the summaries of just the visible ones.
 */
export function listTestIds(database: Database, classId: string | null, searchText: string): string[] {
  const searchWords = foldForSearch(searchText).match(/\S+/g);
  if (searchWords) return searchTestIds(database, classId, searchWords);
  return database
    .getAll<{ id: string }>(`SELECT id FROM tests WHERE ${IN_CLASS} ${NEWEST_FIRST}`, [classId])
    .map(({ id }) => id);
}

export function listRecentTestIds(database: Database, limit: number): string[] {
  return database
    .getAll<{ id: string }>(`SELECT id FROM tests ${NEWEST_FIRST} LIMIT ?`, [limit])
    .map(({ id }) => id);
}

/** Returns the classes that have a test, unsorted. */
export function listTestedClasses(database: Database): TestedClass[] {
  return database.getAll(
    `SELECT classes.id, classes.name, schools.name AS schoolName
     FROM classes JOIN schools ON schools.id = school_id
     WHERE EXISTS (SELECT 1 FROM test_classes WHERE class_id = classes.id)`,
  );
}
