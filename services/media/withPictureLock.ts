import type { MediaStore } from '@/types/mediaStore';

const lastTaskByStore = new WeakMap<MediaStore, Promise<unknown>>();

/** Runs task after the earlier tasks on mediaStore, so that no clean-up removes a file that a backup or restore needs. */
export function withPictureLock<Value>(mediaStore: MediaStore, task: () => Promise<Value>): Promise<Value> {
  const lastTask = lastTaskByStore.get(mediaStore) ?? Promise.resolve();
  const nextTask = lastTask.then(task, task);
  lastTaskByStore.set(mediaStore, nextTask);
  return nextTask;
}
