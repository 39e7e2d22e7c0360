import { BenefitList } from '../../components/premium/BenefitList';
import { LegalLinks } from '../../components/premium/LegalLinks';
import { SubscriptionCard } from '../../components/premium/SubscriptionCard';
import {
  Banner,
  Button,
  Column,
  ListRow,
  LoadingScreen,
  OfflineBanner,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  useToast,
} from '../../components/ui';
import { usePurchase } from '../../hooks/premium/usePurchase';
import type { RootStackScreenProps } from '../../navigation/types';
import { useServices } from '../../platform/services';
import { useGetSubscriptionQuery } from '../../services/api/generated/endpoints';
import { selectIsPremium, selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function ManageSubscriptionScreen({
  navigation,
}: RootStackScreenProps<'ManageSubscription'>) {
  const { links } = useServices();
  const { showError } = useToast();
  const { data: subscription, error, refetch } = useGetSubscriptionQuery();
  const isPremium = useAppSelector(selectIsPremium);
  const hasSubscribed = useAppSelector(state => selectMe(state).premiumUntil !== null);
  const { runningOperation, notice, runOperation } = usePurchase();

  if (!subscription) {
    return <LoadingScreen title="Subscription" error={error} onRetry={refetch} />;
  }
  return (
    <Screen
      footer={
        !isPremium && (
          <Button
            variant="premium"
            label="Get Premium"
            onPress={() => navigation.navigate('Paywall', { benefit: 'garage' })}
          />
        )
      }
    >
      <ScreenHeader title="Subscription" />
      <OfflineBanner />
      <ScrollContent>
        <SubscriptionCard isInTrial={subscription.isInTrial} />
        {hasSubscribed && (
          <RowGroup>
            <ListRow
              icon="logo-apple-appstore"
              title="Manage in the App Store"
              subtitle="Cancel, renew or change payment"
              onPress={() => links.openUrl(APP_STORE_SUBSCRIPTIONS_URL).catch(showError)}
            />
          </RowGroup>
        )}
        <RowGroup title="Premium includes">
          <BenefitList />
        </RowGroup>
        {notice && <Banner {...notice} />}
        <Column>
          <Button
            variant="secondary"
            label="Restore purchase"
            isLoading={runningOperation === 'restore'}
            onPress={() => runOperation('restore')}
          />
          <LegalLinks />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
