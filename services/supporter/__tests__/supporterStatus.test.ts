import { createBillingStore, createFakeBilling, FAKE_PRODUCTS } from '@/dev/fakes/createFakeBilling';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { updateSettings } from '@/services/settings/settings';

import { isSupporter } from '../isSupporter';
import { purchaseProduct, restoreSupporterStatus } from '../supporterStatus';

const PRODUCT_ID = FAKE_PRODUCTS[0].id;

async function createContext(billingState = {}) {
  const billingStore = createBillingStore();
  billingStore.update(billingState);
  return { ...(await createNodeStorage()), billing: createFakeBilling(billingStore), billingStore };
}

test.each([
  ['succeed', true],
  ['cancel', false],
  ['fail', false],
])('after a purchase with outcome %s, isSupporter is %s', async (outcome, expected) => {
  const context = await createContext({ outcome });

  await Promise.allSettled([purchaseProduct(context, PRODUCT_ID)]);

  expect(isSupporter(context.database)).toBe(expected);
});

test('restore sets the status from the owned products', async () => {
  const context = await createContext({ ownedProductIds: [PRODUCT_ID] });

  await restoreSupporterStatus(context);

  expect(isSupporter(context.database)).toBe(true);
});

test('restore clears the status after a refund', async () => {
  const context = await createContext();
  await purchaseProduct(context, PRODUCT_ID);
  context.billingStore.update({ ownedProductIds: [] });

  await restoreSupporterStatus(context);

  expect(isSupporter(context.database)).toBe(false);
});

test('the last known status stands when the store is unreachable', async () => {
  const context = await createContext();
  await purchaseProduct(context, PRODUCT_ID);
  context.billingStore.update({ outcome: 'unreachable' });

  await expect(restoreSupporterStatus(context)).rejects.toThrow('unreachable');

  expect(isSupporter(context.database)).toBe(true);
});

test('a setting named supporter does not set the status', async () => {
  const { database } = await createContext();

  updateSettings(database, { supporter: true });

  expect(isSupporter(database)).toBe(false);
});
