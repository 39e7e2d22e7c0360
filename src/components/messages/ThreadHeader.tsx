import { StackActions, useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ThreadSummary } from '../../services/api/generated/endpoints';
import { createThemedStyles, size, spacing } from '../../theme';
import { BackButton, Column, Icon, IconButton, PressableScale, Row, Text } from '../ui';
import { ThreadAvatar } from './ThreadAvatar';
import { describeThread } from './threadLabels';

export function ThreadHeader({ thread }: { thread: ThreadSummary }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function openDetails(): void {
    navigation.navigate('ThreadDetails', { threadId: thread.id });
  }

  function openSubject(): void {
    if (thread.otherUser) {
      navigation.dispatch(StackActions.push('UserProfile', { userId: thread.otherUser.id }));
    } else {
      openDetails();
    }
  }

  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <BackButton />
      <PressableScale onPress={openSubject} style={styles.subject}>
        <ThreadAvatar thread={thread} size={40} />
        <Column flex>
          <Row gap="xs">
            <Text variant="section" numberOfLines={1}>
              {thread.name}
            </Text>
            {thread.isMuted && <Icon name="notifications-off" size={13} color="textMuted" />}
          </Row>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {describeThread(thread)}
          </Text>
        </Column>
      </PressableScale>
      <IconButton
        variant="plain"
        icon="information-circle-outline"
        label="Chat details"
        onPress={openDetails}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  subject: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginLeft: spacing.md,
  },
}));
