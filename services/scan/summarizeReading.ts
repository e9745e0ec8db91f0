import { gradeSheet } from '@/services/grading/gradeSheet';
import { getOutcome } from '@/services/grading/scoreAnswers';
import { getActiveResult } from '@/services/results/resultQueries';
import { getStudent } from '@/services/roster/students';
import { findStudentIdByNumber } from '@/services/tests/participants';
import type { Database } from '@/types/database';
import type { SheetReading } from '@/types/reader';
import type { SheetSummary, SummaryAnswer } from '@/types/scan';
import type { Test } from '@/types/tests';

/** Grades reading as saveReading would, without writing. */
export function summarizeReading(database: Database, test: Test, reading: SheetReading): SheetSummary {
  const studentId = findStudentIdByNumber(database, test.id, reading.studentNumber);
  const grade = gradeSheet(test, {
    ...reading,
    studentId,
    markedGroup: reading.group,
    group: null,
    isGroupConfirmed: false,
  });
  const key = grade.group && test.keys[grade.group];
  const summarizeAnswer = (answer: string, index: number): SummaryAnswer => {
    if (reading.uncertainQuestions.includes(index + 1)) return { answer, outcome: 'uncertain' };
    return { answer, outcome: key ? getOutcome(answer, key[index]) : 'unscored' };
  };
  return {
    student: studentId ? getStudent(database, studentId) : null,
    rawNumber: reading.studentNumber,
    grade,
    answers: Array.from(reading.answers.slice(0, test.usedQuestionCount), summarizeAnswer),
    earlierResult: studentId ? getActiveResult(database, test.id, studentId) : null,
  };
}
