import type { PurchaseOutcome } from '@/types/billing';
import type { Database } from '@/types/database';
import type { AppContext } from '@/types/dependencies';

// This file holds the only writes to owned_products, and each stores an answer from Billing.
type BillingContext = Pick<AppContext, 'billing' | 'database'>;

function addOwnedProducts(database: Database, productIds: string[]): void {
  database.run('INSERT OR IGNORE INTO owned_products (id) SELECT value FROM json_each(?)', [
    JSON.stringify(productIds),
  ]);
}

/** Replaces the stored status with the store's. When Billing rejects, the stored status stands. */
export async function restoreSupporterStatus({ billing, database }: BillingContext): Promise<void> {
  const productIds = await billing.restore();
  database.runTransaction(() => {
    database.run('DELETE FROM owned_products');
    addOwnedProducts(database, productIds);
  });
}

export async function purchaseProduct(
  { billing, database }: BillingContext,
  productId: string,
): Promise<PurchaseOutcome> {
  const outcome = await billing.purchase(productId);
  if (outcome === 'purchased') addOwnedProducts(database, [productId]);
  return outcome;
}
