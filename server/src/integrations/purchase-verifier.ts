import type { PurchaseRow } from '../db/schema/purchases.js';

export type PurchaseClaim = Pick<PurchaseRow, 'productId' | 'providerRef'>;

export interface PurchaseVerifier {
  /**
   * Asks the store for the purchase's status. Resolves to null when the store has no purchase of `productId`
   * with exactly this `providerRef`, and rejects when the store cannot be reached.
   */
  verifyPurchase(claim: PurchaseClaim): Promise<PurchaseRow['status'] | null>;
}
