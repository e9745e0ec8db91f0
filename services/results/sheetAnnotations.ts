import { GROUPS, OPTION_LETTERS } from '@/constants/answers';
import { getTemplate, getTemplateId } from '@/services/forms/templates';
import type { Point } from '@/types/forms';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { listQuestionRows, type QuestionRow } from './questionRows';

/** `read` is a mark without an outcome, and `expected` a key's option that the student did not mark. */
export type AnnotationKind = 'read' | 'correct' | 'wrong' | 'uncertain' | 'expected';

/** The centre of a bubble, in form millimetres. */
export interface SheetAnnotation extends Point {
  kind: AnnotationKind;
}

function annotateBubble(bubble: Point | undefined, kind: AnnotationKind): SheetAnnotation[] {
  return bubble ? [{ ...bubble, kind }] : [];
}

function getAnswerKind({ isUncertain, outcome }: QuestionRow): AnnotationKind {
  if (isUncertain) return 'uncertain';
  return outcome === 'correct' || outcome === 'wrong' ? outcome : 'read';
}

function annotateQuestion(bubbles: Point[], row: QuestionRow): SheetAnnotation[] {
  const getBubble = (letter: string): Point | undefined => bubbles[OPTION_LETTERS.indexOf(letter)];
  const expectedLetters = row.outcome === 'correct' ? [] : Array.from(row.keyEntry ?? '');
  return [
    ...annotateBubble(getBubble(row.answer), getAnswerKind(row)),
    ...expectedLetters.flatMap((letter) => annotateBubble(getBubble(letter), 'expected')),
  ];
}

/** Returns what to draw on the sheet image: the number and the group as read, and each answer as it is scored. */
export function listSheetAnnotations(test: Test, result: ScanResult): SheetAnnotation[] {
  const template = getTemplate(getTemplateId(test.questionCount, test.optionCount));
  const groupIndex = GROUPS.findIndex((group) => group === result.markedGroup);
  return [
    ...template.studentNumberColumns.flatMap((column, columnIndex) =>
      annotateBubble(column[Number(result.rawNumber[columnIndex])], 'read'),
    ),
    ...annotateBubble(template.groupBubbles[groupIndex], 'read'),
    ...listQuestionRows(test, result).flatMap((row, index) =>
      annotateQuestion(template.questionRows[index], row),
    ),
  ];
}
