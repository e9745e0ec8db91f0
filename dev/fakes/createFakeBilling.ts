import { createStore, type Store } from '@/dev/createStore';
import { NoStoreError } from '@/services/supporter/errors';
import type { Billing, Product } from '@/types/billing';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'unreachable', 'no store'] as const;

export interface BillingState {
  outcome: (typeof BILLING_OUTCOMES)[number];
  ownedProductIds: string[];
}

export const FAKE_PRODUCTS: Product[] = [
  { id: 'donation.small', title: 'A glass of tea', price: '₺29,99' },
  { id: 'donation.medium', title: 'A box of pencils', price: '₺79,99' },
  { id: 'donation.large', title: 'A ream of paper', price: '₺199,99' },
];

export function createBillingStore(ownedProductIds: string[] = []): Store<BillingState> {
  return createStore<BillingState>({ outcome: 'succeed', ownedProductIds });
}

export function createFakeBilling(store: Store<BillingState>): Billing {
  function connect(): BillingState {
    const state = store.getState();
    if (state.outcome === 'no store') throw new NoStoreError('outcome is "no store"');
    if (state.outcome === 'unreachable') throw new Error('outcome is "unreachable"');
    return state;
  }

  return {
    async getProducts() {
      connect();
      return FAKE_PRODUCTS;
    },
    async purchase(productId) {
      const { outcome, ownedProductIds } = connect();
      if (outcome === 'fail') throw new Error('outcome is "fail"');
      if (outcome === 'cancel') return 'cancelled';
      store.update({ ownedProductIds: [...new Set([...ownedProductIds, productId])] });
      return 'purchased';
    },
    restore: async () => connect().ownedProductIds,
  };
}
