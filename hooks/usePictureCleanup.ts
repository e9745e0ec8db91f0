import { useEffect } from 'react';

import { removeDiscardedPictures } from '@/services/media/removeDiscardedPictures';

import { useAppContext } from './useAppContext';

/** Removes the files of deleted pictures after each commit. */
export function usePictureCleanup(): void {
  const context = useAppContext();
  useEffect(
    () =>
      context.database.subscribe(() => {
        // On failure the keys stay in discarded_pictures, and the next commit tries again.
        removeDiscardedPictures(context).catch(() => undefined);
      }),
    [context],
  );
}
