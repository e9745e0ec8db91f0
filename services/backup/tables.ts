import { GROUPS } from '@/constants/answers';
import { isValidName } from '@/services/roster/names';
import { PENALTY_RULES } from '@/types/tests';

export type ValueRule = (value: unknown) => boolean;

/** The largest value that Date accepts. */
export const MAX_TIMESTAMP = 8.64e15;

function createPatternRule(pattern: RegExp): ValueRule {
  return (value) => typeof value === 'string' && pattern.test(value);
}

function createChoiceRule(choices: readonly unknown[]): ValueRule {
  return (value) => choices.includes(value);
}

function allowNull(rule: ValueRule): ValueRule {
  return (value) => value === null || rule(value);
}

const isText: ValueRule = (value) => typeof value === 'string';
const isNumber: ValueRule = (value) => typeof value === 'number';
const isName: ValueRule = (value) => typeof value === 'string' && isValidName(value.trim());
const isTimestamp: ValueRule = (value) => Number.isInteger(value) && Math.abs(Number(value)) <= MAX_TIMESTAMP;
const isId = createPatternRule(/^[\w-]{1,64}$/);
const isFlag = createChoiceRule([0, 1]);
const isGroup = createChoiceRule(GROUPS);

function isCalendarDate(value: unknown): boolean {
  return typeof value === 'string' && new Date(`${value}T00:00:00Z`).toJSON()?.slice(0, 10) === value;
}

export interface BackupTable {
  /** In the order of a row's values, each with the rule for a value on its own. */
  columns: Record<string, ValueRule>;
  /** The order of rows. Restoring rows in rowid order keeps the newest result the newest. */
  sortKey: string;
  /** Each key has one or two columns. */
  uniqueKeys: string[][];
  /** From a column to the earlier table whose `id` it holds. */
  references: Record<string, string>;
}

/** The tables of a backup, parents first. Grades are left out: a restore computes them from the marks. */
export const BACKUP_TABLES = {
  schools: {
    columns: { id: isId, name: isName, created_at: isTimestamp },
    sortKey: 'rowid',
    uniqueKeys: [['id']],
    references: {},
  },
  classes: {
    columns: { id: isId, school_id: isText, name: isName, created_at: isTimestamp },
    sortKey: 'rowid',
    uniqueKeys: [['id'], ['school_id', 'name']],
    references: { school_id: 'schools' },
  },
  students: {
    columns: {
      id: isId,
      school_id: isText,
      class_id: isText,
      number: createPatternRule(/^(?!00000)\d{5}$/),
      name: isName,
    },
    sortKey: 'rowid',
    uniqueKeys: [['id'], ['school_id', 'number']],
    references: { school_id: 'schools', class_id: 'classes' },
  },
  tests: {
    columns: {
      id: isId,
      school_id: isText,
      name: isName,
      date: isCalendarDate,
      question_count: isNumber,
      option_count: isNumber,
      used_question_count: isNumber,
      point_per_question: isNumber,
      penalty_rule: createChoiceRule(PENALTY_RULES),
      state: createChoiceRule(['draft', 'ready']),
      created_at: isTimestamp,
    },
    sortKey: 'rowid',
    uniqueKeys: [['id']],
    references: { school_id: 'schools' },
  },
  test_classes: {
    columns: { test_id: isText, class_id: isText },
    sortKey: 'test_id, class_id',
    uniqueKeys: [['test_id', 'class_id']],
    references: { test_id: 'tests', class_id: 'classes' },
  },
  answer_keys: {
    columns: { test_id: isText, group_letter: isGroup, answers: isText },
    sortKey: 'test_id, group_letter',
    uniqueKeys: [['test_id', 'group_letter']],
    references: { test_id: 'tests' },
  },
  stored_participants: {
    columns: { test_id: isText, student_id: isText, class_id: allowNull(isText), is_late: isFlag },
    sortKey: 'test_id, student_id',
    uniqueKeys: [['test_id', 'student_id']],
    references: { test_id: 'tests', student_id: 'students', class_id: 'classes' },
  },
  results: {
    columns: {
      id: isId,
      test_id: isText,
      student_id: allowNull(isText),
      status: createChoiceRule(['active', 'superseded', 'disputed']),
      raw_number: createPatternRule(/^[\d?]{5}$/),
      marked_group: createChoiceRule([...GROUPS, '-', '?']),
      group_letter: allowNull(isGroup),
      is_group_confirmed: isFlag,
      answers: isText,
      uncertain_questions: isText,
      scanned_at: isTimestamp,
      is_edited: isFlag,
    },
    sortKey: 'rowid',
    uniqueKeys: [['id']],
    references: { test_id: 'tests', student_id: 'students' },
  },
  result_pictures: {
    columns: {
      key: isText,
      result_id: isText,
      kind: createChoiceRule(['sheet', 'identity', 'question']),
      question_number: allowNull(Number.isSafeInteger),
    },
    sortKey: 'rowid',
    uniqueKeys: [['key']],
    references: { result_id: 'results' },
  },
} satisfies Record<string, BackupTable>;

export type TableName = keyof typeof BACKUP_TABLES;

export const TABLE_NAMES = Object.keys(BACKUP_TABLES) as TableName[];

export function getColumnNames(tableName: TableName): string[] {
  return Object.keys(BACKUP_TABLES[tableName].columns);
}
