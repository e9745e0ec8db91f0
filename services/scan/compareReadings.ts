import { BLANK_ANSWER, UNREADABLE_MARK } from '@/constants/answers';
import type { SheetReading } from '@/types/reader';

/** Fewer differences than this are taken for two reads of one sheet. */
const MIN_DIFFERING_ANSWER_COUNT = 3;

function isUncertain(reading: SheetReading, questionIndex: number): boolean {
  return reading.uncertainQuestions.includes(questionIndex + 1);
}

export function isEmptySheet({ answers }: SheetReading): boolean {
  return [...answers].every((answer) => answer === BLANK_ANSWER);
}

function listIdentityMarks({ studentNumber, group }: SheetReading): string[] {
  return [...studentNumber, group];
}

function hasReadableNumber({ studentNumber }: SheetReading): boolean {
  return !studentNumber.includes(UNREADABLE_MARK);
}

export function countUnreadableMarks(reading: SheetReading): number {
  return listIdentityMarks(reading).filter((mark) => mark === UNREADABLE_MARK).length;
}

export function hasSameIdentity(first: SheetReading, second: SheetReading): boolean {
  return (
    first.templateId === second.templateId &&
    first.studentNumber === second.studentNumber &&
    first.group === second.group
  );
}

/** Counts the questions that both reads are certain of, and answer differently. */
export function countDifferingAnswers(first: SheetReading, second: SheetReading): number {
  return [...first.answers].filter(
    (answer, index) =>
      answer !== second.answers[index] && !isUncertain(first, index) && !isUncertain(second, index),
  ).length;
}

/** False when the template, a clearly read digit or group, or at least three clear answers differ. */
export function canBeSameSheet(first: SheetReading, second: SheetReading): boolean {
  if (first.templateId !== second.templateId) return false;
  const otherMarks = listIdentityMarks(second);
  const hasDifferingMark = listIdentityMarks(first).some(
    (mark, index) => mark !== otherMarks[index] && ![mark, otherMarks[index]].includes(UNREADABLE_MARK),
  );
  return !hasDifferingMark && countDifferingAnswers(first, second) < MIN_DIFFERING_ANSWER_COUNT;
}

/** `similar` can be either: a second read of the confirmed sheet, or a classmate's sheet laid on top of it. */
export function compareSheets(
  confirmed: SheetReading,
  current: SheetReading,
): 'same' | 'similar' | 'different' {
  if (!canBeSameSheet(confirmed, current)) return 'different';
  const hasDifferingAnswer = countDifferingAnswers(confirmed, current) > 0;
  if (hasReadableNumber(confirmed) && hasReadableNumber(current))
    return hasDifferingAnswer ? 'similar' : 'same';
  // Without both numbers, only the answers tell two strong students apart.
  return hasDifferingAnswer ? 'different' : 'similar';
}

/** Prefers a certain answer, then a mark to a blank, then the later read. */
function chooseAnswer(earlier: SheetReading, later: SheetReading, index: number): string {
  if (isUncertain(earlier, index) !== isUncertain(later, index)) {
    return (isUncertain(later, index) ? earlier : later).answers[index];
  }
  return (later.answers[index] === BLANK_ANSWER ? earlier : later).answers[index];
}

/** Combines two reads of one sheet. A question is uncertain when either read says so, or when they differ. */
export function mergeReadings(earlier: SheetReading, later: SheetReading): SheetReading {
  const questionIndexes = Array.from(later.answers, (_, index) => index);
  return {
    ...later,
    answers: questionIndexes.map((index) => chooseAnswer(earlier, later, index)).join(''),
    uncertainQuestions: questionIndexes
      .filter(
        (index) =>
          earlier.answers[index] !== later.answers[index] ||
          isUncertain(earlier, index) ||
          isUncertain(later, index),
      )
      .map((index) => index + 1),
  };
}
