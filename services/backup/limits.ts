import { BackupError } from './errors';

/** The writer and the reader check the same limits. The first two keep a backup within the 32-bit zip format. */
export const BACKUP_LIMITS = {
  fileByteCount: 4_000_000_000,
  pictureCount: 60_000,
  /** All table entries together, which are in memory at once. */
  tableByteCount: 128_000_000,
  entryByteCount: 16_000_000,
};

export function assertWithinLimit(name: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[name]) {
    throw new BackupError('oversized', `${name} is ${value}, expected at most ${BACKUP_LIMITS[name]}`);
  }
}
