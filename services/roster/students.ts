import { STUDENT_NUMBER_LENGTH } from '@/constants/limits';
import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';
import type { Student } from '@/types/roster';

import { requireClass } from './classes';
import { parseName } from './parseName';

export type StudentInput = Pick<Student, 'classId' | 'number' | 'name'>;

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

/** Returns the number to store for typed text ("123" gives "00123"), or throws ValidationError. */
export function parseStudentNumber(text: string): string {
  const number = text.trim().padStart(STUDENT_NUMBER_LENGTH, '0');
  if (number.length > STUDENT_NUMBER_LENGTH || !/^\d+$/.test(number) || Number(number) === 0) {
    throw new ValidationError('numberInvalid', `number is "${text}", expected 00001 to 99999`);
  }
  return number;
}

function parseStudent(database: Database, id: string, input: StudentInput): Student {
  const { schoolId } = requireClass(database, input.classId);
  const number = parseStudentNumber(input.number);
  const numberOwner = findStudentByNumber(database, schoolId, number);
  if (numberOwner && numberOwner.id !== id) {
    throw new ValidationError('numberUsed', `schoolId ${schoolId} has a student with number ${number}`);
  }
  return { id, schoolId, classId: input.classId, number, name: parseName(input.name) };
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
