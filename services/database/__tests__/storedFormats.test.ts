import { readFileSync } from 'node:fs';

import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { listReviewItems } from '@/services/review/reviewQueue';
import { getSettings } from '@/services/settings/settings';
import { computeTestStatistics } from '@/services/statistics/computeTestStatistics';
import { loadTestRecords } from '@/services/statistics/loadTestRecords';
import { dumpSchoolData, restoreBytes } from '@/test/support/backups';

const TEST_ID = '00000000-0000-4000-8000-000000000027';

function readFixture(fileName) {
  return new Uint8Array(readFileSync(`${__dirname}/../../../test/fixtures/${fileName}`));
}

function openDatabaseFixture() {
  return createNodeStorage(readFixture('database-v1.db'));
}

async function restoreBackupFixture() {
  const storage = await createNodeStorage();
  await restoreBytes(storage, readFixture('backup-v1.zip'));
  return storage;
}

describe.each([
  ['database-v1.db', openDatabaseFixture],
  ['backup-v1.zip', restoreBackupFixture],
])('%s', (_fileName, openFixture) => {
  test('has all of its rows', async () => {
    const tables = Object.entries(dumpSchoolData(await openFixture()));

    expect(Object.fromEntries(tables.map(([name, rows]) => [name, rows.length]))).toMatchObject({
      schools: 1,
      classes: 1,
      students: 24,
      tests: 1,
      results: 24,
      result_pictures: 2,
    });
  });

  test('ranks student 00123 with the rescan: 13 correct, 4 wrong, score 60', async () => {
    const { database } = await openFixture();

    const { ranked } = computeTestStatistics(loadTestRecords(database, TEST_ID), null).ranking;

    expect(ranked.find(({ student }) => student.number === '00123')).toMatchObject({
      student: { name: 'Işıl Deneme' },
      result: { score: { correctCount: 13, wrongCount: 4, scoreHundredths: 6000 } },
    });
  });

  test('has its review items', async () => {
    const { database } = await openFixture();

    expect(listReviewItems(database, TEST_ID).map(({ kind }) => kind)).toEqual([
      'dispute',
      'question',
      'student',
      'question',
      'group',
    ]);
  });

  test('has its settings', async () => {
    expect(getSettings((await openFixture()).database)).toMatchObject({ autoLight: false, exposureEv: 1 });
  });
});

test('backup-v1.zip restores the rows of database-v1.db', async () => {
  const { result_pictures: _pictures, ...expectedTables } = dumpSchoolData(await openDatabaseFixture());

  expect(dumpSchoolData(await restoreBackupFixture())).toMatchObject(expectedTables);
});

test('backup-v1.zip restores its pictures', async () => {
  const { mediaFiles } = await restoreBackupFixture();

  expect([...mediaFiles.values()].map((bytes) => Buffer.from(bytes).toString('hex', 0, 2))).toEqual([
    'ffd8',
    'ffd8',
  ]);
});

// This fails when a released migration is edited in place.
test('database-v1.db migrates to the schema of a fresh install', async () => {
  const sql = 'SELECT sql FROM sqlite_schema ORDER BY name';

  expect((await openDatabaseFixture()).database.getAll(sql)).toEqual(
    (await createNodeStorage()).database.getAll(sql),
  );
});
