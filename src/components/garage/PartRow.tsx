import { StyleSheet } from 'react-native';
import type { Mod, WishItem } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { formatMoney } from '../../utils/price';
import { joinDetails } from '../../utils/text';
import { formatCalendarDate } from '../../utils/time';
import { Card, Column, IconCircle, Row, Text } from '../ui';
import { SyncBadge } from './SyncBadge';

export function PartRow({ part, onPress }: { part: Mod | WishItem; onPress(): void }) {
  const category = MOD_CATEGORIES[part.category];
  const isInstalled = 'date' in part;
  const cents = isInstalled ? part.priceCents : part.estPriceCents;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md" padding="md">
        <IconCircle name={category.icon} tint={category.color} />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={2}>
            {part.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              category.label,
              isInstalled &&
                formatCalendarDate(part.date, { month: 'short', day: 'numeric', year: 'numeric' }),
            )}
          </Text>
        </Column>
        <Column align="flex-end">
          {cents !== null && (
            <Text variant="figureSmall">{formatMoney({ cents, currency: part.currency })}</Text>
          )}
          <SyncBadge recordId={part.id} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
