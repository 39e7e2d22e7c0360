import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BenefitList } from '../../components/premium/BenefitList';
import { BENEFITS } from '../../components/premium/benefits';
import { LegalLinks } from '../../components/premium/LegalLinks';
import { PlanCard } from '../../components/premium/PlanCard';
import { PremiumHero } from '../../components/premium/PremiumHero';
import {
  BackButton,
  Banner,
  Button,
  Column,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { hasFreeTrial, usePlan } from '../../hooks/premium/usePlan';
import { usePurchase } from '../../hooks/premium/usePurchase';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectIsPremium } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

/** On a shorter screen the car would push the purchase button out of view. */
const MIN_HERO_SCREEN_HEIGHT = 660;

export function PaywallScreen({ navigation, route }: RootStackScreenProps<'Paywall'>) {
  const { benefit } = route.params;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isPremium = useAppSelector(selectIsPremium);
  const { planState, reloadPlan } = usePlan();
  const { runningOperation, notice, runOperation } = usePurchase();

  // Premium can also arrive without a tap, when a pending purchase is approved.
  useEffect(() => {
    if (isPremium && isFocused) {
      navigation.goBack();
    }
  }, [isPremium, isFocused, navigation]);

  return (
    <Screen>
      <ScrollContent contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <View style={styles.closeButton}>
          <BackButton icon="close" />
        </View>
        {height >= MIN_HERO_SCREEN_HEIGHT && <PremiumHero />}
        <Column gap="xs">
          <Text variant="overline" color="premium">
            Hoodpin Premium
          </Text>
          <Text role="heading" variant="title">
            {BENEFITS[benefit].headline}
          </Text>
          <BenefitList firstBenefit={benefit} />
        </Column>
        <PlanCard planState={planState} onRetry={reloadPlan} />
        {notice && <Banner {...notice} />}
        <Column style={styles.actions}>
          {planState.status === 'ready' && (
            <Button
              variant="premium"
              label={hasFreeTrial(planState.plan) ? 'Start free trial' : 'Subscribe'}
              isLoading={runningOperation === 'purchase'}
              onPress={() => runOperation('purchase')}
            />
          )}
          {planState.status !== 'unavailable' && (
            <Button
              variant="link"
              isCompact
              label="Restore purchase"
              isLoading={runningOperation === 'restore'}
              onPress={() => runOperation('restore')}
            />
          )}
          <LegalLinks />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: -spacing.sm, marginBottom: -spacing.xs, zIndex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: { marginTop: 'auto' },
});
