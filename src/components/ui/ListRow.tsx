import { Children, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { createThemedStyles, size, spacing, useTheme, type ColorName } from '../../theme';
import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isDestructive?: boolean;
  leading?: ReactNode;
  /** Sits outside the pressable area, so it may hold buttons. Defaults to a chevron; null hides that. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  isDestructive,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <IconCircle name={icon} color={isDestructive ? 'danger' : iconColor} />}
      <Column flex>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <PressableScale onPress={() => onPress()} style={styles.content}>
          {content}
          {trailing === undefined && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </PressableScale>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onPrimary}
          trackColor={{ true: colors.primary, false: colors.textMuted }}
        />
      }
    />
  );
}

/** Rows in one card, with dividers between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="overline" color="textMuted">
          {title}
        </Text>
      ) : null}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={[styles.groupedRow, index > 0 && styles.divider]}>{row}</View>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  groupedRow: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
