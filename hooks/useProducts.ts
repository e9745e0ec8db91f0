import { useEffect, useState } from 'react';

import { NoStoreError } from '@/services/supporter/errors';
import type { Billing, Product } from '@/types/billing';

import { useAppContext } from './useAppContext';

export type ProductsState =
  { status: 'loading' | 'noStore' | 'unreachable' } | { status: 'ready'; products: Product[] };

async function loadProducts(billing: Billing): Promise<ProductsState> {
  try {
    const products = await billing.getProducts();
    return products.length > 0 ? { status: 'ready', products } : { status: 'unreachable' };
  } catch (error) {
    return { status: error instanceof NoStoreError ? 'noStore' : 'unreachable' };
  }
}

/** Returns the store's products, and a function that asks for them again. */
export function useProducts(): [ProductsState, () => void] {
  const { billing } = useAppContext();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });
  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (isLoading) void loadProducts(billing).then(setState);
  }, [billing, isLoading]);
  return [state, () => setState({ status: 'loading' })];
}
