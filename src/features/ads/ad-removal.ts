import { showToast } from '@/components/ui/toast';
import { runSignedIn } from '@/features/account/run-signed-in';
import { updateSessionUser } from '@/features/account/session-store';
import { getErrorCode } from '@/lib/api/api-error';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { translate, type TranslationKey } from '@/lib/i18n';
import type { Billing } from '@/lib/services';

const PRODUCT_ID = 'remove_ads';

type PurchaseClaim = Schemas['PurchaseClaim'];

function getOutcomeKey(
  { adsRemoved, purchases }: Schemas['Entitlement'],
  storeClaims: PurchaseClaim[],
): TranslationKey {
  if (adsRemoved) return 'ads.removedToast';
  if (purchases.some(({ status }) => status === 'pending')) return 'ads.pending';

  const ownRefs = purchases.map(({ providerRef }) => providerRef);
  const hasUnlinkedClaim = storeClaims.some(({ providerRef }) => !ownRefs.includes(providerRef));
  return hasUnlinkedClaim ? 'ads.notLinked' : 'ads.nothingToRestore';
}

/** `storeClaims` are the purchases that the device's store reported. */
function applyEntitlement(
  userId: string,
  entitlement: Schemas['Entitlement'],
  storeClaims: PurchaseClaim[] = [],
): void {
  const { adsRemoved } = entitlement;
  updateSessionUser({ id: userId, adsRemoved });
  showToast({
    message: translate(getOutcomeKey(entitlement, storeClaims)),
    type: adsRemoved ? 'success' : 'info',
  });
}

async function claimPurchase(providerRef: string): Promise<void> {
  try {
    await runSignedIn(async (user) => {
      const body = { productId: PRODUCT_ID, providerRef } as const;
      applyEntitlement(user.id, await callApi((api) => api.POST('/purchases', { body })));
    });
  } catch (error) {
    if (['purchase_invalid', 'purchase_already_claimed'].includes(getErrorCode(error))) throw error;
    // The learner has paid by now, and Restore submits the same reference again.
    showToast({ message: translate('ads.unconfirmed'), type: 'error' });
  }
}

export async function purchaseAdRemoval(billing: Billing): Promise<void> {
  // Nobody pays twice for an account that has the purchase, or pays while the server cannot record it.
  const entitlement = await runSignedIn(async (user) => {
    const current = await callApi((api) => api.POST('/purchases/restore', { body: {} }));
    if (current.adsRemoved) applyEntitlement(user.id, current);
    return current;
  });
  if (!entitlement || entitlement.adsRemoved) return;

  const result = await billing.purchase(PRODUCT_ID);
  if (result.status === 'refused') showToast({ message: translate('ads.refused'), type: 'error' });
  if (result.status === 'purchased') await claimPurchase(result.providerRef);
}

export async function restoreAdRemoval(billing: Billing): Promise<void> {
  await runSignedIn(async (user) => {
    // The account's own records apply even on a device whose store is unavailable.
    const purchases = await billing.restore().catch(() => []);
    const entitlement = await callApi((api) => api.POST('/purchases/restore', { body: { purchases } }));
    applyEntitlement(user.id, entitlement, purchases);
  });
}
