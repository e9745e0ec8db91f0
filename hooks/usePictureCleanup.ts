import { useEffect } from 'react';

import { removeDiscardedPictures } from '@/services/media/removeDiscardedPictures';
import { removeOrphanedPictures } from '@/services/media/removeOrphanedPictures';

import { useAppContext } from './useAppContext';

/** Removes pictures without a result at launch, and the files of deleted pictures after each commit. */
export function usePictureCleanup(): void {
  const context = useAppContext();
  useEffect(() => {
    // A failure only leaves files behind, and the next launch or commit tries again.
    removeOrphanedPictures(context).catch(() => undefined);
    return context.database.subscribe(() => {
      removeDiscardedPictures(context).catch(() => undefined);
    });
  }, [context]);
}
