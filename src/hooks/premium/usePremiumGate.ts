import { useNavigation } from '@react-navigation/native';
import { selectIsPremium } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

export type PremiumBenefit = 'garage' | 'assistant' | 'scanner' | 'liveries';

/** Returns a function that runs `action` for a premium member, and opens the Paywall for others. */
export function usePremiumGate(): (benefit: PremiumBenefit, action: () => void) => void {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  return (benefit, action) => (isPremium ? action() : navigation.navigate('Paywall', { benefit }));
}
