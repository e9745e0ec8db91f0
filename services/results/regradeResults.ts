import { gradeSheet } from '@/services/grading/gradeSheet';
import type { Database } from '@/types/database';
import type { Grade, ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { listTestResults } from './resultQueries';

function createGradeRow(resultId: string, { score, ...grade }: Grade): unknown[] {
  return [
    resultId,
    grade.group,
    score?.correctCount,
    score?.wrongCount,
    score?.blankCount,
    score?.netThousandths,
    score?.scoreHundredths,
    grade.isProvisional,
    grade.suggestedGroup,
    grade.flagCount,
  ];
}

/**
 * Grades results, by default all of the test's, and stores the grades with one statement. It is the only writer
 * of the Grade columns. changedScoreCount counts active results.
 */
export function regradeResults(
  database: Database,
  test: Test,
  results: ScanResult[] = listTestResults(database, test.id),
): { changedScoreCount: number } {
  let changedScoreCount = 0;
  const gradeRows = results.map((result) => {
    const grade = gradeSheet(test, result);
    const hasScoreChanged = grade.score?.scoreHundredths !== result.score?.scoreHundredths;
    if (hasScoreChanged && result.status === 'active') changedScoreCount += 1;
    return createGradeRow(result.id, grade);
  });
  database.run(
    `UPDATE results SET group_letter = value ->> 1, correct_count = value ->> 2, wrong_count = value ->> 3,
       blank_count = value ->> 4, net_thousandths = value ->> 5, score_hundredths = value ->> 6,
       is_provisional = value ->> 7, suggested_group = value ->> 8, flag_count = value ->> 9
     FROM json_each(?) WHERE results.id = value ->> 0`,
    [JSON.stringify(gradeRows)],
  );
  return { changedScoreCount };
}
