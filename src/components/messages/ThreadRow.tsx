import { useNavigation } from '@react-navigation/native';
import type { ThreadSummary } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/messages/messagesSlice';
import { selectUnsentMessages } from '../../store/messages/outgoingMessages';
import { setThreadMuted } from '../../store/messages/threadMuting';
import { createThemedStyles, spacing, type ColorName } from '../../theme';
import { formatThreadTime } from '../../utils/messageTime';
import { joinDetails } from '../../utils/text';
import { Column, CountBadge, Icon, PressableScale, Row, Text, useDialogs, useToast } from '../ui';
import { ThreadAvatar } from './ThreadAvatar';
import { describeContent, describeLastMessage } from './threadLabels';

interface Preview {
  prefix?: { label: string; color: ColorName };
  text: string;
}

/** What is still on the phone takes precedence over the server's last message. */
function usePreview(thread: ThreadSummary): Preview {
  const me = useAppSelector(selectMe);
  const draft = useAppSelector(state => selectDraft(state, thread.id));
  const unsentMessage = useAppSelector(selectUnsentMessages)
    .filter(({ threadId }) => threadId === thread.id)
    .at(-1);

  if (unsentMessage) {
    return {
      prefix: unsentMessage.error
        ? { label: 'Failed', color: 'danger' }
        : { label: 'Pending', color: 'warning' },
      text: describeContent({ text: unsentMessage.text, mediaType: unsentMessage.media?.type }),
    };
  }
  return draft
    ? { prefix: { label: 'Draft', color: 'accent' }, text: describeContent({ text: draft }) }
    : { text: describeLastMessage(thread, me.id) };
}

export function ThreadRow({ thread, nowMs }: { thread: ThreadSummary; nowMs: number }) {
  const { id: threadId, name, isMuted, unreadCount } = thread;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { showError } = useToast();
  const { prefix, text } = usePreview(thread);
  const time = formatThreadTime(thread.lastMessage?.sentAt ?? thread.activeAt, nowMs);
  const isHighlighted = unreadCount > 0 && !isMuted;

  function openMenu(): void {
    showMenu(name, [
      {
        label: isMuted ? 'Unmute' : 'Mute',
        icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
        onPress: () => dispatch(setThreadMuted(threadId, !isMuted)).catch(showError),
      },
      {
        label: 'Chat details',
        icon: 'information-circle-outline',
        onPress: () => navigation.navigate('ThreadDetails', { threadId }),
      },
    ]);
  }

  return (
    <PressableScale
      aria-label={joinDetails(
        name,
        unreadCount > 0 && `${unreadCount} unread`,
        isMuted && 'Muted',
        prefix?.label,
        text,
        time,
      )}
      onPress={() => navigation.navigate('Thread', { threadId })}
      onLongPress={openMenu}
      style={styles.row}
    >
      <ThreadAvatar thread={thread} size={52} />
      <Column flex justify="center" style={styles.content}>
        <Row gap="sm">
          <Row flex gap="xs">
            <Text variant="button" numberOfLines={1}>
              {name}
            </Text>
            {isMuted && <Icon name="notifications-off" size={13} color="textMuted" />}
          </Row>
          <Text
            variant={isHighlighted ? 'label' : 'caption'}
            color={isHighlighted ? 'accent' : 'textMuted'}
          >
            {time}
          </Text>
        </Row>
        <Row gap="sm">
          <Column flex>
            <Text color={isHighlighted ? 'text' : 'textMuted'} numberOfLines={1}>
              {prefix && (
                <Text variant="bodyStrong" color={prefix.color}>{`${prefix.label}: `}</Text>
              )}
              {text}
            </Text>
          </Column>
          <CountBadge count={unreadCount} style={[styles.badge, isMuted && styles.mutedBadge]} />
        </Row>
      </Column>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    minHeight: 76,
    gap: 2,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: isDark ? colors.surface : colors.border,
  },
  badge: { minWidth: 21, minHeight: 21, backgroundColor: colors.primary },
  mutedBadge: { backgroundColor: isDark ? colors.surfaceRaised : colors.textMuted },
}));
