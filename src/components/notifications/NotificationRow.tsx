import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getLinkAction } from '../../navigation/deepLinks';
import type { InboxNotification } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { buildAppLink } from '../../utils/appLinks';
import { formatAge } from '../../utils/time';
import { Avatar, Card, Column, Icon, Row, Text } from '../ui';
import { NOTIFICATION_KINDS } from './notificationKinds';

export function NotificationRow({
  notification,
  nowMs,
}: {
  notification: InboxNotification;
  nowMs: number;
}) {
  const { actor, kind, title, body, path, isRead, createdAt } = notification;
  const styles = useStyles();
  const navigation = useNavigation();

  function openSubject(): void {
    const action = getLinkAction(buildAppLink(path));
    if (action) {
      navigation.dispatch(action);
    }
  }

  return (
    <Card
      label={`${isRead ? '' : 'Unread. '}${title}. ${body}`}
      onPress={openSubject}
      style={styles.card}
    >
      <Row gap="md" padding="md">
        <View>
          <Avatar name={actor.displayName} imageUrl={actor.avatarUrl} size={44} />
          <View style={styles.kind}>
            <Icon name={NOTIFICATION_KINDS[kind].icon} size={12} color="accent" />
          </View>
        </View>
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={isRead ? 'textMuted' : 'text'} numberOfLines={2}>
            {body}
          </Text>
        </Column>
        <Column align="flex-end" gap="xs">
          <Text variant="caption" color="textMuted">
            {formatAge(createdAt, nowMs)}
          </Text>
          {!isRead && <Icon name="ellipse" size={11} color="accent" />}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: spacing.sm },
  kind: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
