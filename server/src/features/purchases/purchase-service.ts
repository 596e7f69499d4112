import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { uniqBy, withTimeout } from 'es-toolkit';

import { type PurchaseRow, purchases, purchaseStatuses } from '../../db/schema/purchases.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { PurchaseClaim, PurchaseVerifier } from '../../integrations/purchase-verifier.js';
import { lockUser } from '../account/user-records.js';
import type { Entitlement, PurchaseEvent } from './purchase-schemas.js';

// The app aborts a request after 15 s.
const VERIFICATION_TIMEOUT_MS = 10_000;

export interface PurchaseService {
  claimPurchase(userId: string, claim: PurchaseClaim): Promise<Entitlement>;
  restorePurchases(userId: string, storeClaims: PurchaseClaim[]): Promise<Entitlement>;
  applyEvent(event: PurchaseEvent): Promise<void>;
}

export function createPurchaseService({
  database,
  getCurrentTime,
  logger,
  purchaseVerifier,
}: Pick<Dependencies, 'database' | 'getCurrentTime' | 'logger' | 'purchaseVerifier'>): PurchaseService {
  function getVerifier(): PurchaseVerifier {
    if (!purchaseVerifier) throw new ApiError('purchases_unavailable', 'No PurchaseVerifier is configured');
    return purchaseVerifier;
  }

  async function insertIfAbsent(purchase: Omit<PurchaseRow, 'createdAt'>): Promise<void> {
    await database
      .insert(purchases)
      .values({ ...purchase, createdAt: getCurrentTime() })
      .onDuplicateKeyUpdate({ set: { providerRef: purchase.providerRef } });
  }

  /** The store does not sell the product twice, so a deleted account's purchase passes to the next claimant. */
  async function attachIfDetached(providerRef: string, userId: string): Promise<void> {
    await database
      .update(purchases)
      .set({ userId })
      .where(
        and(
          eq(purchases.providerRef, providerRef),
          isNull(purchases.userId),
          ne(purchases.status, 'refunded'),
        ),
      );
  }

  /** A status never moves backward, so repeated and out-of-order reports change nothing. */
  async function advanceStatus(
    providerRef: string,
    status: PurchaseRow['status'],
  ): Promise<PurchaseRow | undefined> {
    const matchesRef = eq(purchases.providerRef, providerRef);
    const earlierStatuses = purchaseStatuses.slice(0, purchaseStatuses.indexOf(status));
    await database
      .update(purchases)
      .set({ status })
      .where(and(matchesRef, inArray(purchases.status, earlierStatuses)));
    const [purchase] = await database.select().from(purchases).where(matchesRef);
    return purchase;
  }

  /** Returns the stored purchase, which may belong to another account, or undefined if the store denies it. */
  async function verifyAndSave(
    verifier: PurchaseVerifier,
    userId: string,
    { productId, providerRef }: PurchaseClaim,
  ): Promise<PurchaseRow | undefined> {
    const status = await withTimeout(
      () => verifier.verifyPurchase({ productId, providerRef }),
      VERIFICATION_TIMEOUT_MS,
    ).catch((error: unknown) => {
      logger.error({ err: error }, 'Verifying a purchase failed');
      throw new ApiError('purchases_unavailable', 'The store did not answer the verification request');
    });
    if (!status) return undefined;

    await insertIfAbsent({ productId, providerRef, userId, status });
    await attachIfDetached(providerRef, userId);
    return advanceStatus(providerRef, status);
  }

  /** Derives `adsRemoved` from the purchase records. The row lock orders a purchase and a concurrent refund. */
  function updateEntitlement(userId: string): Promise<Entitlement> {
    return database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      const rows = await transaction.select().from(purchases).where(eq(purchases.userId, userId));
      const adsRemoved = rows.some(({ status }) => status === 'completed');
      await transaction.update(users).set({ adsRemoved }).where(eq(users.id, userId));
      return {
        adsRemoved,
        purchases: rows.map(({ productId, providerRef, status, createdAt }) => ({
          productId,
          providerRef,
          status,
          createdAt: createdAt.toISOString(),
        })),
      };
    });
  }

  return {
    async claimPurchase(userId, claim) {
      const purchase = await verifyAndSave(getVerifier(), userId, claim);
      const entitlement = await updateEntitlement(userId);
      if (!purchase || purchase.status === 'refunded') {
        throw new ApiError('purchase_invalid', 'The store has no valid purchase with this providerRef');
      }
      if (purchase.userId !== userId) {
        throw new ApiError('purchase_already_claimed', 'This providerRef belongs to another account');
      }
      return entitlement;
    },

    async restorePurchases(userId, storeClaims) {
      const verifier = getVerifier();
      const pendingClaims = await database
        .select()
        .from(purchases)
        .where(and(eq(purchases.userId, userId), eq(purchases.status, 'pending')));
      const claims = uniqBy([...storeClaims, ...pendingClaims], ({ providerRef }) => providerRef);
      await Promise.all(claims.map((claim) => verifyAndSave(verifier, userId, claim)));
      return updateEntitlement(userId);
    },

    async applyEvent(event) {
      // A refund can arrive before the app's claim, and must still block it.
      if (event.status === 'refunded') await insertIfAbsent({ ...event, userId: null });
      const purchase = await advanceStatus(event.providerRef, event.status);
      if (purchase?.userId) await updateEntitlement(purchase.userId);
    },
  };
}
