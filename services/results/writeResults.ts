import type { Database } from '@/types/database';
import type { ScanResult, SheetMarks } from '@/types/results';
import type { Test } from '@/types/tests';

import { regradeResults } from './regradeResults';
import { selectResults } from './resultQueries';

export type UngradedResult = SheetMarks &
  Pick<ScanResult, 'id' | 'status' | 'rawNumber' | 'scannedAt' | 'isEdited'>;

/** Inserts or updates results, and grades them. Call it inside a transaction. */
export function writeResults(database: Database, test: Test, results: UngradedResult[]): void {
  for (const result of results) {
    database.run(
      `INSERT INTO results (id, test_id, raw_number, marked_group, scanned_at, student_id, status, group_letter,
         is_group_confirmed, answers, uncertain_questions, is_edited)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12)
       ON CONFLICT (id) DO UPDATE SET student_id = ?6, status = ?7, group_letter = ?8, is_group_confirmed = ?9,
         answers = ?10, uncertain_questions = ?11, is_edited = ?12`,
      [
        result.id,
        test.id,
        result.rawNumber,
        result.markedGroup,
        result.scannedAt,
        result.studentId,
        result.status,
        result.group,
        Number(result.isGroupConfirmed),
        result.answers,
        JSON.stringify(result.uncertainQuestions),
        Number(result.isEdited),
      ],
    );
  }
  const resultIds = JSON.stringify(results.map(({ id }) => id));
  regradeResults(
    database,
    test,
    selectResults(database, 'id IN (SELECT value FROM json_each(?))', [resultIds]),
  );
}
