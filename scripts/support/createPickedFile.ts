import type { PickedFile } from '@/types/files';

export function createPickedFile(bytes: Uint8Array, name = 'Fourmark-backup.zip'): PickedFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
    release: () => undefined,
  };
}
