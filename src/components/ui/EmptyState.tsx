import { StyleSheet } from 'react-native';
import { isAccessError } from '../../services/api/apiError';
import type { BodyStyle } from '../../services/api/generated/endpoints';
import { getErrorMessage } from '../../services/errorMessages';
import { spacing, useTheme } from '../../theme';
import { BRAND_PAINT } from '../../theme/garage';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Draws a car above the text. A small area uses `icon` instead. */
  bodyStyle?: BodyStyle;
  icon?: IconName;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({ title, message, bodyStyle, icon, action }: EmptyStateProps) {
  const { colors, isDark } = useTheme();
  return (
    <Column align="center" justify="center" gap="sm" padding="xl" style={styles.container}>
      {bodyStyle && (
        <Column align="center" justify="center" style={styles.artwork}>
          <Glow color={colors.primary} opacity={isDark ? 0.5 : 0.22} />
          <CarArtwork bodyStyle={bodyStyle} paint={BRAND_PAINT} />
        </Column>
      )}
      {icon && <IconCircle name={icon} size={64} />}
      <Text role="heading" variant={bodyStyle ? 'heading' : 'section'} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const message = getErrorMessage(error);
  return isAccessError(error) ? (
    <EmptyState icon="eye-off-outline" title="Not available" message={message} />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Couldn't load this"
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  artwork: { width: '100%', maxWidth: 300, height: 160 },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md },
});
