import { getTemplateId } from '@/services/forms/templates';
import { requireTest } from '@/services/tests/getTest';
import { findStudentIdByNumber, hasResults, storeParticipants } from '@/services/tests/participants';
import { ValidationError } from '@/services/validation';
import type { StorageContext } from '@/types/dependencies';
import type { SheetReading } from '@/types/reader';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { activateResult } from './activateResult';
import { requireResult } from './requireResult';
import { writeResults } from './writeResults';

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
  if (reading.answers.length !== test.questionCount) {
    throw new RangeError(
      `answers.length is ${reading.answers.length}, expected questionCount ${test.questionCount}`,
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
    writeResults(database, test, [
      {
        id: resultId,
        studentId,
        // A student has one active result, so activateResult must first demote the earlier one.
        status: studentId ? 'superseded' : 'active',
        rawNumber: reading.studentNumber,
        markedGroup: reading.group,
        group: null,
        isGroupConfirmed: false,
        answers: reading.answers,
        uncertainQuestions: reading.uncertainQuestions,
        scannedAt: clock.now(),
        isEdited: false,
      },
    ]);
    if (studentId) activateResult(database, test, studentId, resultId);
    return requireResult(database, resultId);
  });
}
