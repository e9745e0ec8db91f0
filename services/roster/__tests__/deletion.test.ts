import { loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { saveReading } from '@/services/results/saveReading';
import { getTest } from '@/services/tests/getTest';
import { getTestSummary } from '@/services/tests/testSummaries';
import { createTest } from '@/services/tests/saveTest';

import { createClass } from '../classes';
import {
  deleteClass,
  deleteSchool,
  deleteStudent,
  getClassDeletionImpact,
  getSchoolDeletionImpact,
  getStudentDeletionImpact,
} from '../deletion';
import { createStudent, getStudent, updateStudent } from '../students';

let storage, database, schoolId, classId, otherClassId, exclusiveTestId, sharedTestId, studentId;

// 9-B has 24 students and a test of its own with 2 results. With 9-C it shares a test, with 1 result in each class.
beforeEach(async () => {
  storage = await createNodeStorage();
  database = storage.database;
  const sample = loadSampleClass(storage);
  ({ schoolId, classId, testId: exclusiveTestId } = sample);
  studentId = sample.studentIds[0];
  otherClassId = createClass(storage, schoolId, '9-C');
  createStudent(storage, { classId: otherClassId, number: '00900', name: 'Ada Kurgu' });
  const classIds = [classId, otherClassId];
  sharedTestId = createTest(storage, {
    ...getTest(database, exclusiveTestId),
    name: 'Joint final',
    classIds,
  });
  saveResult(exclusiveTestId, '00123');
  saveResult(exclusiveTestId, '00124');
  saveResult(sharedTestId, '00123');
  saveResult(sharedTestId, '00900');
});

function saveResult(testId, studentNumber) {
  saveReading(storage, testId, { ...SAMPLE_READING, studentNumber });
}

function countRecords() {
  return database.getFirst(
    `SELECT (SELECT count(*) FROM classes) AS classes, (SELECT count(*) FROM students) AS students,
       (SELECT count(*) FROM tests) AS tests, (SELECT count(*) FROM results) AS results`,
  );
}

describe('a school', () => {
  test('the impact counts its classes, students, tests and results', () => {
    loadSampleClass(storage);

    expect(getSchoolDeletionImpact(database, schoolId)).toEqual({
      classCount: 2,
      studentCount: 25,
      testCount: 2,
      resultCount: 4,
      affectedTests: [],
    });
  });

  test('deleteSchool leaves only the records of other schools', () => {
    loadSampleClass(storage);

    deleteSchool(database, schoolId);

    expect(countRecords()).toEqual({ classes: 1, students: 24, tests: 1, results: 0 });
  });

  test('the impact counts a sheet that was scanned twice as one result', () => {
    saveResult(exclusiveTestId, '00123');

    expect(getSchoolDeletionImpact(database, schoolId).resultCount).toBe(4);
  });
});

describe('a class', () => {
  test('the impact counts its own test, and names the shared one', () => {
    expect(getClassDeletionImpact(database, classId)).toMatchObject({
      studentCount: 24,
      testCount: 1,
      resultCount: 3,
      affectedTests: [{ name: 'Joint final', resultCount: 1 }],
    });
  });

  test('the impact names the test that a moved student took in an earlier class', () => {
    const nextClassId = createClass(storage, schoolId, '10-B');
    const student = getStudent(database, studentId);
    updateStudent(database, studentId, { ...student, classId: nextClassId });

    expect(getClassDeletionImpact(database, nextClassId).affectedTests).toContainEqual({
      id: exclusiveTestId,
      name: 'Biology midterm',
      classNames: ['9-B'],
      resultCount: 1,
    });
  });

  test('deleteClass deletes what the impact counts', () => {
    deleteClass(database, classId);

    expect(countRecords()).toEqual({ classes: 1, students: 1, tests: 1, results: 1 });
  });

  test('deleteClass keeps a shared test for the other class', () => {
    deleteClass(database, classId);

    expect(getTestSummary(database, sharedTestId)).toMatchObject({
      classNames: ['9-C'],
      scannedCount: 1,
      enrolledCount: 1,
    });
  });

  test('deleteClass deletes nothing when its last statement fails', () => {
    const expectedCounts = countRecords();
    storage.connection.execute(
      "CREATE TRIGGER fail BEFORE DELETE ON classes BEGIN SELECT RAISE(ABORT, 'injected'); END",
    );

    expect(() => deleteClass(database, classId)).toThrow('injected');
    expect(countRecords()).toEqual(expectedCounts);
  });
});

describe('a student', () => {
  test('the impact names each test that loses a result', () => {
    const { affectedTests } = getStudentDeletionImpact(database, studentId);

    expect(affectedTests.map(({ name }) => name).sort()).toEqual(['Biology midterm', 'Joint final']);
  });

  test('deleteStudent deletes only the student and their results', () => {
    deleteStudent(database, studentId);

    expect(countRecords()).toEqual({ classes: 2, students: 24, tests: 2, results: 2 });
  });
});
