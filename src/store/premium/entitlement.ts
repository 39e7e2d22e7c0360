import { isApiError } from '../../services/api/apiError';
import { api } from '../../services/api/generated/endpoints';
import { selectIsPremium } from '../account/accountSlice';
import { selectOutboxEntries, writeRetried } from '../outbox/outboxSlice';
import type { AppThunk } from '../store';

/** Has the server verify a transaction, and resolves to whether the member is now premium. */
export function submitTransaction(signedTransaction: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const request = api.endpoints.submitEntitlement.initiate(
      { body: { signedTransaction } },
      { track: false },
    );
    const me = await dispatch(request).unwrap();
    // The gated action continues at once, before the user has been refetched.
    await dispatch(api.util.upsertQueryData('getMe', undefined, me));
    return selectIsPremium(getState());
  };
}

/** Sends `updatedTransaction`, or else the store's latest. The next sync makes up for a failed one. */
export function syncEntitlement(updatedTransaction?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const signedTransaction = updatedTransaction ?? (await services.billing.entitlement());
      if (signedTransaction) {
        await dispatch(submitTransaction(signedTransaction));
      }
    } catch (error) {
      if (!isApiError(error)) {
        services.crashReporter.reportError(error);
      }
    }
  };
}

export function retryCarsOverFreeLimit(): AppThunk {
  return (dispatch, getState) => {
    selectOutboxEntries(getState())
      .filter(entry => entry.error?.code === 'car_limit_reached')
      .forEach(entry => dispatch(writeRetried(entry.recordId)));
  };
}
