import type { PickedFile } from '@/types/files';

import type { Row } from './createRowValidator';
import { BackupError } from './errors';
import { assertWithinLimit } from './limits';
import { getTableDirectory, type Manifest, MANIFEST_ENTRY_NAME, parseManifest } from './manifest';
import { parseJsonBytes } from './parseJson';
import { parseTables, type RowBatch, type TableReader } from './parseTables';
import { createStepReporter, type TaskOptions } from './progress';
import { TABLE_NAMES } from './tables';
import { readZipDirectory, readZipEntry, startsWithEntry, type ZipEntry } from './zip/readZip';

/** A backup whose every entry and row is valid. Its pictures are still in file. */
export interface VerifiedBackup {
  file: PickedFile;
  manifest: Manifest;
  batches: RowBatch[];
  pictures: { row: Row; entry: ZipEntry }[];
}

async function openArchive(
  file: PickedFile,
): Promise<{ entries: Map<string, ZipEntry>; manifest: Manifest }> {
  assertWithinLimit('fileByteCount', file.byteCount);
  const entries = await readZipDirectory(file);
  const manifestEntry = entries?.get(MANIFEST_ENTRY_NAME);
  if (!entries || !manifestEntry) {
    const reason = (await startsWithEntry(file, MANIFEST_ENTRY_NAME)) ? 'truncated' : 'foreign';
    throw new BackupError(reason, `no central directory lists ${MANIFEST_ENTRY_NAME}`);
  }
  const manifestBytes = await readZipEntry(file, manifestEntry);
  return { entries, manifest: parseManifest(parseJsonBytes(manifestBytes, MANIFEST_ENTRY_NAME)) };
}

function listTableEntries(entries: Map<string, ZipEntry>): ZipEntry[] {
  const directories = TABLE_NAMES.map(getTableDirectory);
  return [...entries.values()]
    .filter(
      ({ name }) => name.endsWith('.json') && directories.some((directory) => name.startsWith(directory)),
    )
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

function sumByteCounts(entries: ZipEntry[]): number {
  return entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Verifies the whole file and changes nothing. Rejects with BackupError when file cannot be restored. */
export async function readBackup(file: PickedFile, options: TaskOptions = {}): Promise<VerifiedBackup> {
  const { entries, manifest } = await openArchive(file);
  const tableEntries = listTableEntries(entries);
  const pictureCount = manifest.rowCounts.result_pictures;
  assertWithinLimit('tableByteCount', sumByteCounts(tableEntries));
  assertWithinLimit('pictureCount', pictureCount);
  const reportStep = createStepReporter(tableEntries.length + pictureCount, options);

  const readTable: TableReader = async (tableName, onEntry) => {
    for (const entry of tableEntries.filter(({ name }) => name.startsWith(getTableDirectory(tableName)))) {
      onEntry(await readZipEntry(file, entry));
      await reportStep();
    }
  };
  const { batches, pictureRows } = await parseTables(readTable, manifest.rowCounts);

  const pictures = pictureRows.map((row) => {
    const entry = entries.get(String(row[0]));
    if (!entry) throw new BackupError('damaged', `picture ${row[0]} has no entry`);
    return { row, entry };
  });
  assertWithinLimit('fileByteCount', sumByteCounts(pictures.map(({ entry }) => entry)));
  for (const { entry } of pictures) {
    await readZipEntry(file, entry);
    await reportStep();
  }
  return { file, manifest, batches, pictures };
}
