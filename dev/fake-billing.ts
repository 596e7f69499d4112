import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/lib/api/types';
import type { Billing } from '@/lib/services';
import { readStoredValue, writeStoredValue } from '@/lib/storage';

import { promptStoreOutcome } from './fake-store-dialog';

const PURCHASE_KEY = 'fake-store-purchase';

/** Asks the developer for the outcome, and remembers this device's latest purchase. */
export const fakeBilling: Billing = {
  async purchase(productId) {
    const outcome = await promptStoreOutcome();
    if (outcome === 'cancelled' || outcome === 'refused') return { status: outcome };

    // The server's fake PurchaseVerifier reads the status from the reference.
    const providerRef = `fake-${outcome}-${randomUUID()}`;
    await writeStoredValue(PURCHASE_KEY, { productId, providerRef });
    return { status: 'purchased', providerRef };
  },

  async restore() {
    const purchase = await readStoredValue<Schemas['PurchaseClaim']>(PURCHASE_KEY);
    return purchase ? [purchase] : [];
  },
};
