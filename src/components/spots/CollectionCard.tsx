import { StyleSheet } from 'react-native';
import { formatModelName, RARITY_LABELS } from '../../services/spots/catalog';
import type { CollectionItem } from '../../services/spots/collection';
import { spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { MediaImage } from '../media/MediaImage';
import { Card, Column, Row, Text } from '../ui';
import { ModelSilhouette } from './ModelSilhouette';
import { RarityLabel } from './RarityLabel';

interface CollectionCardProps {
  item: CollectionItem;
  onPress(): void;
}

export function CollectionCard({ item: { model, collected }, onPress }: CollectionCardProps) {
  const { colors } = useTheme();
  const name = formatModelName(model);
  const status = collected ? formatCount(collected.spotCount, 'spot') : 'not spotted';
  return (
    <Card
      label={`${name}, ${RARITY_LABELS[model.rarity]}, ${status}`}
      onPress={onPress}
      style={[styles.card, { borderColor: colors[collected ? model.rarity : 'border'] }]}
    >
      <Column align="center" justify="center" style={styles.picture}>
        {collected ? (
          <MediaImage source={collected.photoUrl} isThumbnail />
        ) : (
          <ModelSilhouette model={model} width="88%" />
        )}
      </Column>
      <Column style={styles.caption}>
        <Row justify="space-between">
          <RarityLabel rarity={model.rarity} />
          {collected && collected.spotCount > 1 && (
            <Text variant="tiny" color="textMuted">
              ×{collected.spotCount}
            </Text>
          )}
        </Row>
        <Text variant="bodyStrong" color={collected ? 'text' : 'textMuted'} numberOfLines={3}>
          {name}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 1.5 },
  picture: { width: '100%', aspectRatio: 1.6 },
  caption: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
