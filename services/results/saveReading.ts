import { getTemplateId } from '@/services/forms/templates';
import { requireTest } from '@/services/tests/getTest';
import { findStudentIdByNumber, hasResults, storeParticipants } from '@/services/tests/participants';
import { ValidationError } from '@/services/validation';
import type { StorageContext } from '@/types/dependencies';
import type { SheetReading } from '@/types/reader';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { activateResult } from './activateResult';
import { regradeResults } from './regradeResults';
import { selectResults } from './resultQueries';

function assertScorable(test: Test, reading: SheetReading): void {
  if (test.state !== 'ready') {
    throw new ValidationError('keyIncomplete', `test.state is ${test.state}, expected ready`);
  }
  const expectedTemplateId = getTemplateId(test.questionCount, test.optionCount);
  if (reading.templateId !== expectedTemplateId) {
    throw new ValidationError(
      'formTypeDiffers',
      `templateId is ${reading.templateId}, expected ${expectedTemplateId}`,
    );
  }
}

/** Stores and grades reading in one transaction. It replaces the student's earlier result, which is kept. */
export function saveReading(
  { database, createId, clock }: StorageContext,
  testId: string,
  reading: SheetReading,
): ScanResult {
  return database.runTransaction(() => {
    const test = requireTest(database, testId);
    assertScorable(test, reading);
    if (!hasResults(database, testId)) storeParticipants(database, testId, test.classIds);

    const resultId = createId();
    const studentId = findStudentIdByNumber(database, testId, reading.studentNumber);
    database.run(
      `INSERT INTO results (id, test_id, student_id, status, raw_number, marked_group, is_group_confirmed,
         answers, uncertain_questions, scanned_at, is_edited)
       VALUES (?, ?, ?, ?, ?, ?, 0, ?, ?, ?, 0)`,
      [
        resultId,
        testId,
        studentId,
        // A student has one active result, so activateResult must first demote the earlier one.
        studentId ? 'superseded' : 'active',
        reading.studentNumber,
        reading.group,
        reading.answers,
        JSON.stringify(reading.uncertainQuestions),
        clock.now(),
      ],
    );
    regradeResults(database, test, selectResults(database, 'id = ?', [resultId]));
    if (studentId) activateResult(database, test, studentId, resultId);
    return selectResults(database, 'id = ?', [resultId])[0];
  });
}
