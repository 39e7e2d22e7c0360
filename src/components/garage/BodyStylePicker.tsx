import { View } from 'react-native';
import type { BodyStyle } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { BODY_STYLES } from '../../theme/garage';
import { CarArtwork } from '../artwork/CarArtwork';
import { Field, PressableScale, Text } from '../ui';

interface BodyStylePickerProps {
  value: BodyStyle;
  paint: string;
  onChange(bodyStyle: BodyStyle): void;
}

export function BodyStylePicker({ value, paint, onChange }: BodyStylePickerProps) {
  const styles = useStyles();
  return (
    <Field label="Body style">
      <View role="radiogroup" aria-label="Body style" style={styles.grid}>
        {BODY_STYLES.map(option => (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.tile, option.value === value && styles.selectedTile]}
          >
            <CarArtwork bodyStyle={option.value} paint={paint} width="88%" />
            <Text
              variant="tiny"
              color={option.value === value ? 'accent' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </PressableScale>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: '21%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
