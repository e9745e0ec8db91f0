import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { assertMediaKey, isMediaKey } from '@/services/media/assertMediaKey';
import type { MediaStore } from '@/types/mediaStore';

import { translateWriteError } from './translateWriteError';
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
    try {
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await temporaryFile.move(file, { overwrite: true });
    } catch (error) {
      const writeError = translateWriteError(error);
      if (temporaryFile.exists) temporaryFile.delete();
      throw writeError;
    }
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
    // info() returns plain names, whereas list() would create a native object for each of many thousand pictures.
    return rootDirectory
      .list()
      .filter((entry) => entry instanceof Directory)
      .flatMap((directory) =>
        (directory.info().files ?? []).map((fileName) => `${directory.name}/${fileName}`),
      )
      .filter((key) => key.startsWith(prefix) && isMediaKey(key));
  },
};
