import { PICTURE_KEY_PREFIX } from '@/services/results/resultPictures';
import type { StorageContext } from '@/types/dependencies';

import { removeFiles } from './removeFiles';
import { withPictureLock } from './withPictureLock';

/** Removes picture files that no result has. Call it only at launch: a scan stores a file before its row. */
export function removeOrphanedPictures({ database, mediaStore }: StorageContext): Promise<void> {
  return withPictureLock(mediaStore, async () => {
    const storedKeys = await mediaStore.listKeys(PICTURE_KEY_PREFIX);
    const orphans = database.getAll<{ value: string }>(
      'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT key FROM result_pictures)',
      [JSON.stringify(storedKeys)],
    );
    await removeFiles(
      mediaStore,
      orphans.map(({ value }) => value),
    );
  });
}
