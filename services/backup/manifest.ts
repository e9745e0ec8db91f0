import { z } from 'zod';

import { LANGUAGES } from '@/types/language';
import type { Settings } from '@/types/settings';
import { PENALTY_RULES } from '@/types/tests';

import { BackupError } from './errors';
import { MAX_TIMESTAMP, TABLE_NAMES, type TableName } from './tables';

export const MANIFEST_ENTRY_NAME = 'fourmark-backup.json';
export const BACKUP_VERSION = 1;

// Parsing drops every other key, so a file cannot bring in a setting that is not named here.
const settingsSchema = z.object({
  autoRead: z.boolean(),
  autoLight: z.boolean(),
  exposureEv: z.number().min(-2).max(2),
  penaltyRule: z.enum(PENALTY_RULES),
  soundOnRead: z.boolean(),
  vibrateOnRead: z.boolean(),
  language: z.enum([...LANGUAGES, 'system']),
  theme: z.enum(['light', 'dark', 'system']),
  lastScannedTestId: z.string().nullable(),
}) satisfies z.ZodType<Omit<Settings, 'lastBackupAt'>>;

const versionSchema = z.object({ version: z.int().min(1) });

const manifestSchema = versionSchema.extend({
  createdAt: z.int().min(0).max(MAX_TIMESTAMP),
  rowCounts: z.record(z.enum(TABLE_NAMES), z.int().min(0)),
  settings: settingsSchema.partial(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(value: unknown): Manifest {
  const version = versionSchema.safeParse(value).data?.version ?? BACKUP_VERSION;
  if (version > BACKUP_VERSION) {
    throw new BackupError('newer', `version is ${version}, expected at most ${BACKUP_VERSION}`);
  }
  const { data: manifest, error } = manifestSchema.safeParse(value);
  if (!manifest) throw new BackupError('damaged', `${MANIFEST_ENTRY_NAME} is invalid: ${error.message}`);
  return manifest;
}

export function getTableDirectory(tableName: TableName): string {
  return `tables/${tableName}/`;
}
