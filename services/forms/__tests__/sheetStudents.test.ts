import { addSampleResults, loadSampleClass, SAMPLE_STUDENTS } from '@/dev/sample/sampleData';
import { createFormatter } from '@/locales/formatter';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createStudent } from '@/services/roster/students';

import { listClassSheetStudents, listTestSheetStudents, sortByClass } from '../sheetStudents';

const SAMPLE_SHEET_STUDENTS = SAMPLE_STUDENTS.map((student) => ({ ...student, className: '9-B' }));

test('listClassSheetStudents returns each student with the class’s name', async () => {
  const storage = await createNodeStorage();
  const { classId } = loadSampleClass(storage);
  expect(listClassSheetStudents(storage.database, classId)).toEqual(SAMPLE_SHEET_STUDENTS);
});

test('listTestSheetStudents omits a student who joined the class after the test', async () => {
  const storage = await createNodeStorage();
  const { classId, testId } = loadSampleClass(storage);
  addSampleResults(storage, testId);
  createStudent(storage, { classId, number: '900', name: 'Yeni Öğrenci' });
  expect(listTestSheetStudents(storage.database, testId)).toEqual(SAMPLE_SHEET_STUDENTS);
});

test('sortByClass puts 9-B before 10-A and keeps the order within a class', () => {
  const students = ['10-A', '9-B', '10-A', '9-B'].map((className, index) => ({
    className,
    number: `0000${index + 1}`,
    name: 'Ada',
  }));
  const numbers = sortByClass(students, createFormatter('tr').compareNames).map(({ number }) => number);
  expect(numbers).toEqual(['00002', '00004', '00001', '00003']);
});
