import { createMemoryMediaStore } from '@/dev/fakes/createMemoryMediaStore';
import type { MediaStore } from '@/types/mediaStore';

import { MEDIA_PATH_PREFIX, writePersistentFile } from './persistentFiles';

export function createBrowserMediaStore(persistentFiles: Map<string, Uint8Array>): MediaStore {
  const files = new Map(
    [...persistentFiles]
      .filter(([path]) => path.startsWith(MEDIA_PATH_PREFIX))
      .map(([path, bytes]) => [path.slice(MEDIA_PATH_PREFIX.length), bytes]),
  );
  const memoryStore = createMemoryMediaStore(files);
  const objectUrls = new Map<string, string>();
  return {
    ...memoryStore,
    async put(key, bytes) {
      await memoryStore.put(key, bytes);
      objectUrls.delete(key);
      await writePersistentFile(MEDIA_PATH_PREFIX + key, bytes);
    },
    async remove(key) {
      await memoryStore.remove(key);
      await writePersistentFile(MEDIA_PATH_PREFIX + key, null);
    },
    url(key) {
      const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(new Blob([files.get(key)?.slice() ?? '']));
      objectUrls.set(key, objectUrl);
      return objectUrl;
    },
  };
}
