import { useState } from 'react';
import { RecipientPicker } from '../../components/messages/RecipientPicker';
import {
  ActionBar,
  ComposerInput,
  Icon,
  IconButton,
  KeyboardScreen,
  LoadingScreen,
  OfflineBanner,
  Row,
  RowSkeletons,
  ScreenHeader,
  Text,
  useToast,
} from '../../components/ui';
import { useSelection } from '../../hooks/messages/useSelection';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import {
  useGetMeetQuery,
  type MeetSummary,
  type ThreadSummary,
  type UserSummary,
} from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shareMeet } from '../../store/messages/shareMeet';
import { MEET_TYPES } from '../../theme/meetTypes';
import { formatCount } from '../../utils/text';

const TITLE = 'Send in a message';

export function ShareMeetScreen({ navigation, route }: RootStackScreenProps<'ShareMeet'>) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { showToast, showError } = useToast();
  const { currentData: meet, error, refetch } = useGetMeetQuery({ meetId: route.params.meetId });
  const threads = useSelection<ThreadSummary>();
  const users = useSelection<UserSummary>();
  const [note, setNote] = useState('');
  const [isSending, setIsSending] = useState(false);

  async function sendMeet(sharedMeet: MeetSummary): Promise<void> {
    const threadIds = threads.items.map(({ id }) => id);
    const userIds = users.items.map(({ id }) => id);
    setIsSending(true);
    try {
      const threadCount = await dispatch(shareMeet({ meet: sharedMeet, note, threadIds, userIds }));
      showToast(
        isOnline
          ? `Shared in ${formatCount(threadCount, 'chat')}.`
          : 'It will send when you reconnect.',
      );
      navigation.goBack();
    } catch (sendError) {
      showError(sendError);
      setIsSending(false);
    }
  }

  if (!meet || isAccessError(error)) {
    return (
      <LoadingScreen title={TITLE} error={error} onRetry={refetch} skeleton={<RowSkeletons />} />
    );
  }
  return (
    <KeyboardScreen>
      <ScreenHeader title={TITLE} backIcon="close" />
      <OfflineBanner />
      <RecipientPicker threads={threads} users={users} />
      <ActionBar>
        <Row gap="sm">
          <Icon name={MEET_TYPES[meet.type].icon} size={16} color={meet.type} />
          <Text variant="bodyStrong" numberOfLines={1}>
            {meet.title}
          </Text>
        </Row>
        {meet.visibility === 'followers' && (
          <Text variant="caption" color="textMuted">
            Only the host's followers can open this meet.
          </Text>
        )}
        <Row gap="sm" align="flex-end">
          <ComposerInput
            label="Note"

            placeholder="Add a note"
            maxLength={LIMITS.textLength}
            value={note}
            onChangeText={setNote}
          />
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send"
            disabled={isSending || threads.items.length + users.items.length === 0}
            onPress={() => sendMeet(meet)}
          />
        </Row>
      </ActionBar>
    </KeyboardScreen>
  );
}
