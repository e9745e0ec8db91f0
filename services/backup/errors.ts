/** Each reason is a key of the `backup.outcomes` translations. */
export type RefusalReason = 'foreign' | 'truncated' | 'damaged' | 'oversized' | 'newer';

/** A backup that cannot be written or restored. Nothing was changed. */
export class BackupError extends Error {
  name = 'BackupError';

  constructor(
    readonly reason: RefusalReason,
    detail: string,
  ) {
    super(`${reason}: ${detail}`);
  }
}

export class CancelledError extends Error {
  name = 'CancelledError';
}
