import type { LegalPage } from '../../components/premium/legalPages';
import type { PremiumBenefit } from '../../hooks/premium/usePremiumGate';
import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import { LegalScreen } from '../../screens/premium/LegalScreen';
import { LiveryPickerScreen } from '../../screens/premium/LiveryPickerScreen';
import { ManageSubscriptionScreen } from '../../screens/premium/ManageSubscriptionScreen';
import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type PremiumParamList = {
  Paywall: { benefit: PremiumBenefit };
  Assistant: { carId: string };
  LiveryPicker: undefined;
  ManageSubscription: undefined;
  Legal: { page: LegalPage };
};

export const premiumScreens = (
  <>
    <Stack.Screen name="Paywall" component={PaywallScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="Assistant" component={AssistantScreen} />
    <Stack.Screen name="LiveryPicker" component={LiveryPickerScreen} />
    <Stack.Screen name="ManageSubscription" component={ManageSubscriptionScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
  </>
);
