import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { collectContent } from '@/dev/fakes/collectContent';
import { addSampleResults, loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createPickedFile } from '@/scripts/support/createPickedFile';
import { readBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { TABLE_NAMES } from '@/services/backup/tables';
import { writeBackup } from '@/services/backup/writeBackup';
import { createPictureKey, recordPicture } from '@/services/results/resultPictures';
import { saveReading } from '@/services/results/saveReading';
import { updateSettings } from '@/services/settings/settings';

// A 1×1 grey JPEG.
const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAABAAEBAREA' +
    '/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** Without bytes, stores a JPEG that ends with resultId, so that each result's picture differs. */
export async function addPicture(storage, resultId, { kind = 'sheet', questionNumber = null, bytes } = {}) {
  const key = createPictureKey(storage.createId);
  await storage.mediaStore.put(
    key,
    new Uint8Array(bytes ?? Buffer.concat([JPEG_BYTES, Buffer.from(resultId)])),
  );
  recordPicture(storage.database, { key, resultId, kind, questionNumber });
  return key;
}

/** The sample class with results, a disputed rescan, a result without a group, two pictures and a changed setting. */
export async function seedSchoolData(storage) {
  const ids = loadSampleClass(storage);
  addSampleResults(storage, ids.testId);
  const rescan = saveReading(storage, ids.testId, {
    ...SAMPLE_READING,
    answers: 'BDACEBADCEACBAAA*---',
    uncertainQuestions: [3],
  });
  const ungrouped = saveReading(storage, ids.testId, {
    ...SAMPLE_READING,
    studentNumber: '00146',
    group: '?',
  });
  await addPicture(storage, rescan.id, { kind: 'question', questionNumber: 3 });
  await addPicture(storage, ungrouped.id);
  updateSettings(storage.database, { autoLight: false, exposureEv: 1 });
  return ids;
}

export function createBackupBytes(storage, options = {}) {
  return collectContent({ writeContent: (append) => writeBackup(storage, append, options) });
}

export async function restoreBytes(storage, bytes, options = {}) {
  await restoreBackup(storage, await readBackup(createPickedFile(bytes)), options);
}

/** Unzips, lets edit change the parsed entries in place, and zips again with deflate, as a desktop tool does. */
export function editBackup(bytes, edit) {
  const entries = unzipSync(bytes);
  const jsonNames = Object.keys(entries).filter((name) => name.endsWith('.json'));
  const values = Object.fromEntries(jsonNames.map((name) => [name, JSON.parse(strFromU8(entries[name]))]));
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, values[`tables/${name}/00001.json`]]));
  edit({ entries, tables, manifest: values['fourmark-backup.json'] });
  for (const name of jsonNames.filter((jsonName) => entries[jsonName])) {
    entries[name] = strToU8(JSON.stringify(values[name]));
  }
  return zipSync(entries);
}

/** Returns every column of every row of school data in stored order, with each picture's content for its key. */
export function dumpSchoolData({ database, mediaFiles }) {
  const tables = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, database.getAll(`SELECT * FROM ${name}`)]),
  );
  const pictures = tables.result_pictures.map(({ key, ...row }) => ({
    ...row,
    content: mediaFiles.has(key) && Buffer.from(mediaFiles.get(key)).toString('base64'),
  }));
  return { ...tables, result_pictures: pictures };
}
