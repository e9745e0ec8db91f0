import { requireTest } from '@/services/tests/getTest';
import type { Database } from '@/types/database';
import type { Group } from '@/types/tests';

import { type Assignment, assignStudent } from './assignStudent';
import { correctAnswer, correctGroup } from './correctMarks';
import { deleteResult, keepResult } from './deleteResult';
import { requireResult } from './requireResult';
import { discardResolvedPictures } from './resultPictures';

export type ResultEdit = { resultId: string } & (
  | { kind: 'answer'; questionNumber: number; answer: string }
  | { kind: 'group'; group: Group }
  | ({ kind: 'student' } & Assignment)
  | { kind: 'keep'; discardedResultId: string }
  | { kind: 'delete' }
);

/** Applies one decision of the teacher, rescores, and discards the pictures that it resolves, in one transaction. */
export function editResult(database: Database, edit: ResultEdit): void {
  database.runTransaction(() => {
    const result = requireResult(database, edit.resultId);
    const test = requireTest(database, result.testId);
    switch (edit.kind) {
      case 'answer':
        correctAnswer(database, test, result, edit);
        break;
      case 'group':
        correctGroup(database, test, result, edit.group);
        break;
      case 'student':
        assignStudent(database, test, result, edit);
        break;
      case 'keep':
        keepResult(database, test, result, requireResult(database, edit.discardedResultId));
        break;
      case 'delete':
        deleteResult(database, test, result);
        break;
    }
    discardResolvedPictures(database, test.id);
  });
}
