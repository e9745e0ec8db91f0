import { Zip, ZipPassThrough } from 'fflate';

import { assertWithinLimit } from '@/services/backup/limits';

export interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array): void;
  finish(): void;
}

// A fixed time, because the zip format cannot hold every date that a phone's clock can show.
const ENTRY_TIME = '2000-01-01T12:00:00';

/** Passes each entry to append at once. Entries are stored: JPEG does not shrink, and deflate is slow on Hermes. */
export function createZipWriter(append: (chunk: Uint8Array) => void): ZipWriter {
  let fileByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    fileByteCount += chunk.length;
    assertWithinLimit('fileByteCount', fileByteCount);
    append(chunk);
  });
  return {
    addEntry(name, bytes) {
      assertWithinLimit('entryByteCount', bytes.length);
      const entry = new ZipPassThrough(name);
      entry.mtime = ENTRY_TIME;
      zip.add(entry);
      entry.push(bytes, true);
    },
    finish: () => zip.end(),
  };
}
