import { listFilledClasses, planClasses } from './planClasses';

import { STUDENT_NUMBER_LENGTH } from '@/constants/limits';
import type {
  ErrorRow,
  ExistingStudent,
  ParsedRoster,
  PlannedClass,
  PlannedRow,
  RosterImportOptions,
  RosterImportPlan,
  RosterRow,
  RosterRowError,
} from '@/types/rosterImport';

function createErrorRow({ line, number, name, className }: RosterRow, error: RosterRowError): ErrorRow {
  return { status: 'error', line, number, name, className, error };
}

function planValidRow(
  { line, name }: RosterRow,
  number: string,
  { name: className, classId }: PlannedClass,
  student: ExistingStudent | undefined,
  classNamesById: Map<string, string>,
): PlannedRow {
  if (!student) return { status: 'new', line, number, name, className, classId };
  if (student.name === name && student.classId === classId) {
    return { status: 'unchanged', line, number, name, className, studentId: student.id };
  }
  return {
    status: 'update',
    line,
    number,
    name,
    className,
    classId,
    studentId: student.id,
    previousName: student.name,
    previousClassName: classNamesById.get(student.classId) ?? '',
    renamesStudentWithResults: student.hasResults && student.name !== name,
  };
}

/** Computes the preview of importing `roster` into one school. It changes none of its arguments. */
export function planRosterImport(roster: ParsedRoster, options: RosterImportOptions): RosterImportPlan {
  const padsNumbers = roster.isEOkulList || options.addLeadingZeros;
  const classesByRowName = planClasses(roster, options);
  const classNamesById = new Map(options.existingClasses.map(({ id, name }) => [id, name]));
  const studentsByNumber = new Map<string, ExistingStudent>();
  options.existingStudents.forEach((student) => studentsByNumber.set(student.number, student));
  const firstLinesByNumber = new Map<string, number>();
  let hasPaddedNumbers = false;
  let canAddLeadingZeros = false;

  function planRow(row: RosterRow): PlannedRow {
    const isShort = row.number.length < STUDENT_NUMBER_LENGTH;
    const number = isShort && padsNumbers ? row.number.padStart(STUDENT_NUMBER_LENGTH, '0') : row.number;
    // A row with an error still claims its number: the later row could be another student's typing error.
    const firstLine = firstLinesByNumber.get(number);
    if (firstLine === undefined) firstLinesByNumber.set(number, row.line);

    if (row.error) return createErrorRow(row, row.error);
    const plannedClass = classesByRowName.get(row.className);
    if (!plannedClass) return createErrorRow(row, { code: 'missing_class' });
    if (isShort && !padsNumbers) {
      canAddLeadingZeros = true;
      return createErrorRow(row, { code: 'short_number', value: number });
    }
    if (firstLine !== undefined)
      return createErrorRow(row, { code: 'duplicate_number', value: number, firstLine });

    hasPaddedNumbers ||= isShort;
    plannedClass.studentCount++;
    return planValidRow(row, number, plannedClass, studentsByNumber.get(number), classNamesById);
  }

  const rows = roster.rows.map(planRow);
  const rowCounts = { new: 0, update: 0, unchanged: 0, error: 0 };
  rows.forEach(({ status }) => rowCounts[status]++);
  const classes = listFilledClasses(classesByRowName);
  const newClassNames = [
    ...new Set(classes.filter(({ classId }) => classId === null).map(({ name }) => name)),
  ];
  return { rows, rowCounts, classes, newClassNames, hasPaddedNumbers, canAddLeadingZeros };
}
