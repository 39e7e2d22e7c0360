import type { BillingService } from '../billing';

export const nativeBilling: BillingService = {
  getOffer: async () => null,
};
