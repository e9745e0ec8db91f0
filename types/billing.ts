export interface Product {
  id: string;
  title: string;
  /** Formatted by the store in the buyer's currency. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'cancelled';

/** Each method rejects when the store fails or cannot be reached, and with NoStoreError when there is none. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Resolves to the ids of the owned products. */
  restore(): Promise<string[]>;
}
