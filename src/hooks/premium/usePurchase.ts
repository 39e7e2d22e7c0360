import { useState } from 'react';
import { useToast, type IconName } from '../../components/ui';
import type { Tone } from '../../components/ui/Badge';
import type { BillingResult } from '../../platform/billing';
import { useServices } from '../../platform/services';
import { isApiError, isTransientError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/errorMessages';
import { selectMe } from '../../store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { submitTransaction } from '../../store/premium/entitlement';

type Operation = 'purchase' | 'restore';

interface PurchaseNotice {
  tone: Tone;
  icon?: IconName;
  message: string;
}

interface Purchase {
  runningOperation: Operation | null;
  /** Why the last operation did not lead to premium. A cancellation needs no explanation. */
  notice: PurchaseNotice | null;
  runOperation(operation: Operation): Promise<void>;
}

const SUCCESS_MESSAGES: Record<Operation, string> = {
  purchase: 'Welcome to Premium',
  restore: 'Premium restored',
};

const NOTICES_BY_STATUS = {
  cancelled: null,
  pending: {
    tone: 'accent',
    icon: 'time-outline',
    message: 'Your purchase is waiting for approval. Premium starts as soon as it goes through.',
  },
  notFound: {
    tone: 'warning',
    message: 'Nothing to restore. This store account has no active subscription.',
  },
} satisfies Record<string, PurchaseNotice | null>;

function getFailureMessage(error: unknown): string {
  if (!isApiError(error)) {
    return "The App Store couldn't complete that. Please try again.";
  }
  return isTransientError(error)
    ? "Your purchase is safe, but we couldn't confirm it yet. Tap Restore purchase to try again."
    : getErrorMessage(error);
}

export function usePurchase(): Purchase {
  const dispatch = useAppDispatch();
  const { billing, haptics } = useServices();
  const { showToast } = useToast();
  const userId = useAppSelector(state => selectMe(state).id);
  const [runningOperation, setRunningOperation] = useState<Operation | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function applyResult(operation: Operation, result: BillingResult): Promise<void> {
    if (result.status !== 'completed') {
      setNotice(NOTICES_BY_STATUS[result.status]);
    } else if (await dispatch(submitTransaction(result.signedTransaction))) {
      haptics.playPattern('success');
      showToast(SUCCESS_MESSAGES[operation]);
    } else {
      setNotice(NOTICES_BY_STATUS.notFound);
    }
  }

  async function runOperation(operation: Operation): Promise<void> {
    if (runningOperation) {
      return;
    }
    setRunningOperation(operation);
    setNotice(null);
    try {
      const result = await (operation === 'purchase'
        ? billing.purchase(userId)
        : billing.restore());
      await applyResult(operation, result);
    } catch (error) {
      setNotice({ tone: 'danger', message: getFailureMessage(error) });
    }
    setRunningOperation(null);
  }

  return { runningOperation, notice, runOperation };
}
