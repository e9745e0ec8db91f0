import { assertMediaKey } from '@/services/media/assertMediaKey';
import type { MediaStore } from '@/types/mediaStore';

export function createMemoryMediaStore(files = new Map<string, Uint8Array>()): MediaStore {
  return {
    async put(key, bytes) {
      assertMediaKey(key);
      files.set(key, bytes.slice());
    },
    get: async (key) => files.get(key) ?? null,
    async remove(key) {
      files.delete(key);
    },
    url: (key) => `memory:${key}`,
    listKeys: async (prefix) => [...files.keys()].filter((key) => key.startsWith(prefix)),
  };
}
