import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { StorageFullError } from '@/services/database/errors';

import { isFormStored, pruneMissingForms, readStoredForm, storeForm } from '../storedForms';

const FILE_NAME = 'q20-o4-v1-en.pdf';
const OTHER_FILE_NAME = 'q20-o4-v1-en-2up.pdf';
const BYTES = Uint8Array.of(1, 2, 3);

let storage;

beforeEach(async () => {
  storage = await createNodeStorage();
  await storeForm(storage, FILE_NAME, BYTES);
});

test('readStoredForm returns the stored bytes', async () => {
  expect(await readStoredForm(storage, FILE_NAME)).toEqual(BYTES);
});

test('readStoredForm returns null for a form that was never stored', async () => {
  expect(await readStoredForm(storage, OTHER_FILE_NAME)).toBeNull();
});

test('storeForm replaces the stored copy', async () => {
  await storeForm(storage, FILE_NAME, Uint8Array.of(4));
  expect(await readStoredForm(storage, FILE_NAME)).toEqual(Uint8Array.of(4));
});

test('storeForm records nothing when the disk is full', async () => {
  storage.mediaStore.put = () => Promise.reject(new StorageFullError());
  await expect(storeForm(storage, OTHER_FILE_NAME, BYTES)).rejects.toThrow(StorageFullError);
  expect(isFormStored(storage.database, OTHER_FILE_NAME)).toBe(false);
});

test('readStoredForm deletes the row of a missing file', async () => {
  storage.mediaFiles.clear();
  expect(await readStoredForm(storage, FILE_NAME)).toBeNull();
  expect(isFormStored(storage.database, FILE_NAME)).toBe(false);
});

test('pruneMissingForms deletes only the rows of missing files', async () => {
  await storeForm(storage, OTHER_FILE_NAME, BYTES);
  storage.mediaFiles.delete(`forms/${FILE_NAME}`);
  await pruneMissingForms(storage);
  expect(isFormStored(storage.database, FILE_NAME)).toBe(false);
  expect(isFormStored(storage.database, OTHER_FILE_NAME)).toBe(true);
});
