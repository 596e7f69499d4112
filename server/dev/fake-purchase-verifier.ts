import type { PurchaseVerifier } from '../src/integrations/purchase-verifier.js';

/** Confirms the references that the app's fake Billing issues, which name their own status. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyPurchase({ providerRef }) {
    if (providerRef.startsWith('fake-completed-')) return Promise.resolve('completed');
    if (providerRef.startsWith('fake-pending-')) return Promise.resolve('pending');
    return Promise.resolve(null);
  },
};
