import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { selectHasStorageError, selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { radius, size, spacing, useTheme } from '../../theme';
import { TONES, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  actions = [],
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <Row
      role="alert"
      gap="sm"
      paddingHorizontal="md"
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={18} color={content} />
      <Column flex style={styles.message}>
        <Text variant="label" color={content}>
          {message}
        </Text>
      </Column>
      {actions.map(({ label, onPress }) => (
        <PressableScale key={label} onPress={() => onPress()} style={styles.action}>
          <Text variant="label" color={content} style={styles.actionLabel}>
            {label}
          </Text>
        </PressableScale>
      ))}
    </Row>
  );
}

/** Shown under a screen's header while the phone is offline or cannot save. */
export function OfflineBanner({
  message = "You're offline. Showing what was saved.",
}: {
  message?: string;
}) {
  const isOnline = useAppSelector(selectIsOnline);
  const hasStorageError = useAppSelector(selectHasStorageError);
  if (hasStorageError) {
    return (
      <Banner
        tone="danger"
        message="Can't save to this phone. Free up some storage."
        style={styles.inset}
      />
    );
  }
  return isOnline ? null : (
    <Banner icon="cloud-offline-outline" message={message} style={styles.inset} />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.field },
  message: { paddingVertical: 10 },
  action: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
