import { View } from 'react-native';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { PAINTS } from '../../theme/garage';
import { Field, PressableScale } from '../ui';

export function PaintPicker({ value, onChange }: { value: string; onChange(paint: string): void }) {
  const styles = useStyles();
  return (
    <Field label="Paint">
      <View role="radiogroup" aria-label="Paint" style={styles.grid}>
        {Object.entries(PAINTS).map(([name, paint]) => (
          <PressableScale
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={paint === value}
            onPress={() => onChange(paint)}
            style={[styles.ring, paint === value && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: paint }]} />
          </PressableScale>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  ring: {
    width: size.touchTarget,
    height: size.touchTarget,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedRing: { borderColor: colors.accent },
  swatch: { flex: 1, borderRadius: radius.round, borderWidth: 1, borderColor: colors.border },
}));
