import { foldForSearch } from '@/services/roster/names';
import type { Database } from '@/types/database';

import { selectTestSummaries, type TestSummary } from './testSummaries';

export const TEST_PAGE_SIZE = 15;

export interface TestListPage {
  summaries: TestSummary[];
  hasMore: boolean;
}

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

/** Returns the newest `limit` tests of classId (null for all) whose name or classes hold each word of searchText. */
export function listTests(
  database: Database,
  classId: string | null,
  searchText: string,
  limit: number,
): TestListPage {
  const searchWords = foldForSearch(searchText).match(/\S+/g);
  const testIds = searchWords
    ? searchTestIds(database, classId, searchWords)
    : database
        .getAll<{ id: string }>(`SELECT id FROM tests WHERE ${IN_CLASS} ${NEWEST_FIRST} LIMIT ?2`, [
          classId,
          limit + 1,
        ])
        .map(({ id }) => id);
  return {
    summaries: selectTestSummaries(database, `WHERE id IN (SELECT value FROM json_each(?)) ${NEWEST_FIRST}`, [
      JSON.stringify(testIds.slice(0, limit)),
    ]),
    hasMore: testIds.length > limit,
  };
}

/** Returns the classes that have a test, unsorted. */
export function listTestedClasses(database: Database): TestedClass[] {
  return database.getAll(
    `SELECT classes.id, classes.name, schools.name AS schoolName
     FROM classes JOIN schools ON schools.id = school_id
     WHERE EXISTS (SELECT 1 FROM test_classes WHERE class_id = classes.id)`,
  );
}
