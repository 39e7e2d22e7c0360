import type { BillingService } from '../../src/platform/billing';
import { FakeBilling } from '../fakes/FakeBilling';

export function createDevBilling(): BillingService {
  return new FakeBilling();
}
