import type { Database } from '@/types/database';

/** Returns the last answer from Billing: every product is a donation. */
export function isSupporter(database: Database): boolean {
  return database.getFirst('SELECT 1 FROM owned_products LIMIT 1') !== null;
}
