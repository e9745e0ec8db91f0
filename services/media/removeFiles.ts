import { createTimeSlicer } from '@/services/createTimeSlicer';
import type { MediaStore } from '@/types/mediaStore';

export async function removeFiles(mediaStore: MediaStore, keys: string[]): Promise<void> {
  const yieldWhenDue = createTimeSlicer();
  for (const key of keys) {
    await mediaStore.remove(key);
    await yieldWhenDue();
  }
}
