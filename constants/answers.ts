export const OPTION_LETTERS = 'ABCDE';
export const GROUPS = ['A', 'B', 'C', 'D'] as const;

export const BLANK_ANSWER = '-';
export const MULTIPLE_ANSWER = '*';
/** A number digit or a group that the reader could not determine. */
export const UNREADABLE_MARK = '?';
/** A key entry that counts as correct for every answer. */
export const CANCELLED_KEY = 'X';
