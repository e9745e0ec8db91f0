import { STUDENT_NUMBER_LENGTH } from '@/constants/limits';
import { type ValidationCode, ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { Student } from '@/types/roster';

import { requireClass } from './classes';
import { isValidName, normalizeName } from './names';

export type StudentInput = Pick<Student, 'classId' | 'number' | 'name'>;
export type StudentErrors = Partial<Record<'number' | 'name', ValidationCode>>;

const SELECT_STUDENTS = 'SELECT id, school_id AS schoolId, class_id AS classId, number, name FROM students';

export function getStudent(database: Database, studentId: string | null): Student | null {
  return database.getFirst(`${SELECT_STUDENTS} WHERE id = ?`, [studentId]);
}

export function findStudentByNumber(database: Database, schoolId: string, number: string): Student | null {
  return database.getFirst(`${SELECT_STUDENTS} WHERE school_id = ? AND number = ?`, [schoolId, number]);
}

export function listClassStudents(database: Database, classId: string): Student[] {
  return database.getAll(`${SELECT_STUDENTS} WHERE class_id = ? ORDER BY number`, [classId]);
}

/** Returns null unless text is a number from 1 to 99999. */
function padStudentNumber(text: string): string | null {
  const number = text.trim().padStart(STUDENT_NUMBER_LENGTH, '0');
  return number.length === STUDENT_NUMBER_LENGTH && /^\d+$/.test(number) && Number(number) > 0
    ? number
    : null;
}

/** Returns the number to store for typed text ("123" gives "00123"), or throws ValidationError. */
export function parseStudentNumber(text: string): string {
  const number = padStudentNumber(text);
  if (!number) throw new ValidationError('numberInvalid', `number is "${text}", expected 00001 to 99999`);
  return number;
}

/** studentId is the student being edited, whose own number is not in use by another. */
export function validateStudent(database: Database, input: StudentInput, studentId?: string): StudentErrors {
  const { schoolId } = requireClass(database, input.classId);
  const number = padStudentNumber(input.number);
  const numberOwner = number && findStudentByNumber(database, schoolId, number);
  const errors: StudentErrors = {};
  if (!number) errors.number = 'numberInvalid';
  if (numberOwner && numberOwner.id !== studentId) errors.number = 'numberUsed';
  if (!isValidName(normalizeName(input.name))) errors.name = 'nameInvalid';
  return errors;
}

function parseStudent(database: Database, id: string, input: StudentInput): Student {
  const [error] = Object.entries(validateStudent(database, input, id));
  if (error) throw new ValidationError(error[1], `input.${error[0]} is invalid`);
  return {
    id,
    schoolId: requireClass(database, input.classId).schoolId,
    classId: input.classId,
    number: parseStudentNumber(input.number),
    name: normalizeName(input.name),
  };
}

/** Returns the new student's id. */
export function createStudent({ database, createId }: StorageContext, input: StudentInput): string {
  const { id, schoolId, classId, number, name } = parseStudent(database, createId(), input);
  database.run('INSERT INTO students (id, school_id, class_id, number, name) VALUES (?, ?, ?, ?, ?)', [
    id,
    schoolId,
    classId,
    number,
    name,
  ]);
  return id;
}

/** A different input.classId moves the student, who keeps all results. The class must be in the same school. */
export function updateStudent(database: Database, studentId: string, input: StudentInput): void {
  const stored = getStudent(database, studentId);
  if (!stored) throw new ValidationError('recordMissing', `studentId ${studentId} does not exist`);
  const { schoolId, classId, number, name } = parseStudent(database, studentId, input);
  if (schoolId !== stored.schoolId) {
    throw new Error(`classId ${classId} is in schoolId ${schoolId}, expected ${stored.schoolId}`);
  }
  database.run('UPDATE students SET class_id = ?, number = ?, name = ? WHERE id = ?', [
    classId,
    number,
    name,
    studentId,
  ]);
}
