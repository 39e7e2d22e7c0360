import { hasFreeTrial, type Plan, type PlanState } from '../../hooks/premium/usePlan';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Banner, Column, Icon, Row, Skeleton, Text } from '../ui';

const CARD_HEIGHT = 66;

function describePlan(plan: Plan): { title: string; details: string } {
  const price = `${plan.priceLabel} a month`;
  const trialLength = formatCount(plan.trialDays, 'day');
  if (hasFreeTrial(plan)) {
    return { title: `${trialLength} free`, details: `Then ${price}. Cancel anytime.` };
  }
  if (plan.trialDays > 0) {
    return {
      title: price,
      details: `You've had your free trial, so Premium starts with the first payment, in ${trialLength}.`,
    };
  }
  return { title: price, details: 'Renews monthly. Cancel anytime.' };
}

export function PlanCard({ planState, onRetry }: { planState: PlanState; onRetry(): void }) {
  const styles = useStyles();
  switch (planState.status) {
    case 'loading':
      return <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />;
    case 'failed':
      return (
        <Banner
          message="Couldn't load the price."
          actions={[{ label: 'Retry', onPress: onRetry }]}
        />
      );
    case 'unavailable':
      return (
        <Banner
          tone="accent"
          icon="information-circle-outline"
          message="Purchases are unavailable on this device. Premium that is already on your account works here."
        />
      );
    case 'ready': {
      const { title, details } = describePlan(planState.plan);
      return (
        <Row gap="sm" style={styles.card}>
          <Column flex>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          </Column>
          <Icon name="checkmark-circle" size={24} color="premium" />
        </Row>
      );
    }
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: CARD_HEIGHT,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.premium,
    backgroundColor: colors.surface,
  },
}));
