import type { StorageContext } from '@/types/dependencies';

/** Returns the database to a fresh install's. The app removes the discarded pictures. */
export function clearData({ database }: StorageContext): void {
  for (const table of ['schools', 'settings', 'stored_forms', 'feedback_items', 'owned_products']) {
    database.run(`DELETE FROM ${table}`);
  }
}
