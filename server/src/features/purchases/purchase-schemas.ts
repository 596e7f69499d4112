import { z } from 'zod';

import { PROVIDER_REF_LENGTH, purchases, purchaseStatuses } from '../../db/schema/purchases.js';

const MAX_RESTORED_PURCHASES = 10;

const providerRefSchema = z.string().min(1).max(PROVIDER_REF_LENGTH);

export const purchaseClaimSchema = z
  .object({ productId: z.enum(purchases.productId.enumValues), providerRef: providerRefSchema })
  .meta({ id: 'PurchaseClaim' });

export const restoreRequestSchema = z.object({
  purchases: z
    .array(purchaseClaimSchema)
    .max(MAX_RESTORED_PURCHASES)
    .optional()
    .describe('What the store reports on this device'),
});

export const purchaseEventSchema = purchaseClaimSchema.extend({ status: z.enum(['completed', 'refunded']) });

export const entitlementSchema = z
  .object({
    adsRemoved: z.boolean(),
    purchases: z.array(
      purchaseClaimSchema.extend({ status: z.enum(purchaseStatuses), createdAt: z.iso.datetime() }),
    ),
  })
  .meta({ id: 'Entitlement' });

export type PurchaseEvent = z.infer<typeof purchaseEventSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
