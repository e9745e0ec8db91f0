import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';

const KEY_PREFIX = 'forms/';

function deleteFormRows(database: Database, keys: string[]): void {
  database.run('DELETE FROM stored_forms WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keys),
  ]);
}

export function isFormStored(database: Database, fileName: string): boolean {
  return database.getFirst('SELECT 1 FROM stored_forms WHERE key = ?', [KEY_PREFIX + fileName]) !== null;
}

/** Replaces any stored copy. Rejects with StorageFullError when there is no space. */
export async function storeForm(
  { database, mediaStore, clock }: StorageContext,
  fileName: string,
  pdfBytes: Uint8Array,
): Promise<void> {
  const key = KEY_PREFIX + fileName;
  await mediaStore.put(key, pdfBytes);
  database.run('INSERT OR REPLACE INTO stored_forms (key, stored_at) VALUES (?, ?)', [key, clock.now()]);
}

/** Resolves to null when the form is not stored. A row whose file is missing is deleted. */
export async function readStoredForm(
  { database, mediaStore }: StorageContext,
  fileName: string,
): Promise<Uint8Array | null> {
  if (!isFormStored(database, fileName)) return null;
  const key = KEY_PREFIX + fileName;
  const pdfBytes = await mediaStore.get(key);
  if (!pdfBytes) deleteFormRows(database, [key]);
  return pdfBytes;
}

/** Deletes each stored_forms row whose file is missing. */
export async function pruneMissingForms({ database, mediaStore }: StorageContext): Promise<void> {
  // Rows are read first: a form that is stored during listKeys is then not among them.
  const recordedKeys = database.getAll<{ key: string }>('SELECT key FROM stored_forms').map(({ key }) => key);
  if (recordedKeys.length === 0) return;
  const existingKeys = await mediaStore.listKeys(KEY_PREFIX);
  const missingKeys = recordedKeys.filter((key) => !existingKeys.includes(key));
  if (missingKeys.length > 0) deleteFormRows(database, missingKeys);
}
