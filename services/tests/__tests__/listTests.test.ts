import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { createDefinition } from '@/test/support/testDefinitions';

import { getTest } from '../getTest';
import { listTestedClasses, listTestIds } from '../listTests';
import { createTest } from '../saveTest';

let database;
let classIdByName;

beforeAll(async () => {
  const storage = await createNodeStorage();
  database = storage.database;
  const schoolId = createSchool(storage, 'School');
  classIdByName = Object.fromEntries(
    ['9-A', '9-B', '9-C'].map((name) => [name, createClass(storage, schoolId, name)]),
  );
  for (const [name, date, classNames] of [
    ['IŞIK ve Ses', '2027-01-05', ['9-A']],
    ['Algebra 100%', '2027-02-01', ['9-A', '9-B']],
    ['Biology', '2026-12-31', ['9-B']],
    ['Algebra quiz', '2027-02-01', ['9-A']],
  ]) {
    const classIds = classNames.map((className) => classIdByName[className]);
    createTest(storage, createDefinition({ schoolId, classIds, name, date }));
  }
});

function listNames(classId, searchText) {
  return listTestIds(database, classId, searchText).map((testId) => getTest(database, testId).name);
}

test('sorts by date and then by creation, newest first', () => {
  expect(listNames(null, '')).toEqual(['Algebra quiz', 'Algebra 100%', 'IŞIK ve Ses', 'Biology']);
});

test('filters by classId, including shared tests', () => {
  expect(listNames(classIdByName['9-B'], '')).toEqual(['Algebra 100%', 'Biology']);
});

test.each([
  ['isik', ['IŞIK ve Ses']],
  ['  ses ışık ', ['IŞIK ve Ses']],
  ['algebra 9-b', ['Algebra 100%']],
  ['%', ['Algebra 100%']],
  ['chemistry', []],
])('searchText "%s" matches %j', (searchText, expected) => {
  expect(listNames(null, searchText)).toEqual(expected);
});

test('searches within classId', () => {
  expect(listNames(classIdByName['9-B'], 'algebra')).toEqual(['Algebra 100%']);
});

test('listTestedClasses leaves out a class without tests', () => {
  expect(
    listTestedClasses(database)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['9-A', '9-B']);
});
