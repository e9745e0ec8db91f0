import { type File, FileMode } from 'expo-file-system';

import { StorageFullError } from '@/services/database/errors';
import type { OutgoingFile } from '@/types/files';

import { runWrite } from './translateWriteError';

async function writeChunks(file: File, writeContent: OutgoingFile['writeContent']): Promise<void> {
  runWrite(() => file.create({ intermediates: true, overwrite: true }));
  const handle = runWrite(() => file.open(FileMode.WriteOnly));
  let expectedByteCount = 0;
  try {
    await writeContent((chunk) => {
      // A subarray is copied, because native code may read its whole buffer.
      const bytes = chunk.byteLength === chunk.buffer.byteLength ? chunk : new Uint8Array(chunk);
      if (bytes.length > 0) runWrite(() => handle.writeBytes(bytes));
      expectedByteCount += bytes.length;
    });
  } finally {
    runWrite(() => handle.close());
  }
  if (file.size !== expectedByteCount) {
    throw new StorageFullError(`file.size is ${file.size}, expected ${expectedByteCount}`);
  }
}

/** Creates file with all of its content, or deletes it and rejects. An error of writeContent's own is kept as it is. */
export async function writeFile(file: File, writeContent: OutgoingFile['writeContent']): Promise<void> {
  try {
    await writeChunks(file, writeContent);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}
