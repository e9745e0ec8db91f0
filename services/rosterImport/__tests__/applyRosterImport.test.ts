import { addSampleResults, loadSampleClass, SAMPLE_STUDENTS } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { listSchoolClasses } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { findStudentByNumber, listClassStudents } from '@/services/roster/students';
import { listParticipants } from '@/services/tests/participants';

import { applyRosterImport } from '../applyRosterImport';
import { getExistingRoster } from '../getExistingRoster';
import { planFile } from './rosterFiles';

let storage, database, sample;

beforeEach(async () => {
  storage = await createNodeStorage();
  database = storage.database;
  sample = loadSampleClass(storage);
});

function importLines(lines, { schoolId = sample.schoolId, ...options } = {}) {
  const content = ['number,name,class', ...lines].join('\n');
  const plan = planFile(content, { ...getExistingRoster(database, schoolId), ...options });
  applyRosterImport(storage, schoolId, plan);
  return plan;
}

function listNumbersInClass(className) {
  const { id } = listSchoolClasses(database, sample.schoolId).find(({ name }) => name === className);
  return listClassStudents(database, id).map(({ number }) => number);
}

test('creates a new class with its valid rows', () => {
  importLines(['00901,Ada Kurgu,10-A', '902,Efe Kurgu,10-A', '00903,Naz Kurgu,10a']);

  expect(listNumbersInClass('10-A')).toEqual(['00901', '00903']);
});

test('updates the name and class of an existing number, and keeps its id', () => {
  importLines(['00123,Işıl Kurgu,10-A']);

  expect(findStudentByNumber(database, sample.schoolId, '00123')).toMatchObject({
    id: sample.studentIds[0],
    name: 'Işıl Kurgu',
  });
  expect(listNumbersInClass('10-A')).toEqual(['00123']);
});

test('creates one class for two lists that a rename merges', () => {
  importLines(['00901,Ada Kurgu,10-A', '00902,Efe Kurgu,10-B'], { classRenames: { '10-B': '10-A' } });

  expect(listNumbersInClass('10-A')).toEqual(['00901', '00902']);
});

test('leaves the same number in another school unchanged', () => {
  importLines(['00123,Ada Kurgu,9-B'], { schoolId: createSchool(storage, 'Other') });

  expect(findStudentByNumber(database, sample.schoolId, '00123').name).toBe('Işıl Deneme');
});

test('stores quotes, backslashes and SQL as text', () => {
  importLines([String.raw`00901,"O'Neil ""\n""); DROP TABLE students",12`]);

  expect(findStudentByNumber(database, sample.schoolId, '00901').name).toBe(
    String.raw`O'Neil "\n"); DROP TABLE students`,
  );
});

test('a second import of the same file changes nothing', () => {
  importLines(['00901,Ada Kurgu,10-A']);

  expect(importLines(['00901,Ada Kurgu,10-A']).rowCounts).toEqual({
    new: 0,
    update: 0,
    unchanged: 1,
    error: 0,
  });
});

test('creates no class when writing a student fails', () => {
  storage.connection.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON students BEGIN SELECT RAISE(ABORT, 'injected'); END",
  );

  expect(() => importLines(['00901,Ada Kurgu,10-A'])).toThrow('injected');
  expect(listSchoolClasses(database, sample.schoolId)).toHaveLength(1);
});

test('next year’s list does not change the participants of a test with results', () => {
  addSampleResults(storage, sample.testId);
  const expectedParticipants = listParticipants(database, sample.testId);

  importLines([
    ...SAMPLE_STUDENTS.map(({ number, name }) => `${number},${name},10-B`),
    '00901,Ada Kurgu,9-B',
  ]);

  expect(listNumbersInClass('9-B')).toEqual(['00901']);
  expect(listParticipants(database, sample.testId)).toEqual(expectedParticipants);
});

test('getExistingRoster marks only the students who have results', () => {
  addSampleResults(storage, sample.testId);

  const { existingStudents } = getExistingRoster(database, sample.schoolId);

  const numbersWithoutResults = existingStudents
    .filter(({ hasResults }) => !hasResults)
    .map(({ number }) => number);
  expect(numbersWithoutResults.sort()).toEqual(['00144', '00145', '00146']);
});
