import { View } from 'react-native';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <PressableScale
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                style={styles.label}
              >
                {segment.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, elevation }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: isDark ? colors.surface : colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: size.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field - 3,
  },
  selectedSegment: { boxShadow: elevation.boxShadow, backgroundColor: colors.surfaceRaised },
  label: { fontSize: 14, maxWidth: '100%' },
}));
