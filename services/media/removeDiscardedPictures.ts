import type { StorageContext } from '@/types/dependencies';

/** Removes the files of deleted result_pictures rows, whichever write or cascade deleted them. */
export async function removeDiscardedPictures({ database, mediaStore }: StorageContext): Promise<void> {
  const keys = database.getAll<{ key: string }>('SELECT key FROM discarded_pictures').map(({ key }) => key);
  if (keys.length === 0) return;
  for (const key of keys) await mediaStore.remove(key);
  database.run('DELETE FROM discarded_pictures WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keys),
  ]);
}
