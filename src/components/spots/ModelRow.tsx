import type { CatalogModel } from '../../services/api/generated/endpoints';
import { formatModelName, formatProductionYears } from '../../services/spots/catalog';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { CarSilhouette } from '../artwork/CarArtwork';
import { Column, PressableScale, Row, Text } from '../ui';
import { RarityLabel } from './RarityLabel';

export function ModelRow({ model, onPress }: { model: CatalogModel; onPress(): void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <CarSilhouette bodyStyle={model.bodyStyle} paint={colors[model.rarity]} width={68} />
      <Column flex>
        <Text variant="bodyStrong">{formatModelName(model)}</Text>
        <Row style={styles.details}>
          <RarityLabel rarity={model.rarity} />
          <Text variant="caption" color="textMuted">
            {formatProductionYears(model)}
          </Text>
        </Row>
      </Column>
      <Text variant="figureSmall" color={model.rarity}>
        +{model.points}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  details: { flexWrap: 'wrap', columnGap: spacing.sm, marginTop: 2 },
}));
