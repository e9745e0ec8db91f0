import { Zip, type ZipInputFile } from 'fflate';

import { assertWithinLimit } from '@/services/backup/limits';

import { computeCrc32 } from './computeCrc32';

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
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: computeCrc32(bytes),
        compression: 0,
        mtime: ENTRY_TIME,
      };
      // add sets ondata, through which an entry hands over its content.
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
    },
    finish: () => zip.end(),
  };
}
