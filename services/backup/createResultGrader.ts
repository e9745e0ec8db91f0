import { gradeSheet } from '@/services/grading/gradeSheet';
import type { OptionCount } from '@/types/forms';
import type { ResultStatus, SheetMarks } from '@/types/results';
import type { Group, Test } from '@/types/tests';

import type { Row } from './createRowValidator';
import { BackupError } from './errors';
import { parseJson } from './parseJson';
import { getColumnNames } from './tables';

type ResultRow = [
  id: string,
  testId: string,
  studentId: string | null,
  status: ResultStatus,
  rawNumber: string,
  markedGroup: string,
  group: Group | null,
  isGroupConfirmed: number,
  answers: string,
  uncertainQuestionsJson: string,
];

/** The columns that gradeRow appends to a row of `results`. */
export const GRADE_COLUMN_NAMES = [
  'correct_count',
  'wrong_count',
  'blank_count',
  'net_thousandths',
  'score_hundredths',
  'is_provisional',
  'suggested_group',
  'flag_count',
];

const GROUP_COLUMN_INDEX = getColumnNames('results').indexOf('group_letter');
const ANSWER_PATTERNS: Record<OptionCount, RegExp> = { 4: /^[A-D*-]+$/, 5: /^[A-E*-]+$/ };

export interface ResultGrader {
  /** Checks the row against its test, and returns it with its grade. */
  gradeRow(row: Row): Row;
  /** Call it after the last row. */
  assertActiveResults(): void;
}

function isQuestionList(value: unknown, test: Test): value is number[] {
  return (
    Array.isArray(value) &&
    value.every(
      (number, index) =>
        Number.isInteger(number) &&
        number >= 1 &&
        number <= test.questionCount &&
        value.indexOf(number) === index,
    )
  );
}

function parseMarks(row: ResultRow, test: Test): SheetMarks {
  const [id, , studentId, , , markedGroup, group, isGroupConfirmed, answers, uncertainQuestionsJson] = row;
  const uncertainQuestions = parseJson(uncertainQuestionsJson, 'results.uncertain_questions');
  if (
    answers.length !== test.questionCount ||
    !ANSWER_PATTERNS[test.optionCount].test(answers) ||
    (group !== null && !test.keys[group]) ||
    !isQuestionList(uncertainQuestions, test)
  ) {
    throw new BackupError('damaged', `the marks of result ${id} do not fit test ${test.id}`);
  }
  return {
    studentId,
    markedGroup,
    group,
    isGroupConfirmed: isGroupConfirmed === 1,
    answers,
    uncertainQuestions,
  };
}

export function createResultGrader(tests: Map<string, Test>): ResultGrader {
  const activeCounts = new Map<string, number>();
  return {
    gradeRow(row) {
      const [id, testId, studentId, status] = row as ResultRow;
      const test = tests.get(testId);
      if (test?.state !== 'ready') throw new BackupError('damaged', `result ${id} belongs to a draft test`);
      if (studentId !== null) {
        const participantKey = `${testId} ${studentId}`;
        activeCounts.set(
          participantKey,
          (activeCounts.get(participantKey) ?? 0) + Number(status === 'active'),
        );
      }

      const { score, group, isProvisional, suggestedGroup, flagCount } = gradeSheet(
        test,
        parseMarks(row as ResultRow, test),
      );
      const gradedRow = row.concat([
        score && score.correctCount,
        score && score.wrongCount,
        score && score.blankCount,
        score && score.netThousandths,
        score && score.scoreHundredths,
        Number(isProvisional),
        suggestedGroup,
        flagCount,
      ]);
      gradedRow[GROUP_COLUMN_INDEX] = group;
      return gradedRow;
    },
    assertActiveResults() {
      activeCounts.forEach((activeCount, participantKey) => {
        if (activeCount === 1) return;
        throw new BackupError('damaged', `${participantKey} has ${activeCount} active results, expected 1`);
      });
    },
  };
}
