import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, IconCircle, type IconName } from './Icon';
import { Column } from './Layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface CardOption<Value> {
  value: Value;
  label: string;
  description: string;
  icon: IconName;
}

interface OptionCardsProps<Value> {
  label: string;
  options: CardOption<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** A radio group for a choice that needs an explanation. */
export function OptionCards<Value>({ label, options, value, onChange }: OptionCardsProps<Value>) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <IconCircle name={option.icon} />
            <Column flex>
              <Text variant="bodyStrong">{option.label}</Text>
              <Text variant="caption" color="textMuted">
                {option.description}
              </Text>
            </Column>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          </PressableScale>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
}));
