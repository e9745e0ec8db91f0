import { addSampleResults } from '@/dev/sample/sampleData';
import { createTest } from '@/services/tests/saveTest';

import { findDefaultTestId, listRecentScans, rememberScannedTest } from '../scanQueries';
import { setUpSession } from './setUpSession';

async function setUpNewerTest(changes = {}) {
  const fixture = await setUpSession();
  const newerTestId = createTest(fixture.context, { ...fixture.sampleTest, date: '2099-01-01', ...changes });
  return { ...fixture, newerTestId };
}

test('the default test is the newest ready one', async () => {
  const { database, newerTestId } = await setUpNewerTest();

  expect(findDefaultTestId(database)).toBe(newerTestId);
});

test('the last-used test comes before a newer one', async () => {
  const { database, sampleTest } = await setUpNewerTest();

  rememberScannedTest(database, sampleTest.id);

  expect(findDefaultTestId(database)).toBe(sampleTest.id);
});

test('a ready test comes before a last-used draft', async () => {
  const { database, sampleTest, newerTestId } = await setUpNewerTest({ keys: { A: Array(20).fill('') } });

  rememberScannedTest(database, newerTestId);

  expect(findDefaultTestId(database)).toBe(sampleTest.id);
});

test('rememberScannedTest tolerates a full disk', async () => {
  const { database, sampleTest, faultStore } = await setUpSession();
  faultStore.update({ isDiskFull: true });

  expect(() => rememberScannedTest(database, sampleTest.id)).not.toThrow();
});

test('listRecentScans returns the last five, newest first', async () => {
  const { context, database, sampleTest } = await setUpSession();
  addSampleResults(context, sampleTest.id);

  const scans = listRecentScans(database, sampleTest.id);

  expect(scans).toHaveLength(5);
  expect(scans[0]).toMatchObject({ studentName: null, flagCount: 1 });
});
