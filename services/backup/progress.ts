import { createTimeSlicer } from '@/services/createTimeSlicer';

import { CancelledError } from './errors';

export interface TaskOptions {
  /** ratio is 0 to 1, in whole percents. */
  onProgress?(ratio: number): void;
  signal?: AbortSignal;
}

/** Returns a function to await after each of stepCount steps. It rejects with CancelledError once signal aborts. */
export function createStepReporter(
  stepCount: number,
  { onProgress, signal }: TaskOptions,
): () => Promise<void> {
  const yieldWhenDue = createTimeSlicer();
  let finishedStepCount = 0;
  let reportedPercent = 0;
  return async () => {
    finishedStepCount += 1;
    const percent = Math.floor((100 * finishedStepCount) / stepCount);
    if (percent > reportedPercent) onProgress?.(percent / 100);
    reportedPercent = percent;
    await yieldWhenDue();
    if (signal?.aborted) throw new CancelledError(`signal aborted after step ${finishedStepCount}`);
  };
}
