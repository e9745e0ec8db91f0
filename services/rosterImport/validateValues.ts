import { MAX_NAME_LENGTH, STUDENT_NUMBER_LENGTH } from '@/constants/limits';
import { foldForSearch, isValidName } from '@/services/roster/names';
import type { RosterRowError } from '@/types/rosterImport';

const VALID_NUMBER = new RegExp(`^(?!0+$)\\d{1,${STUDENT_NUMBER_LENGTH}}$`);
const NUMBER_OR_CLASS = /^\d[\d\s.,:/-]*\S{0,2}$/;
const SPREADSHEET_ERROR = /^#\S+$/;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|oca|sub|nis|haz|tem|agu|eyl|eki|kas|ara)';
// Excel reads a typed "9-1" as a date, and "9 A" as 9:00 AM.
const DATE_OR_TIME = new RegExp(
  `^(?:\\d{1,4}[./-]\\d{1,2}[./-]\\d{2,4}\\b|\\d{1,2}:\\d\\d|\\d{1,2}[ ./-]${MONTH}(?:$|[ ./-]\\d)|${MONTH}[./-]\\d\\d$)`,
);

/** Removes Excel's text marker ('00123) and zero decimals (123.0). "12.000" is ambiguous, and stays. */
export function cleanNumber(cell: string): string {
  return VALID_NUMBER.test(cell) ? cell : cell.replace(/^['‘’]?\s*(\d+)(?:[.,]00?)?$/, '$1');
}

export function validateNumber(value: string): RosterRowError | null {
  if (VALID_NUMBER.test(value)) return null;
  return value ? { code: 'invalid_number', value } : { code: 'missing_number' };
}

export function validateName(value: string): RosterRowError | null {
  if (!value) return { code: 'missing_name' };
  if (NUMBER_OR_CLASS.test(value) || SPREADSHEET_ERROR.test(value)) return { code: 'invalid_name', value };
  return isValidName(value) ? null : { code: 'name_too_long', maxLength: MAX_NAME_LENGTH };
}

/** An empty name is valid here, because the import may have a default class. */
export function validateClassName(value: string): RosterRowError | null {
  if (!value) return null;
  if (DATE_OR_TIME.test(foldForSearch(value)) || SPREADSHEET_ERROR.test(value)) {
    return { code: 'invalid_class', value };
  }
  return isValidName(value) ? null : { code: 'class_name_too_long', maxLength: MAX_NAME_LENGTH };
}
