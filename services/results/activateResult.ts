import { addLateParticipant, removeLateParticipant } from '@/services/tests/participants';
import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { listStudentResults } from './resultQueries';

function haveSameMarks(test: Test, first: ScanResult, second: ScanResult): boolean {
  const usedAnswers = first.answers.slice(0, test.usedQuestionCount);
  return first.group === second.group && second.answers.startsWith(usedAnswers);
}

/**
 * Makes one of the student's results the active one: activeResultId, or else the newest. Each of the others
 * becomes superseded or disputed. Call it whenever the student gains or loses a result.
 */
export function activateResult(
  database: Database,
  test: Test,
  studentId: string,
  activeResultId?: string,
): void {
  const results = listStudentResults(database, test.id, studentId);
  const activeResult = results.find(({ id }) => id === activeResultId) ?? results[results.length - 1];
  if (!activeResult) {
    removeLateParticipant(database, test.id, studentId);
    return;
  }

  const sql = 'UPDATE results SET status = ? WHERE id = ?';
  for (const result of results.filter(({ id }) => id !== activeResult.id)) {
    const isDuplicate = !result.isEdited && haveSameMarks(test, result, activeResult);
    database.run(sql, [isDuplicate ? 'superseded' : 'disputed', result.id]);
  }
  database.run(sql, ['active', activeResult.id]);
  addLateParticipant(database, test.id, studentId);
}
