import { useEffect } from 'react';
import { useServices } from '../../platform/services';
import { selectIsPremium } from '../../store/account/accountSlice';
import { selectIsForeground, selectIsOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { retryCarsOverFreeLimit, syncEntitlement } from '../../store/premium/entitlement';

/** Keeps premium in step with the store: at launch, on foreground, on reconnect and on each update. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isActive = useAppSelector(state => selectIsForeground(state) && selectIsOnline(state));
  const isPremium = useAppSelector(selectIsPremium);

  useEffect(
    () => billing.subscribe(signedTransaction => dispatch(syncEntitlement(signedTransaction))),
    [billing, dispatch],
  );

  useEffect(() => {
    if (isActive) {
      dispatch(syncEntitlement());
    }
  }, [isActive, dispatch]);

  useEffect(() => {
    if (isPremium) {
      dispatch(retryCarsOverFreeLimit());
    }
  }, [isPremium, dispatch]);
}
