import { getOpenQuestions } from '@/services/grading/gradeSheet';
import { selectResults } from '@/services/results/resultQueries';
import { getTest } from '@/services/tests/getTest';
import type { Database } from '@/types/database';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

/** `group` is a missing or a suggested group. `dispute` names the disputed result. */
type ReviewSubject = { kind: 'student' | 'group' | 'dispute' } | { kind: 'question'; questionNumber: number };

export type ReviewItem = ReviewSubject & { id: string; resultId: string };

function listSubjects(test: Test, result: ScanResult): ReviewSubject[] {
  if (result.status === 'disputed') return [{ kind: 'dispute' }];
  const subjects: ReviewSubject[] = [];
  if (result.studentId === null) subjects.push({ kind: 'student' });
  if (result.group === null || result.suggestedGroup !== null) subjects.push({ kind: 'group' });
  for (const questionNumber of getOpenQuestions(test, result))
    subjects.push({ kind: 'question', questionNumber });
  return subjects;
}

/** Returns the test's open items, sheet by sheet. An item's id stays the same until it is resolved. */
export function listReviewItems(database: Database, testId: string): ReviewItem[] {
  const test = getTest(database, testId);
  if (!test) return [];
  return selectResults(database, 'test_id = ? AND review_item_count > 0', [testId]).flatMap((result) =>
    listSubjects(test, result).map((subject) => ({
      ...subject,
      id: `${result.id}/${subject.kind === 'question' ? subject.questionNumber : subject.kind}`,
      resultId: result.id,
    })),
  );
}
