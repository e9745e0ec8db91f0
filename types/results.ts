import type { Group } from './tests';

export type Outcome = 'correct' | 'wrong' | 'blank';

/** Integers, so that equal scores compare equal. */
export interface Score {
  correctCount: number;
  wrongCount: number;
  blankCount: number;
  netThousandths: number;
  /** 0 to 10000. */
  scoreHundredths: number;
}

/** What is marked on a sheet, as read and then as corrected by the teacher. */
export interface SheetMarks {
  studentId: string | null;
  /** `A` to `D`, BLANK_ANSWER or UNREADABLE_MARK. */
  markedGroup: string;
  /** The group whose key scores the sheet. null is "Group missing". */
  group: Group | null;
  /** True once the teacher has chosen the group, which ends suggestions. */
  isGroupConfirmed: boolean;
  /** One character per row of the form, as in SheetReading. */
  answers: string;
  /** Question numbers, counted from 1. May include rows after usedQuestionCount. */
  uncertainQuestions: number[];
}

/** Derived from SheetMarks and the test, and stored with the result. */
export interface Grade {
  group: Group | null;
  /** null while the group is missing. */
  score: Score | null;
  /** True while a used question is uncertain. */
  isProvisional: boolean;
  /** Another group whose key scores the sheet far higher. */
  suggestedGroup: Group | null;
  /** The number of review items: uncertain questions, an unknown student, a missing or suggested group. */
  flagCount: number;
}

/**
 * Only `active` results count. A replaced result is `disputed`, and in the review queue, when it differs from its
 * replacement or had been corrected; otherwise it is `superseded`.
 */
export type ResultStatus = 'active' | 'superseded' | 'disputed';

export interface ScanResult extends SheetMarks, Grade {
  id: string;
  testId: string;
  /** The student number as marked, with UNREADABLE_MARK for each unreadable digit. */
  rawNumber: string;
  status: ResultStatus;
  /** Milliseconds since the Unix epoch. */
  scannedAt: number;
  isEdited: boolean;
}

/** `sheet` is the supporter's whole image; the others illustrate a review item. */
export type PictureKind = 'sheet' | 'identity' | 'question';

export interface ResultPicture {
  /** The MediaStore key. */
  key: string;
  resultId: string;
  kind: PictureKind;
  /** Set when kind is `question`. */
  questionNumber: number | null;
}
