import { DamagedDatabaseError, NewerDatabaseError, StorageFullError } from './errors';

/** Each kind is a key of the `recovery` translations. */
export type FailureKind = 'damaged' | 'newer' | 'storageFull' | 'unexpected';

export function classifyFailure(error: unknown): FailureKind {
  if (error instanceof DamagedDatabaseError) return 'damaged';
  if (error instanceof NewerDatabaseError) return 'newer';
  return error instanceof StorageFullError ? 'storageFull' : 'unexpected';
}
