import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

type BackIcon = 'chevron-back' | 'close';

export function BackButton({
  icon = 'chevron-back',
  variant,
}: {
  icon?: BackIcon;
  variant?: IconButtonProps['variant'];
}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icon}
      label={icon === 'close' ? 'Close' : 'Back'}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, actions, backIcon }: HeaderProps & { backIcon?: BackIcon }) {
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton icon={backIcon} />
      <Column flex>
        <Text
          role={title ? 'heading' : undefined}
          variant="section"
          align="center"
          numberOfLines={1}
        >
          {title}
        </Text>
      </Column>
      <Row gap="sm" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

/** The large header of a tab. */
export function TabHeader({ title, subtitle, actions }: HeaderProps & { subtitle?: string }) {
  return (
    <Row gap="sm" style={styles.header}>
      <Column flex>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

/** Back and `actions` over the map or photo of a full-bleed screen. Give the actions the overlay variant. */
export function FloatingHeader({ actions }: Pick<HeaderProps, 'actions'>) {
  const insets = useSafeAreaInsets();
  return (
    <Row
      justify="space-between"
      style={[styles.header, styles.floatingHeader, { top: insets.top }]}
    >
      <BackButton variant="overlay" />
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.header, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  floatingHeader: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  actions: { minWidth: size.touchTarget },
});
