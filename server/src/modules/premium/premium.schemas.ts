import { z } from 'zod';

const liveryIdSchema = z
  .enum(['endurance', 'heritage', 'rally', 'checkered', 'midnight', 'sunset', 'apex', 'carbon'])
  .meta({ id: 'LiveryId' });

export const liveryChoiceSchema = z.object({ liveryId: liveryIdSchema.nullable() });

export const entitlementInputSchema = z.object({ signedTransaction: z.string().min(1) });

export const storeNotificationSchema = z.object({ signedPayload: z.string().min(1) });

export const subscriptionSchema = z
  .object({
    /** False if the server cannot verify a purchase, so that none may be started. */
    canPurchase: z.boolean(),
    hasUsedTrial: z.boolean(),
    isInTrial: z.boolean(),
  })
  .meta({ id: 'Subscription' });

export type LiveryId = z.output<typeof liveryIdSchema>;
export type Subscription = z.output<typeof subscriptionSchema>;
