import type { Database, SqlValue } from '@/types/database';
import type { ResultStatus, ScanResult } from '@/types/results';
import type { Group } from '@/types/tests';

interface ResultRow {
  id: string;
  test_id: string;
  student_id: string | null;
  status: ResultStatus;
  raw_number: string;
  marked_group: string;
  group_letter: Group | null;
  is_group_confirmed: number;
  answers: string;
  uncertain_questions: string;
  scanned_at: number;
  is_edited: number;
  correct_count: number;
  wrong_count: number;
  blank_count: number;
  net_thousandths: number;
  score_hundredths: number;
  is_provisional: number;
  suggested_group: Group | null;
  flag_count: number;
}

function parseResultRow(row: ResultRow): ScanResult {
  return {
    id: row.id,
    testId: row.test_id,
    studentId: row.student_id,
    status: row.status,
    rawNumber: row.raw_number,
    markedGroup: row.marked_group,
    group: row.group_letter,
    isGroupConfirmed: row.is_group_confirmed === 1,
    answers: row.answers,
    uncertainQuestions: JSON.parse(row.uncertain_questions),
    scannedAt: row.scanned_at,
    isEdited: row.is_edited === 1,
    score: row.group_letter && {
      correctCount: row.correct_count,
      wrongCount: row.wrong_count,
      blankCount: row.blank_count,
      netThousandths: row.net_thousandths,
      scoreHundredths: row.score_hundredths,
    },
    isProvisional: row.is_provisional === 1,
    suggestedGroup: row.suggested_group,
    flagCount: row.flag_count,
  };
}

/** Returns results oldest first. condition is a constant of the calling service. */
export function selectResults(database: Database, condition: string, parameters: SqlValue[]): ScanResult[] {
  return database
    .getAll<ResultRow>(`SELECT * FROM results WHERE ${condition} ORDER BY rowid`, parameters)
    .map(parseResultRow);
}

export function getResult(database: Database, resultId: string): ScanResult | null {
  return selectResults(database, 'id = ?', [resultId])[0] ?? null;
}

/** Returns results of every status. */
export function listTestResults(database: Database, testId: string): ScanResult[] {
  return selectResults(database, 'test_id = ?', [testId]);
}

/** Returns results of every status. */
export function listStudentResults(database: Database, testId: string, studentId: string): ScanResult[] {
  return selectResults(database, 'test_id = ? AND student_id = ?', [testId, studentId]);
}

export function getActiveResult(database: Database, testId: string, studentId: string): ScanResult | null {
  return listStudentResults(database, testId, studentId).find(({ status }) => status === 'active') ?? null;
}
