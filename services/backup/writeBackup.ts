import { strToU8 } from 'fflate';

import { toCalendarDate } from '@/services/calendarDate';
import { createFileName } from '@/services/files/createFileName';
import { withPictureLock } from '@/services/media/withPictureLock';
import { PICTURE_KEY_PREFIX } from '@/services/results/resultPictures';
import { updateSettings } from '@/services/settings/settings';
import type { Dependencies, StorageContext } from '@/types/dependencies';

import { assertWithinLimit } from './limits';
import { MANIFEST_ENTRY_NAME } from './manifest';
import { createStepReporter, type TaskOptions } from './progress';
import { takeSnapshot } from './takeSnapshot';
import { createZipWriter } from './zip/createZipWriter';

export interface BackupOptions extends TaskOptions {
  /** For data whose pictures exceed BACKUP_LIMITS. */
  omitsPictures?: boolean;
}

/** Passes the backup file to append in chunks, with one picture in memory at a time. */
export function writeBackup(
  { database, mediaStore, clock }: StorageContext,
  append: (chunk: Uint8Array) => void,
  options: BackupOptions = {},
): Promise<void> {
  return withPictureLock(mediaStore, async () => {
    const storedKeys = options.omitsPictures ? [] : await mediaStore.listKeys(PICTURE_KEY_PREFIX);
    const { manifest, tableEntries, pictureKeys } = takeSnapshot(database, storedKeys, clock.now());
    assertWithinLimit('pictureCount', pictureKeys.length);

    const reportStep = createStepReporter(tableEntries.length + pictureKeys.length, options);
    const zip = createZipWriter(append);
    zip.addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest, null, 2)));

    let tableByteCount = 0;
    for (const { name, json } of tableEntries) {
      const bytes = strToU8(json);
      tableByteCount += bytes.length;
      assertWithinLimit('tableByteCount', tableByteCount);
      zip.addEntry(name, bytes);
      await reportStep();
    }

    for (const key of pictureKeys) {
      const bytes = await mediaStore.get(key);
      if (!bytes) throw new Error(`picture ${key} was removed during the backup`);
      zip.addEntry(key, bytes);
      await reportStep();
    }
    zip.finish();
  });
}

/** Offers a backup to the share sheet, and records its time in lastBackupAt. */
export async function shareBackup(
  context: StorageContext & Pick<Dependencies, 'fileSharer'>,
  options: BackupOptions = {},
): Promise<void> {
  const startedAt = context.clock.now();
  await context.fileSharer.shareFile({
    fileName: createFileName(['Fourmark', 'backup', toCalendarDate(new Date(startedAt))], 'zip'),
    mimeType: 'application/zip',
    writeContent: (append) => writeBackup(context, append, options),
  });
  updateSettings(context.database, { lastBackupAt: startedAt });
}
