import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, size, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface ChipProps extends Omit<ChipOption<never>, 'value'> {
  /** Undefined for a chip that acts as a button. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, iconColor = 'text', isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onPrimary' : iconColor} />}
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Scrolls in one line from edge to edge, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.scrollingGroup : styles.wrappingGroup]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  target: { minHeight: size.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    ...elevation,
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrappingGroup: { flexWrap: 'wrap' },
  scrollingGroup: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  scrollView: { flexGrow: 0, flexShrink: 0 },
}));
