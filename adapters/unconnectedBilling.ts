import { NoStoreError } from '@/services/supporter/errors';
import type { Billing } from '@/types/billing';

function rejectWithNoStore(): Promise<never> {
  return Promise.reject(new NoStoreError('this build has no billing library'));
}

/** The app takes no billing library, so every call reports that no store is connected. */
export const unconnectedBilling: Billing = {
  getProducts: rejectWithNoStore,
  purchase: rejectWithNoStore,
  restore: rejectWithNoStore,
};
