// An edit removes the files of the pictures that it resolves. Undoing it stores them again from these copies.
import type { StorageContext } from '@/types/dependencies';
import type { ResultPicture } from '@/types/results';

import { createPictureKey, listResultPictures, recordPicture } from './resultPictures';

export interface PictureCopy {
  picture: ResultPicture;
  bytes: Uint8Array;
}

/** Leaves out the files that cannot be read. */
export async function copyPictures(
  { database, mediaStore }: StorageContext,
  resultIds: string[],
): Promise<PictureCopy[]> {
  const copies: PictureCopy[] = [];
  for (const picture of resultIds.flatMap((resultId) => listResultPictures(database, resultId))) {
    const bytes = await mediaStore.get(picture.key).catch(() => null);
    if (bytes) copies.push({ picture, bytes });
  }
  return copies;
}

/** A picture that cannot be stored is left out, since its review item works without it. */
export async function restorePictures(
  { database, mediaStore, createId }: StorageContext,
  copies: PictureCopy[],
): Promise<void> {
  for (const { picture, bytes } of copies) {
    // The original key can still be waiting in discarded_pictures.
    const key = createPictureKey(createId);
    try {
      await mediaStore.put(key, bytes);
      recordPicture(database, { ...picture, key });
    } catch {
      await mediaStore.remove(key);
    }
  }
}
