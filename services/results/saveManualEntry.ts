import { getTemplateId } from '@/services/forms/templates';
import { requireTest } from '@/services/tests/getTest';
import type { StorageContext } from '@/types/dependencies';
import type { Group } from '@/types/tests';

import { requireCandidateNumber } from './candidates';
import { saveReading } from './saveReading';

export interface ManualEntry {
  studentId: string;
  group: Group;
  /** One character per row of the form, as in SheetReading. */
  answers: string;
}

/** Stores a sheet that the teacher typed in, as an edited result. Returns its id. */
export function saveManualEntry(context: StorageContext, testId: string, entry: ManualEntry): string {
  const { database } = context;
  return database.runTransaction(() => {
    const { questionCount, optionCount } = requireTest(database, testId);
    const { id } = saveReading(context, testId, {
      templateId: getTemplateId(questionCount, optionCount),
      studentNumber: requireCandidateNumber(database, testId, entry.studentId),
      group: entry.group,
      answers: entry.answers,
      uncertainQuestions: [],
    });
    database.run('UPDATE results SET is_edited = 1 WHERE id = ?', [id]);
    return id;
  });
}
