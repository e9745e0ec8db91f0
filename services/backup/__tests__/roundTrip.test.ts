import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { collectContent } from '@/dev/fakes/collectContent';
import { loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { removeDiscardedPictures } from '@/services/media/removeDiscardedPictures';
import { removeOrphanedPictures } from '@/services/media/removeOrphanedPictures';
import { listTestResults } from '@/services/results/resultQueries';
import { saveReading } from '@/services/results/saveReading';
import { undoResult } from '@/services/results/undoResult';
import { createSchool } from '@/services/roster/schools';
import { getSettings } from '@/services/settings/settings';
import { getTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';
import {
  addPicture,
  createBackupBytes,
  dumpSchoolData,
  restoreBytes,
  seedSchoolData,
} from '@/test/support/backups';

import { CancelledError } from '../errors';
import { BACKUP_LIMITS } from '../limits';
import { TABLE_NAMES } from '../tables';
import { shareBackup } from '../writeBackup';

let source;
let target;
let testId;

beforeEach(async () => {
  source = await createNodeStorage();
  target = await createNodeStorage();
  ({ testId } = await seedSchoolData(source));
});
afterEach(() => jest.restoreAllMocks());

async function copyToTarget(options) {
  await restoreBytes(target, await createBackupBytes(source, options));
}

test('a restore reproduces every row, grade and picture in order', async () => {
  await copyToTarget();

  expect(dumpSchoolData(target)).toEqual(dumpSchoolData(source));
});

test('every table is either in a backup or deliberately left out', () => {
  const omittedNames = ['discarded_pictures', 'feedback_items', 'owned_products', 'settings', 'stored_forms'];
  const tables = source.database.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(tables.map(({ name }) => name).sort()).toEqual([...TABLE_NAMES, ...omittedNames].sort());
});

test('a restore brings the settings, and the time of the backup as lastBackupAt', async () => {
  source.clock.now = () => 1_800_000_000_000;

  await copyToTarget();

  expect(getSettings(target.database)).toEqual({
    ...getSettings(source.database),
    lastBackupAt: 1_800_000_000_000,
  });
});

test('a backup holds no purchase, feedback or stored form', async () => {
  source.database.run("INSERT INTO owned_products VALUES ('private-product')");
  source.database.run("INSERT INTO feedback_items VALUES ('1', 'private-message', NULL, 0, 'queued', NULL)");
  source.database.run("INSERT INTO stored_forms VALUES ('forms/private-form.pdf', 0)");
  await source.mediaStore.put('forms/private-form.pdf', new Uint8Array(4));

  expect(Buffer.from(await createBackupBytes(source)).includes('private-')).toBe(false);
});

test('a restore keeps the purchases of the phone', async () => {
  target.database.run("INSERT INTO owned_products VALUES ('coffee')");

  await copyToTarget();

  expect(target.database.getAll('SELECT id FROM owned_products')).toEqual([{ id: 'coffee' }]);
});

test('a restore replaces the existing data', async () => {
  await seedSchoolData(target);

  await copyToTarget();

  expect(dumpSchoolData(target)).toEqual(dumpSchoolData(source));
});

test('after a restore over the same data, the clean-up leaves only the new picture files', async () => {
  const oldKeys = [...source.mediaFiles.keys()];

  await restoreBytes(source, await createBackupBytes(source));
  await removeDiscardedPictures(source);

  expect(source.mediaFiles.size).toBe(2);
  expect(oldKeys.filter((key) => source.mediaFiles.has(key))).toEqual([]);
});

test('an orphan clean-up that starts during a restore removes none of its pictures', async () => {
  const cleanUps = [];

  await restoreBytes(target, await createBackupBytes(source), {
    onProgress: () => cleanUps.push(removeOrphanedPictures(target)),
  });
  await Promise.all(cleanUps);

  expect(dumpSchoolData(target)).toEqual(dumpSchoolData(source));
});

test('data that is deleted while the backup is written stays whole in the backup', async () => {
  const expectedData = dumpSchoolData(source);

  await copyToTarget({
    onProgress() {
      source.database.run('DELETE FROM schools');
      void removeDiscardedPictures(source);
    },
  });

  expect(dumpSchoolData(target)).toEqual(expectedData);
});

test('a cancelled restore changes nothing and leaves no file', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(restoreBytes(target, await createBackupBytes(source), options)).rejects.toThrow(
    CancelledError,
  );

  expect([dumpSchoolData(target).schools, target.mediaFiles.size]).toEqual([[], 0]);
});

test('a picture that contains zip signatures survives', async () => {
  const bytes = Buffer.from('PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'.repeat(20), 'latin1');
  await addPicture(source, listTestResults(source.database, testId)[0].id, { bytes });

  await copyToTarget();

  expect(dumpSchoolData(target)).toEqual(dumpSchoolData(source));
});

test('a picture whose file is missing is left out', async () => {
  source.mediaFiles.delete([...source.mediaFiles.keys()][0]);

  await copyToTarget();

  expect(dumpSchoolData(target).result_pictures).toEqual(dumpSchoolData(source).result_pictures.slice(1));
});

test('results keep their order across table entries', async () => {
  for (let index = 0; index < 1100; index++) {
    saveReading(source, testId, { ...SAMPLE_READING, studentNumber: '?????' });
  }

  await copyToTarget();

  expect(dumpSchoolData(target).results).toEqual(dumpSchoolData(source).results);
});

test('a backup is a zip file that another reader opens', async () => {
  const entries = unzipSync(await createBackupBytes(source));

  expect(entries).toMatchObject(Object.fromEntries(source.mediaFiles));
});

test('a backup passes each picture on before it loads the next', async () => {
  const events = [];
  const mediaStore = { ...source.mediaStore, get: (key) => (events.push('get'), source.mediaStore.get(key)) };

  await createBackupBytes({ ...source, mediaStore }, { onProgress: () => events.push('written') });

  expect(events.slice(-4)).toEqual(['get', 'written', 'get', 'written']);
});

test.each([
  ['fileByteCount', 5000],
  ['pictureCount', 1],
  ['tableByteCount', 5000],
  ['entryByteCount', 2000],
])('the writer and the reader both refuse data over the limit %s', async (limitName, limit) => {
  const bytes = await createBackupBytes(source);
  jest.replaceProperty(BACKUP_LIMITS, limitName, limit);

  await expect(createBackupBytes(source)).rejects.toMatchObject({ reason: 'oversized' });
  await expect(restoreBytes(target, bytes)).rejects.toMatchObject({ reason: 'oversized' });
});

test('omitsPictures keeps every result of data with too many pictures', async () => {
  jest.replaceProperty(BACKUP_LIMITS, 'pictureCount', 1);

  await copyToTarget({ omitsPictures: true });

  expect(dumpSchoolData(target)).toEqual({ ...dumpSchoolData(source), result_pictures: [] });
});

test('shareBackup records lastBackupAt', async () => {
  source.clock.now = () => 1_800_000_000_000;

  await shareBackup({ ...source, fileSharer: { shareFile: collectContent } });

  expect(getSettings(source.database).lastBackupAt).toBe(1_800_000_000_000);
});

test('shareBackup leaves lastBackupAt when sharing fails', async () => {
  const fileSharer = { shareFile: () => Promise.reject(new Error('no share sheet')) };

  await expect(shareBackup({ ...source, fileSharer })).rejects.toThrow('no share sheet');

  expect(getSettings(source.database).lastBackupAt).toBeNull();
});

test('whatever a sequence of scans and edits stores is restored identically', async () => {
  const answers = fc.string({ unit: fc.constantFrom(...'ABCDE-*'), minLength: 20, maxLength: 20 });
  const reading = fc.record({
    answers,
    studentNumber: fc.constantFrom('00123', '00124', '00999', '0?12?'),
    group: fc.constantFrom(...'ABC-?'),
    uncertainQuestions: fc.subarray([1, 7, 20]),
  });
  const edit = fc.record({
    name: fc.string({ unit: 'binary', maxLength: 30 }).map((text) => `Sınav "${text}\\`),
    usedQuestionCount: fc.integer({ min: 1, max: 20 }),
    penaltyRule: fc.constantFrom('none', 'quarter', 'third'),
    pointPerQuestion: fc.constantFrom(1, 2.5, 0.1, 3.33),
  });
  const step = fc.oneof(fc.record({ reading }), fc.record({ edit }), fc.record({ undoIndex: fc.nat(3) }));

  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    const storage = await createNodeStorage();
    const ids = loadSampleClass(storage);
    createSchool(storage, 'Boş okul');
    const stored = getTest(storage.database, ids.testId);
    const keys = { ...stored.keys, B: ['X', 'AC', ...'A'.repeat(18)] };
    for (const { reading: marks, edit: changes, undoIndex } of steps) {
      if (marks) saveReading(storage, ids.testId, { ...SAMPLE_READING, ...marks });
      else if (changes) updateTest(storage, ids.testId, { ...stored, ...changes, groups: ['A', 'B'], keys });
      else undoResult(storage.database, listTestResults(storage.database, ids.testId)[undoIndex]?.id ?? '');
    }

    await restoreBytes(target, await createBackupBytes(storage));

    expect(dumpSchoolData(target)).toEqual(dumpSchoolData(storage));
  });
  await fc.assert(property, { seed: 8, numRuns: 40 });
});
