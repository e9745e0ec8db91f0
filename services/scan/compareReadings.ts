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

export function countUnreadableMarks({ studentNumber, group }: SheetReading): number {
  return [...studentNumber, group].filter((mark) => mark === UNREADABLE_MARK).length;
}

export function hasSameIdentity(first: SheetReading, second: SheetReading): boolean {
  return (
    first.templateId === second.templateId &&
    first.studentNumber === second.studentNumber &&
    first.group === second.group
  );
}

/** False when the template, a clearly read digit or at least three clear answers differ. */
export function isSameSheet(first: SheetReading, second: SheetReading): boolean {
  if (first.templateId !== second.templateId) return false;
  const hasDifferingDigit = [...first.studentNumber].some((digit, index) => {
    const otherDigit = second.studentNumber[index];
    return digit !== otherDigit && digit !== UNREADABLE_MARK && otherDigit !== UNREADABLE_MARK;
  });
  const differingAnswers = [...first.answers].filter(
    (answer, index) =>
      answer !== second.answers[index] && !isUncertain(first, index) && !isUncertain(second, index),
  );
  return !hasDifferingDigit && differingAnswers.length < MIN_DIFFERING_ANSWER_COUNT;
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
