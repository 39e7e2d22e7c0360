import { StackActions, useNavigation } from '@react-navigation/native';
import { View, type ViewStyle } from 'react-native';
import { useMessageMenu } from '../../hooks/messages/useMessageMenu';
import { createThemedStyles, size, spacing } from '../../theme';
import { formatMessageTime } from '../../utils/messageTime';
import { Avatar, PressableScale, Row, Text } from '../ui';
import { MediaBubble } from './MediaBubble';
import { MeetBubble } from './MeetBubble';
import type { MessageRowModel } from './messageRows';
import { MessageStatus } from './MessageStatus';
import { TextBubble } from './TextBubble';

const AVATAR_SIZE = 32;
export const BUBBLE_RADIUS = 20;
const JOINED_RADIUS = 6;

interface MessageRowProps {
  row: MessageRowModel;
  /** True in a group or a club chat. */
  showsSenders: boolean;
  gallery: string[];
  nowMs: number;
}

/** The corners on the sender's side are tight, except at the top of a run. */
function getShapeStyle(isOwn: boolean, isRunStart: boolean): ViewStyle {
  const topRadius = isRunStart ? BUBBLE_RADIUS : JOINED_RADIUS;
  return isOwn
    ? {
        borderRadius: BUBBLE_RADIUS,
        borderTopRightRadius: topRadius,
        borderBottomRightRadius: JOINED_RADIUS,
      }
    : {
        borderRadius: BUBBLE_RADIUS,
        borderTopLeftRadius: topRadius,
        borderBottomLeftRadius: JOINED_RADIUS,
      };
}

export function MessageRow({ row, showsSenders, gallery, nowMs }: MessageRowProps) {
  const { message, hasTimeLabel, isFirstUnread, isRunStart, isRunEnd, hasStatus } = row;
  const { sender, isOwn, text, media, hasMeet, meet } = message;
  const styles = useStyles();
  const navigation = useNavigation();
  const openMenu = useMessageMenu();
  const hasSender = showsSenders && !isOwn;
  const bubbleProps = {
    shapeStyle: getShapeStyle(isOwn, isRunStart),
    onLongPress: () => openMenu(message),
  };

  return (
    <View style={[styles.row, isRunStart && styles.runStart]}>
      {hasTimeLabel && (
        <Text variant="overline" color="textMuted" align="center" style={styles.timeLabel}>
          {formatMessageTime(message.sentAt, nowMs)}
        </Text>
      )}
      {isFirstUnread && (
        <Row gap="md" style={styles.unreadLabel}>
          <View style={styles.unreadLine} />
          <Text variant="overline" color="accent">
            New messages
          </Text>
          <View style={styles.unreadLine} />
        </Row>
      )}
      <View
        style={[
          styles.bubbles,
          isOwn ? styles.own : styles.incoming,
          hasSender && styles.besideAvatar,
        ]}
      >
        {hasSender && isRunStart && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {sender.displayName}
          </Text>
        )}
        {media && (
          <MediaBubble
            {...bubbleProps}
            media={media}
            senderName={sender.displayName}
            gallery={gallery}
          />
        )}
        {hasMeet && <MeetBubble {...bubbleProps} meet={meet} nowMs={nowMs} />}
        {text ? (
          <TextBubble
            {...bubbleProps}
            shapeStyle={getShapeStyle(isOwn, isRunStart && !media && !hasMeet)}
            text={text}
            senderName={sender.displayName}
            isOwn={isOwn}
          />
        ) : null}
        {hasStatus && <MessageStatus message={message} />}
      </View>
      {hasSender && isRunEnd && (
        <PressableScale
          aria-label={`${sender.displayName}'s profile`}
          onPress={() =>
            navigation.dispatch(StackActions.push('UserProfile', { userId: sender.id }))
          }
          style={styles.avatarTarget}
        >
          <Avatar name={sender.displayName} imageUrl={sender.avatarUrl} size={AVATAR_SIZE} />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: 3 },
  runStart: { paddingTop: 10 },
  timeLabel: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  unreadLabel: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  unreadLine: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.accent },
  bubbles: { gap: 3 },
  own: { alignItems: 'flex-end', marginLeft: '18%' },
  incoming: { alignItems: 'flex-start', marginRight: '18%' },
  besideAvatar: { marginLeft: AVATAR_SIZE + spacing.sm, marginRight: '10%' },
  avatarTarget: {
    position: 'absolute',
    left: spacing.lg + AVATAR_SIZE - size.touchTarget,
    bottom: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
}));
