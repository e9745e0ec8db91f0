import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { assertMediaKey } from '@/services/media/assertMediaKey';
import type { MediaStore } from '@/types/mediaStore';

import { writeFile } from './writeFile';

const ROOT_DIRECTORY_NAME = 'media';

function getFile(key: string): File {
  assertMediaKey(key);
  return new File(Paths.document, ROOT_DIRECTORY_NAME, key);
}

export const documentMediaStore: MediaStore = {
  // A key never names a partial file: the content is complete before it moves into place.
  async put(key, bytes) {
    const file = getFile(key);
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.part`);
    await writeFile(temporaryFile, (append) => append(bytes));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  },
  async get(key) {
    const file = getFile(key);
    return file.exists ? file.bytes() : null;
  },
  async remove(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
  url: (key) => getFile(key).uri,
  async listKeys(prefix) {
    const rootDirectory = new Directory(Paths.document, ROOT_DIRECTORY_NAME);
    if (!rootDirectory.exists) return [];
    return rootDirectory
      .list()
      .filter((entry) => entry instanceof Directory)
      .flatMap((directory) => directory.list().map((file) => `${directory.name}/${file.name}`))
      .filter((key) => key.startsWith(prefix));
  },
};
