import { useEffect, useState } from 'react';
import { CarArtwork } from '../../components/artwork/CarArtwork';
import { Glow } from '../../components/artwork/Gradients';
import {
  Banner,
  Card,
  Column,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  Text,
} from '../../components/ui';
import type { SubscriptionOffer } from '../../platform/billing';
import { useServices } from '../../platform/services';
import { radius, useTheme } from '../../theme';
import { PAINTS } from '../../theme/garage';

export function PaywallScreen() {
  const { billing } = useServices();
  const { colors } = useTheme();
  const [offer, setOffer] = useState<SubscriptionOffer | null>();

  useEffect(() => {
    billing.getOffer().then(setOffer, () => setOffer(null));
  }, [billing]);

  return (
    <Screen>
      <ScreenHeader title="" backIcon="close" />
      <ScrollContent>
        <Column padding="sm">
          <Glow color={colors.premiumFill} opacity={0.25} />
          <CarArtwork bodyStyle="supercar" paint={PAINTS.Yellow} />
        </Column>
        <Column gap="xs">
          <Text variant="overline" color="premium">
            Hoodpin Premium
          </Text>
          <Text role="heading" variant="title">
            Room for the next project
          </Text>
        </Column>
        <ListRow
          icon="car-sport"
          iconColor="premium"
          title="Unlimited garage"
          subtitle="Free accounts keep two cars"
        />
        {offer === undefined && <Skeleton height={72} borderRadius={radius.card} />}
        {offer === null && (
          <Banner tone="neutral" message="Purchases are unavailable on this device." />
        )}
        {offer && (
          <Card>
            <Column padding="lg">
              {offer.trialDays > 0 && <Text variant="bodyStrong">{offer.trialDays} days free</Text>}
              <Text variant="caption" color="textMuted">
                {offer.priceLabel} a month. Cancel anytime.
              </Text>
            </Column>
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
