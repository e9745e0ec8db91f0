import type { StorageContext } from '@/types/dependencies';

import { removeFiles } from './removeFiles';
import { withPictureLock } from './withPictureLock';

/** Removes the files of deleted result_pictures rows, whichever write or cascade deleted them. */
export function removeDiscardedPictures({ database, mediaStore }: StorageContext): Promise<void> {
  return withPictureLock(mediaStore, async () => {
    const keys = database.getAll<{ key: string }>('SELECT key FROM discarded_pictures').map(({ key }) => key);
    if (keys.length === 0) return;
    await removeFiles(mediaStore, keys);
    database.run('DELETE FROM discarded_pictures WHERE key IN (SELECT value FROM json_each(?))', [
      JSON.stringify(keys),
    ]);
  });
}
