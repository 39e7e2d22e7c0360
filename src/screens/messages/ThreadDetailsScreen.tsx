import { GroupMembers } from '../../components/messages/GroupMembers';
import { ThreadAvatar } from '../../components/messages/ThreadAvatar';
import { describeThread } from '../../components/messages/threadLabels';
import {
  Column,
  ListRow,
  LoadingScreen,
  OfflineBanner,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  SwitchRow,
  Text,
  useToast,
} from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useGetThreadQuery } from '../../services/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { setThreadMuted } from '../../store/messages/threadMuting';

const TITLE = 'Chat details';

export function ThreadDetailsScreen({ navigation, route }: RootStackScreenProps<'ThreadDetails'>) {
  const { threadId } = route.params;
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { currentData: thread, error, refetch } = useGetThreadQuery({ threadId });

  if (!thread || isAccessError(error)) {
    return <LoadingScreen title={TITLE} error={error} onRetry={refetch} />;
  }
  const { kind, otherUser, clubId } = thread;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <OfflineBanner />
      <ScrollContent onRefresh={refetch}>
        <Column align="center" gap="md" padding="sm">
          <ThreadAvatar thread={thread} size={88} />
          <Column align="center">
            <Text role="heading" variant="heading" align="center">
              {thread.name}
            </Text>
            <Text color="textMuted">{describeThread(thread)}</Text>
          </Column>
        </Column>
        <RowGroup>
          <SwitchRow
            title="Mute"
            subtitle="No notifications from this chat"
            icon="notifications-off-outline"
            value={thread.isMuted}
            onChange={isMuted => dispatch(setThreadMuted(threadId, isMuted)).catch(showError)}
          />
          {kind === 'group' && (
            <ListRow
              title="Rename group"
              icon="pencil-outline"
              onPress={() => navigation.navigate('RenameGroup', { group: thread })}
            />
          )}
          {otherUser && (
            <ListRow
              title="View profile"
              subtitle="See their cars, or block or report them"
              icon="person-outline"
              onPress={() => navigation.push('UserProfile', { userId: otherUser.id })}
            />
          )}
          {clubId !== null && (
            <ListRow
              title="Members"
              icon="people-outline"
              onPress={() => navigation.push('ClubMembers', { clubId })}
            />
          )}
          {clubId !== null && (
            <ListRow
              title="View club"
              subtitle="Leaving the club also leaves this chat"
              icon="shield-outline"
              onPress={() => navigation.push('ClubDetail', { clubId })}
            />
          )}
        </RowGroup>
        {kind === 'group' && <GroupMembers group={thread} />}
      </ScrollContent>
    </Screen>
  );
}
