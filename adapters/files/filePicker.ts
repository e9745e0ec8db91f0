import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '@/types/files';

import { translateWriteError } from './translateWriteError';

function readRange(file: File, offset: number, byteCount: number): Uint8Array {
  const availableByteCount = Math.min(byteCount, file.size - offset);
  if (availableByteCount <= 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(availableByteCount);
  } finally {
    handle.close();
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    // Android reports several MIME types for one format, so callers judge a file by its content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }).catch(
      (error: unknown) => {
        throw translateWriteError(error);
      },
    );
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) => readRange(file, offset, byteCount),
      release() {
        if (file.exists) file.delete();
      },
    };
  },
};
