import { View } from 'react-native';
import type { LiveryId } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, PressableScale, Row, Text } from '../ui';
import { LIVERIES, LiveryArtwork, PLAIN_LIVERY } from './LiveryArtwork';

interface LiveryGridProps {
  selectedId: LiveryId | null;
  onSelect(liveryId: LiveryId | null): void;
}

export function LiveryGrid({ selectedId, onSelect }: LiveryGridProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Livery" style={styles.grid}>
      {[...LIVERIES, PLAIN_LIVERY].map(livery => {
        const isSelected = livery.id === selectedId;
        return (
          <PressableScale
            key={livery.name}
            role="radio"
            aria-checked={isSelected}
            aria-label={livery.name}
            onPress={() => onSelect(livery.id)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.swatch}>
                <LiveryArtwork livery={livery} />
              </View>
            </View>
            <Row gap="xs" justify="center">
              {isSelected && <Icon name="checkmark-circle" size={15} color="accent" />}
              <Text variant="label" color={isSelected ? 'accent' : 'text'} numberOfLines={1}>
                {livery.name}
              </Text>
            </Row>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -5 },
  option: { width: '33.33%', gap: 2, paddingHorizontal: 1 },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.background, borderRadius: radius.card },
  selectedRing: { borderColor: colors.accent },
  swatch: { aspectRatio: 1.3, borderRadius: radius.field, overflow: 'hidden' },
}));
