export type RosterColumn = 'number' | 'name' | 'class';

export type RosterFileError =
  | { code: 'empty_file' }
  | { code: 'missing_column'; columns: RosterColumn[] }
  /** A workbook or UTF-16. */
  | { code: 'unsupported_format' }
  | { code: 'too_many_rows'; maxRowCount: number }
  | { code: 'file_too_large'; maxMegabytes: number };

export type RosterRowError =
  | { code: 'unclosed_quote' }
  | { code: 'too_many_cells' }
  | { code: 'too_few_cells' }
  | { code: 'missing_number' }
  /** Anything but 1 to 5 digits, or zero. */
  | { code: 'invalid_number'; value: string }
  /** Fewer than 5 digits, which `addLeadingZeros` fixes. */
  | { code: 'short_number'; value: string }
  | { code: 'duplicate_number'; value: string; firstLine: number }
  | { code: 'missing_name' }
  /** A number, a class, or a spreadsheet error such as #N/A. */
  | { code: 'invalid_name'; value: string }
  | { code: 'name_too_long'; maxLength: number }
  | { code: 'missing_class' }
  /** A spreadsheet turned the class into a date, a time or an error such as #N/A. */
  | { code: 'invalid_class'; value: string }
  | { code: 'class_name_too_long'; maxLength: number };

export interface RosterRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** Not padded. */
  number: string;
  name: string;
  /** Empty if the file gives the row no class. */
  className: string;
  /** An error that no option of the preview can fix. */
  error: RosterRowError | null;
}

export interface ParsedRoster {
  rows: RosterRow[];
  /** An e-Okul class list, whose numbers are always padded. */
  isEOkulList: boolean;
}

export type RosterParseResult = { roster: ParsedRoster; fileError?: never } | { fileError: RosterFileError };

export interface ExistingClass {
  id: string;
  name: string;
}

export interface ExistingStudent {
  id: string;
  number: string;
  name: string;
  classId: string;
  hasResults: boolean;
}

export interface RosterImportOptions {
  existingClasses: ExistingClass[];
  existingStudents: ExistingStudent[];
  /** Receives the rows without a class, unless the file names another class. */
  defaultClassId?: string;
  addLeadingZeros: boolean;
  /** New names by `PlannedClass.sourceName`. An invalid name is ignored. */
  classRenames: Record<string, string>;
}

interface PlannedRowValues {
  line: number;
  number: string;
  name: string;
  className: string;
}

export interface NewRow extends PlannedRowValues {
  status: 'new';
  /** Null if `className` is one of the plan's `newClassNames`. */
  classId: string | null;
}

export interface UpdateRow extends PlannedRowValues {
  status: 'update';
  /** Null if `className` is one of the plan's `newClassNames`. */
  classId: string | null;
  studentId: string;
  previousName: string;
  previousClassName: string;
  renamesStudentWithResults: boolean;
}

export interface UnchangedRow extends PlannedRowValues {
  status: 'unchanged';
  studentId: string;
}

export interface ErrorRow extends PlannedRowValues {
  status: 'error';
  error: RosterRowError;
}

export type PlannedRow = NewRow | UpdateRow | UnchangedRow | ErrorRow;

/** One class of the file that has a valid row. */
export interface PlannedClass {
  /** The name in the file, and the key of `classRenames`. */
  sourceName: string;
  /** The name after the import. */
  name: string;
  /** Null for a new class. */
  classId: string | null;
  studentCount: number;
  /** A rename sends another class of the file to the same class. */
  isMerged: boolean;
}

export interface RosterImportPlan {
  rows: PlannedRow[];
  rowCounts: Record<PlannedRow['status'], number>;
  classes: PlannedClass[];
  /** The classes to create, each once. */
  newClassNames: string[];
  hasPaddedNumbers: boolean;
  /** At least one row has the error `short_number`. */
  canAddLeadingZeros: boolean;
}
