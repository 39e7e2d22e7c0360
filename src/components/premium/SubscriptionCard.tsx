import { selectIsPremium, selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { formatDate } from '../../utils/locale';
import { Badge, Card, Column, Row, Text } from '../ui';
import { PremiumHero } from './PremiumHero';

function describePeriod(
  premiumUntil: string | null,
  isPremium: boolean,
  isInTrial: boolean,
): string {
  if (!premiumUntil) {
    return 'Two cars, and every meet, cruise and club.';
  }
  const date = formatDate(premiumUntil, { month: 'long', day: 'numeric', year: 'numeric' });
  if (!isPremium) {
    return `Premium ended on ${date}. Your cars and conversations are still here.`;
  }
  return `${isInTrial ? 'Free' : 'Paid'} until ${date}. Renews monthly unless you cancel.`;
}

export function SubscriptionCard({ isInTrial }: { isInTrial: boolean }) {
  const { premiumUntil } = useAppSelector(selectMe);
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <Card>
      <Column gap="xs" padding="lg">
        {isPremium && <PremiumHero />}
        <Row gap="sm" justify="space-between">
          <Text role="heading" variant="heading">
            {isPremium ? 'Premium' : 'Free plan'}
          </Text>
          {isPremium && (
            <Badge label={isInTrial ? 'Free trial' : 'Active'} tone="success" hasDot isUppercase />
          )}
        </Row>
        <Text color="textMuted">{describePeriod(premiumUntil, isPremium, isInTrial)}</Text>
      </Column>
    </Card>
  );
}
