import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { listParticipants } from '@/services/tests/participants';

import { createClass, getClass, listClassSummaries, renameClass } from '../classes';
import { createSchool, getSchool, renameSchool } from '../schools';
import { createStudent, getStudent, updateStudent, validateStudent } from '../students';

let storage, database, schoolId, classId, testId, student;

beforeEach(async () => {
  storage = await createNodeStorage();
  database = storage.database;
  const sample = loadSampleClass(storage);
  ({ schoolId, classId, testId } = sample);
  student = getStudent(database, sample.studentIds[0]);
});

describe('schools', () => {
  test('renameSchool stores the normalized name', () => {
    renameSchool(database, schoolId, '  Yeni   Okul ');

    expect(getSchool(database, schoolId).name).toBe('Yeni Okul');
  });

  test.each(['', '   ', 'a'.repeat(81)])('createSchool refuses the name "%s"', (name) => {
    expect(() => createSchool(storage, name)).toThrow('nameInvalid');
  });
});

describe('classes', () => {
  test('createClass refuses another spelling of an existing name', () => {
    expect(() => createClass(storage, schoolId, '9b')).toThrow('classNameUsed');
  });

  test('createClass accepts a name that another school uses', () => {
    const otherClassId = createClass(storage, createSchool(storage, 'Other'), '9-B');

    expect(getClass(database, otherClassId).name).toBe('9-B');
  });

  test('createClass refuses a deleted school', () => {
    expect(() => createClass(storage, 'missing', '9-C')).toThrow('recordMissing');
  });

  test('renameClass accepts another spelling of its own name', () => {
    renameClass(database, classId, '9/B');

    expect(getClass(database, classId).name).toBe('9/B');
  });

  test('listClassSummaries counts students and tests', () => {
    expect(listClassSummaries(database)).toMatchObject([{ name: '9-B', studentCount: 24, testCount: 1 }]);
  });
});

describe('students', () => {
  test('createStudent pads the number', () => {
    const studentId = createStudent(storage, { classId, number: '7', name: 'Ada Kurgu' });

    expect(getStudent(database, studentId).number).toBe('00007');
  });

  test.each(['', '0', '00000', '123456', '12a', '-1', '1.5'])('the number "%s" is invalid', (number) => {
    expect(validateStudent(database, { classId, number, name: 'Ada' })).toEqual({ number: 'numberInvalid' });
  });

  test('createStudent refuses a number that another class of the school uses', () => {
    const input = { classId: createClass(storage, schoolId, '9-C'), number: '123', name: 'Ada' };

    expect(() => createStudent(storage, input)).toThrow('numberUsed');
  });

  test('a number that another school uses is valid', () => {
    const otherClassId = createClass(storage, createSchool(storage, 'Other'), '9-B');

    expect(validateStudent(database, { classId: otherClassId, number: '00123', name: 'Ada' })).toEqual({});
  });

  test('validateStudent reports both fields at once', () => {
    expect(validateStudent(database, { classId, number: '123', name: ' ' })).toEqual({
      number: 'numberUsed',
      name: 'nameInvalid',
    });
  });

  test('updateStudent accepts the student’s own number', () => {
    updateStudent(database, student.id, { ...student, name: 'Işıl Kurgu' });

    expect(getStudent(database, student.id)).toEqual({ ...student, name: 'Işıl Kurgu' });
  });

  test('updateStudent refuses a class of another school', () => {
    const otherClassId = createClass(storage, createSchool(storage, 'Other'), '9-B');

    expect(() => updateStudent(database, student.id, { ...student, classId: otherClassId })).toThrow(
      `expected ${schoolId}`,
    );
  });
});

describe('participants', () => {
  function moveStudent() {
    updateStudent(database, student.id, { ...student, classId: createClass(storage, schoolId, '10-B') });
  }

  test('a moved student leaves a test without results', () => {
    moveStudent();

    expect(listParticipants(database, testId)).toHaveLength(23);
  });

  test.each([
    ['moving a student', moveStudent],
    ['adding a student', () => createStudent(storage, { classId, number: '900', name: 'Ada Kurgu' })],
  ])('%s does not change a test with results', (_, changeRoster) => {
    addSampleResults(storage, testId);
    const expectedParticipants = listParticipants(database, testId);

    changeRoster();

    expect(listParticipants(database, testId)).toEqual(expectedParticipants);
  });
});
