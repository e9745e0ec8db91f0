import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { createStudent } from '@/services/roster/students';
import { getTest } from '@/services/tests/getTest';
import { createTest, updateTest } from '@/services/tests/saveTest';

import { getHomeOverview } from '../homeOverview';
import { listReviewQueues } from '../reviewQueues';

let storage;

beforeEach(async () => {
  storage = await createNodeStorage();
});

function getOverview() {
  return getHomeOverview(storage.database);
}

function copyTest(testId, changes) {
  return createTest(storage, { ...getTest(storage.database, testId), ...changes });
}

describe('guidance', () => {
  test('starts with addSchool', () => {
    expect(getOverview().guidance).toEqual({ step: 'addSchool' });
  });

  test('is addClass for a school without classes', () => {
    const schoolId = createSchool(storage, 'School');

    expect(getOverview().guidance).toEqual({ step: 'addClass', schoolId });
  });

  test('is addStudents for a class without students', () => {
    const classId = createClass(storage, createSchool(storage, 'School'), '9-B');

    expect(getOverview().guidance).toEqual({ step: 'addStudents', classId });
  });

  test('is createTest for the class that has students', () => {
    const schoolId = createSchool(storage, 'School');
    createClass(storage, schoolId, '9-A');
    const classId = createClass(storage, schoolId, '9-B');
    createStudent(storage, { classId, number: '123', name: 'Ada Kurgu' });

    expect(getOverview().guidance).toEqual({ step: 'createTest', classId });
  });

  test('is finishKey when the only test is a draft', () => {
    const { testId } = loadSampleClass(storage);
    updateTest(storage, testId, { ...getTest(storage.database, testId), keys: {} });

    expect(getOverview().guidance).toMatchObject({ step: 'finishKey', test: { id: testId } });
  });

  test('is printAndScan for a ready test, even when a draft is newer', () => {
    const { testId } = loadSampleClass(storage);
    copyTest(testId, { keys: {} });

    expect(getOverview().guidance).toMatchObject({ step: 'printAndScan', test: { id: testId } });
  });

  test('ends with the first result', () => {
    addSampleResults(storage, loadSampleClass(storage).testId);

    expect(getOverview().guidance).toBeNull();
  });
});

test('totals count a shared test once', () => {
  const { schoolId, classId, testId } = loadSampleClass(storage);
  copyTest(testId, { classIds: [classId, createClass(storage, schoolId, '9-C')] });

  expect(getOverview().totals).toEqual({ classCount: 2, studentCount: 24, testCount: 2 });
});

test('each school has only its own classes and tests', () => {
  loadSampleClass(storage);
  createSchool(storage, 'Other');

  expect(getOverview().schools).toMatchObject([
    { classes: [{ name: '9-B' }], testCount: 1 },
    { classes: [], testCount: 0 },
  ]);
});

test('reviewTotals sums the items of all tests', () => {
  const { testId } = loadSampleClass(storage);
  addSampleResults(storage, testId);
  addSampleResults(storage, copyTest(testId, { name: 'Quiz' }));

  expect(getOverview().reviewTotals).toEqual({ itemCount: 4, testCount: 2 });
});

test('listReviewQueues has only the tests with items to review', () => {
  const { testId } = loadSampleClass(storage);
  copyTest(testId, { name: 'Not scanned' });
  addSampleResults(storage, testId);

  expect(listReviewQueues(storage.database)).toMatchObject([
    { id: testId, classNames: ['9-B'], reviewItemCount: 2 },
  ]);
});

test('listReviewQueues has at most 20 tests', () => {
  const { testId } = loadSampleClass(storage);
  for (let index = 0; index < 21; index++)
    addSampleResults(storage, copyTest(testId, { name: `Quiz ${index}` }));

  expect(listReviewQueues(storage.database)).toHaveLength(20);
});

test('recentTestIds has the two latest dates', () => {
  const { testId } = loadSampleClass(storage);
  const olderTestId = copyTest(testId, { name: 'Older', date: '2020-05-02' });
  copyTest(testId, { name: 'Oldest', date: '2020-05-01' });

  expect(getOverview().recentTestIds).toEqual([testId, olderTestId]);
});
