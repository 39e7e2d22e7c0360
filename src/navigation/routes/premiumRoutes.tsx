import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';
import type { PremiumBenefit } from '../../hooks/premium/usePremiumGate';

export type PremiumParamList = {
  Paywall: { benefit: PremiumBenefit };
  Assistant: { carId: string };
  LiveryPicker: undefined;
  ManageSubscription: undefined;
};

export const premiumScreens = (
  <Stack.Screen name="Paywall" component={PaywallScreen} options={FORM_SCREEN_OPTIONS} />
);
