import type { PurchaseInput } from '../api/generated';

export interface BillingProduct {
  productId: string;
  /** The price as the store formats it, such as "$2.99". */
  displayPrice: string;
}

/** The platform store's in-app purchases. docs/coins.md describes how to implement it. */
export interface Billing {
  listProducts(): Promise<BillingProduct[]>;
  /** Resolves to the store's receipt, or to null if the user cancels. Rejects if the store fails. */
  purchase(productId: string): Promise<PurchaseInput | null>;
  /**
   * Resolves to the signed-in account's receipts, including every one that is not credited yet. It
   * runs at each sign-in, so it must not prompt the user.
   */
  restore(): Promise<PurchaseInput[]>;
}

/** The app includes no billing library, so it offers no products. */
export const deviceBilling: Billing = {
  listProducts: () => Promise.resolve([]),
  purchase: (productId) =>
    Promise.reject(new Error(`Cannot purchase ${productId}: this build has no store billing`)),
  restore: () => Promise.resolve([]),
};
