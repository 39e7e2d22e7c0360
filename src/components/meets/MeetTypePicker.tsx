import type { MeetType } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { MEET_TYPE_OPTIONS } from '../../theme/meetTypes';
import { Icon, PressableScale, Row, Text } from '../ui';

export function MeetTypePicker({
  value,
  onChange,
}: {
  value: MeetType;
  onChange(type: MeetType): void;
}) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Type" gap="sm">
      {MEET_TYPE_OPTIONS.map(({ value: type, label, icon, fill }) => {
        const isSelected = type === value;
        return (
          <PressableScale
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.tile, isSelected && { backgroundColor: fill, borderColor: fill }]}
          >
            <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : type} />
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
