import { removeFiles } from '@/services/media/removeFiles';
import { withPictureLock } from '@/services/media/withPictureLock';
import { createPictureKey } from '@/services/results/resultPictures';
import { updateSettings } from '@/services/settings/settings';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';

import { GRADE_COLUMN_NAMES } from './createResultGrader';
import type { RowBatch } from './parseTables';
import { createStepReporter, type TaskOptions } from './progress';
import type { VerifiedBackup } from './readBackup';
import { getColumnNames, TABLE_NAMES } from './tables';
import { readZipEntry } from './zip/readZip';

function insertBatch(database: Database, { tableName, json }: RowBatch): void {
  const columnNames = [...getColumnNames(tableName), ...(tableName === 'results' ? GRADE_COLUMN_NAMES : [])];
  const values = columnNames.map((_, index) => `value ->> ${index}`);
  database.run(`INSERT INTO ${tableName} (${columnNames}) SELECT ${values} FROM json_each(?)`, [json]);
}

/** Rankings rely on both rules: a test stores participants only while it has results, and each result's student is one. */
function alignParticipants(database: Database): void {
  database.run(
    `DELETE FROM stored_participants WHERE test_id IN (
       SELECT id FROM tests WHERE NOT EXISTS (SELECT 1 FROM results WHERE test_id = tests.id)
     )`,
  );
  database.run(
    `INSERT OR IGNORE INTO stored_participants (test_id, student_id, class_id, is_late)
     SELECT test_id, student_id, class_id, 1 FROM results JOIN students ON students.id = student_id
     WHERE status = 'active'`,
  );
}

function replaceRows(database: Database, backup: VerifiedBackup, pictureKeys: string[]): void {
  const { batches, pictures, manifest } = backup;
  const pictureRows = pictures.map(({ row }, index) => [pictureKeys[index], ...row.slice(1)]);
  database.runTransaction(() => {
    // Children go first, which is faster than a cascade. A trigger queues the old pictures for removal.
    for (const tableName of [...TABLE_NAMES].reverse()) database.run(`DELETE FROM ${tableName}`);
    for (const batch of batches) insertBatch(database, batch);
    insertBatch(database, { tableName: 'result_pictures', json: JSON.stringify(pictureRows) });
    alignParticipants(database);
    database.run('DELETE FROM settings');
    updateSettings(database, { ...manifest.settings, lastBackupAt: manifest.createdAt });
  });
}

/**
 * Replaces all school data and settings, or changes nothing. The pictures go under new keys first, so that no name
 * from the file reaches MediaStore and the old pictures stay until the commit.
 */
export function restoreBackup(
  { database, mediaStore, createId }: StorageContext,
  backup: VerifiedBackup,
  options: TaskOptions = {},
): Promise<void> {
  return withPictureLock(mediaStore, async () => {
    // The commit counts as a step, so that the bar is not full while it runs.
    const reportStep = createStepReporter(backup.pictures.length + 1, options);
    const pictureKeys: string[] = [];
    try {
      for (const { entry } of backup.pictures) {
        const key = createPictureKey(createId);
        await mediaStore.put(key, await readZipEntry(backup.file, entry));
        pictureKeys.push(key);
        await reportStep();
      }
      replaceRows(database, backup, pictureKeys);
    } catch (error) {
      // Files that cannot be removed now are orphans, which the next launch removes.
      await removeFiles(mediaStore, pictureKeys).catch(() => undefined);
      throw error;
    }
  });
}
