import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { selectIsPremium } from '../../store/account/accountSlice';
import type { Unsubscribe } from '../../utils/listeners';
import { useRuntime } from '../useRuntime';

export type PremiumBenefit = 'garage' | 'assistant' | 'scanner' | 'liveries';

/**
 * Returns a function that runs `action` for a premium member. For others it opens the Paywall, and runs
 * `action` if they come back with premium.
 */
export function usePremiumGate(): (benefit: PremiumBenefit, action: () => void) => void {
  const navigation = useNavigation();
  const { store } = useRuntime();
  const removeFocusListener = useRef<Unsubscribe>(undefined);

  return (benefit, action) => {
    // A double tap must not leave two actions waiting.
    removeFocusListener.current?.();
    if (selectIsPremium(store.getState())) {
      action();
      return;
    }
    removeFocusListener.current = navigation.addListener('focus', () => {
      removeFocusListener.current?.();
      if (selectIsPremium(store.getState())) {
        action();
      }
    });
    navigation.navigate('Paywall', { benefit });
  };
}
