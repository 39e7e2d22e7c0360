import { useCallback, useEffect, useState } from 'react';
import type { SubscriptionOffer } from '../../platform/billing';
import { useServices } from '../../platform/services';
import { useGetSubscriptionQuery } from '../../services/api/generated/endpoints';

export interface Plan extends SubscriptionOffer {
  /** The store counts trials per store account, so it may offer one that this account has used. */
  hasUsedTrial: boolean;
}

export type PlanState =
  { status: 'loading' | 'failed' | 'unavailable' } | { status: 'ready'; plan: Plan };

export function hasFreeTrial({ trialDays, hasUsedTrial }: Plan): boolean {
  return trialDays > 0 && !hasUsedTrial;
}

/** Combines the store's offer with what the server knows about the account. */
export function usePlan(): { planState: PlanState; reloadPlan(): void } {
  const { billing } = useServices();
  const { data: subscription, isError, refetch } = useGetSubscriptionQuery();
  const [offer, setOffer] = useState<SubscriptionOffer | null>();
  const [hasOfferFailed, setHasOfferFailed] = useState(false);

  const loadOffer = useCallback(() => {
    setHasOfferFailed(false);
    billing.getOffer().then(setOffer, () => setHasOfferFailed(true));
  }, [billing]);

  useEffect(loadOffer, [loadOffer]);

  function getPlanState(): PlanState {
    if (offer === null || subscription?.canPurchase === false) {
      return { status: 'unavailable' };
    }
    if (offer && subscription) {
      return { status: 'ready', plan: { ...offer, hasUsedTrial: subscription.hasUsedTrial } };
    }
    return { status: hasOfferFailed || isError ? 'failed' : 'loading' };
  }

  function reloadPlan(): void {
    loadOffer();
    refetch();
  }

  return { planState: getPlanState(), reloadPlan };
}
