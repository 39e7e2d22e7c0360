import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModCategory } from '../../services/api/generated/endpoints';
import { radius } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { formatAmount, type Money } from '../../utils/price';
import { MediaImage } from '../media/MediaImage';
import { Column, IconCircle, Row, Text } from '../ui';

interface PartSummaryProps {
  name: string;
  category: ModCategory;
  details: string;
  price: Money | null;
  /** The currency whose code the screen already states. */
  impliedCurrency?: string;
  /** Replaces the category's icon. */
  photoUrl?: string;
  badge?: ReactNode;
}

/** The line that a mod, a wishlist item and an imported row share. */
export function PartSummary({
  name,
  category,
  details,
  price,
  impliedCurrency,
  photoUrl,
  badge,
}: PartSummaryProps) {
  const { icon, color } = MOD_CATEGORIES[category];
  return (
    <Row gap="md" padding="md">
      <View style={styles.thumbnail}>
        <IconCircle name={icon} tint={color} />
        {photoUrl ? <MediaImage source={photoUrl} isThumbnail /> : null}
      </View>
      <Column flex>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {details}
        </Text>
      </Column>
      <Column align="flex-end">
        {price && <Text variant="figureSmall">{formatAmount(price)}</Text>}
        {price && price.currency !== impliedCurrency && (
          <Text variant="tiny" color="textMuted">
            {price.currency}
          </Text>
        )}
        {badge}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radius.field, overflow: 'hidden' } });
