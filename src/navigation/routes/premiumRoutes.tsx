import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type PremiumParamList = {
  Paywall: undefined;
};

export const premiumScreens = (
  <Stack.Screen name="Paywall" component={PaywallScreen} options={FORM_SCREEN_OPTIONS} />
);
