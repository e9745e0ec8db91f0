import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { seedSchoolData } from '@/test/support/backups';

import { assertMediaKey } from '../assertMediaKey';
import { removeDiscardedPictures } from '../removeDiscardedPictures';
import { removeOrphanedPictures } from '../removeOrphanedPictures';

let storage;

beforeEach(async () => {
  storage = await createNodeStorage();
  await seedSchoolData(storage);
});

test('removeOrphanedPictures removes only picture files without a result', async () => {
  await storage.mediaStore.put('forms/q20-o5.pdf', new Uint8Array(1));
  const expectedKeys = [...storage.mediaFiles.keys()];
  await storage.mediaStore.put('results/orphan.jpg', new Uint8Array(1));

  await removeOrphanedPictures(storage);

  expect([...storage.mediaFiles.keys()]).toEqual(expectedKeys);
});

test('removeOrphanedPictures removes nothing when the database cannot be read', async () => {
  storage.sqlite.close();

  await expect(removeOrphanedPictures(storage)).rejects.toBeDefined();

  expect(storage.mediaFiles.size).toBe(2);
});

test('removeDiscardedPictures removes the files of a cascade delete, also after a failed attempt', async () => {
  storage.database.run('DELETE FROM schools');
  jest.spyOn(storage.mediaStore, 'remove').mockRejectedValueOnce(new Error('file is busy'));
  await expect(removeDiscardedPictures(storage)).rejects.toThrow('file is busy');

  await removeDiscardedPictures(storage);

  expect(storage.mediaFiles.size).toBe(0);
});

test.each(['../fourmark.db', 'results/../../a.jpg', '/results/a.jpg', 'results/a/b.jpg', 'a.jpg'])(
  'assertMediaKey refuses %s',
  (key) => {
    expect(() => assertMediaKey(key)).toThrow('expected directory/name.extension');
  },
);
