import { Paths } from 'expo-file-system';

import { StorageFullError } from '@/services/database/errors';

// Android quotes ENOSPC's text. iOS quotes it or gives NSFileWriteOutOfSpaceError, whose code is 640.
const NO_SPACE_PATTERN = /No space left on device|NSCocoaErrorDomain Code=640/;
// Some failures name no cause, such as a file that iOS did not create.
const MIN_FREE_BYTE_COUNT = 50 * 1024 * 1024;

/** Returns StorageFullError when a full disk explains error, for which the Expo modules have no code. */
export function translateWriteError(error: unknown): unknown {
  const freeByteCount = Paths.availableDiskSpace;
  const isFull = NO_SPACE_PATTERN.test(String(error)) || freeByteCount < MIN_FREE_BYTE_COUNT;
  return isFull
    ? new StorageFullError(`availableDiskSpace is ${freeByteCount} bytes`, { cause: error })
    : error;
}

export function runWrite<Value>(write: () => Value): Value {
  try {
    return write();
  } catch (error) {
    throw translateWriteError(error);
  }
}
