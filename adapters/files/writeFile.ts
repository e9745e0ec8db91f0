import { type File, FileMode, Paths } from 'expo-file-system';

import { StorageFullError } from '@/services/database/errors';
import type { OutgoingFile } from '@/types/files';

// expo-file-system has no error code for a full disk. A failure with less free space than this counts as one.
const MIN_FREE_BYTE_COUNT = 50 * 1024 * 1024;

/** Creates file with all of its content, or deletes it and rejects. */
export async function writeFile(file: File, writeContent: OutgoingFile['writeContent']): Promise<void> {
  try {
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    let expectedByteCount = 0;
    try {
      await writeContent((chunk) => {
        // A subarray is copied, because native code may read its whole buffer.
        handle.writeBytes(chunk.byteLength === chunk.buffer.byteLength ? chunk : chunk.slice());
        expectedByteCount += chunk.length;
      });
    } finally {
      handle.close();
    }
    if (file.size !== expectedByteCount) {
      throw new StorageFullError(`file.size is ${file.size}, expected ${expectedByteCount}`);
    }
  } catch (error) {
    const freeByteCount = Paths.availableDiskSpace;
    if (file.exists) file.delete();
    if (freeByteCount >= MIN_FREE_BYTE_COUNT) throw error;
    throw new StorageFullError(`availableDiskSpace is ${freeByteCount} bytes`, { cause: error });
  }
}
