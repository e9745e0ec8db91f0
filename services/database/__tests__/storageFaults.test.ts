import { exportSqlJsDatabase } from '@/dev/fakes/createSqlJsConnection';
import { SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { removeDiscardedPictures } from '@/services/media/removeDiscardedPictures';
import { editResult } from '@/services/results/editResult';
import { getActiveResult } from '@/services/results/resultQueries';
import { deleteClass, deleteSchool, deleteStudent } from '@/services/roster/deletion';
import { applyRosterImport } from '@/services/rosterImport/applyRosterImport';
import { getExistingRoster } from '@/services/rosterImport/getExistingRoster';
import { parseRosterFile } from '@/services/rosterImport/parseRosterFile';
import { planRosterImport } from '@/services/rosterImport/planRosterImport';
import { saveCapture } from '@/services/scan/saveCapture';
import { getSettings, updateSettings } from '@/services/settings/settings';
import { deleteTest } from '@/services/tests/deleteTest';
import { getTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';
import { createBackupBytes, dumpSchoolData, restoreBytes, seedSchoolData } from '@/test/support/backups';
import { createFailingStorage } from '@/test/support/createFailingStorage';

import { StorageFullError } from '../errors';

const CAPTURE = {
  reading: { ...SAMPLE_READING, answers: 'A'.repeat(20) },
  frame: { width: 40, height: 60, bytesPerRow: 40, pixels: new Uint8Array(2400).fill(200) },
  corners: [
    { x: 5, y: 5 },
    { x: 35, y: 5 },
    { x: 35, y: 55 },
    { x: 5, y: 55 },
  ],
};

let source;
let ids;
let skia;
let rosterPlan;
let backupBytes;

function planImport(database, schoolId) {
  const lines = Array.from(
    { length: 200 },
    (_, index) => `${String(120 + index).padStart(5, '0')};Öğrenci ${index};10-A`,
  );
  const { roster } = parseRosterFile(Buffer.from(['number;name;class', ...lines].join('\n')), {
    requiresClassColumn: true,
  });
  return planRosterImport(roster, {
    ...getExistingRoster(database, schoolId),
    addLeadingZeros: false,
    classRenames: {},
  });
}

beforeAll(async () => {
  skia = await loadNodeSkia();
  const storage = await createNodeStorage();
  ids = await seedSchoolData(storage);
  storage.database.run("INSERT INTO owned_products VALUES ('donation')");
  rosterPlan = planImport(storage.database, ids.schoolId);
  source = { databaseBytes: exportSqlJsDatabase(storage.sqlite), mediaFiles: storage.mediaFiles };

  const otherPhone = await createNodeStorage();
  for (let schoolIndex = 0; schoolIndex < 3; schoolIndex++) await seedSchoolData(otherPhone);
  updateSettings(otherPhone.database, { theme: 'dark' });
  backupBytes = await createBackupBytes(otherPhone);
});

const WRITES = {
  scan: (context) => saveCapture({ ...context, skia }, ids.testId, CAPTURE),
  import: (context) => applyRosterImport(context, ids.schoolId, rosterPlan),
  rescore(context) {
    const stored = getTest(context.database, ids.testId);
    updateTest(context, ids.testId, { ...stored, keys: { A: Array(20).fill('A') } });
  },
  correction({ database }) {
    const { id } = getActiveResult(database, ids.testId, ids.studentIds[0]);
    editResult(database, { resultId: id, kind: 'answer', questionNumber: 3, answer: 'B' });
  },
  'school delete': ({ database }) => deleteSchool(database, ids.schoolId),
  'class delete': ({ database }) => deleteClass(database, ids.classId),
  'student delete': ({ database }) => deleteStudent(database, ids.studentIds[0]),
  'test delete': ({ database }) => deleteTest(database, ids.testId),
  restore: (context) => restoreBytes(context, backupBytes),
};

/** Returns the rows, the settings and the files, after the clean-up that follows a commit. */
async function getState(observer) {
  await removeDiscardedPictures(observer);
  return {
    ...dumpSchoolData(observer),
    settings: getSettings(observer.database),
    fileCount: observer.mediaFiles.size,
  };
}

async function runWrite(writeName, context) {
  await WRITES[writeName](context);
}

test.each(Object.keys(WRITES))(
  '%s reports a failure at each of its statements, and leaves the data as it was',
  async (writeName) => {
    const reference = await createFailingStorage(source);
    const stateBefore = await getState(reference.observer);
    await runWrite(writeName, reference.context);
    expect(await getState(reference.observer)).not.toEqual(stateBefore);

    for (let failingIndex = 0; failingIndex < reference.getStatementCount(); failingIndex++) {
      const { context, observer } = await createFailingStorage(source, failingIndex);

      await expect(runWrite(writeName, context)).rejects.toThrow(StorageFullError);

      expect(await getState(observer)).toEqual(stateBefore);
      observer.sqlite.close();
    }
  },
);

test.each(Object.keys(WRITES))(
  '%s succeeds on a second attempt after its COMMIT failed',
  async (writeName) => {
    const reference = await createFailingStorage(source);
    await runWrite(writeName, reference.context);
    const { context, observer } = await createFailingStorage(source, reference.getStatementCount() - 1);
    await expect(runWrite(writeName, context)).rejects.toThrow(StorageFullError);
    let idCount = 0;

    await runWrite(writeName, { ...context, createId: () => `id-${idCount++}` });

    expect(await getState(observer)).toEqual(await getState(reference.observer));
  },
);

test.each(['scan', 'import', 'restore'])(
  '%s leaves the data as it was on a real SQLITE_FULL',
  async (writeName) => {
    const { context, observer } = await createFailingStorage(source);
    // The limit cannot go below the current size, so this stops the file from growing.
    observer.connection.execute('PRAGMA max_page_count = 1');
    let stateBefore;
    let error;

    // A scan fits until the pages that the file already has are full.
    for (let attemptCount = 0; attemptCount < 100 && !error; attemptCount++) {
      stateBefore = await getState(observer);
      error = await runWrite(writeName, context).catch((writeError) => writeError);
    }

    expect(error).toBeInstanceOf(StorageFullError);
    expect(await getState(observer)).toEqual(stateBefore);
  },
);

test.each([
  ['scan', 0],
  ['restore', 0],
  ['restore', 5],
])('%s leaves the data as it was when MediaStore has room for %d files', async (writeName, freeFileCount) => {
  const { context, observer } = await createFailingStorage(source);
  const stateBefore = await getState(observer);
  async function put(key, bytes) {
    if (observer.mediaFiles.size >= stateBefore.fileCount + freeFileCount)
      throw new StorageFullError('no room');
    await observer.mediaStore.put(key, bytes);
  }

  await expect(
    runWrite(writeName, { ...context, mediaStore: { ...context.mediaStore, put } }),
  ).rejects.toThrow(StorageFullError);

  expect(await getState(observer)).toEqual(stateBefore);
});
