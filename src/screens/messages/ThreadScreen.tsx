import { Conversation } from '../../components/messages/Conversation';
import { MessageSkeletons } from '../../components/messages/MessageSkeletons';
import { UnavailableThread } from '../../components/messages/UnavailableThread';
import { LoadingScreen } from '../../components/ui';
import { useThreadHistory } from '../../hooks/messages/useThreadHistory';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useGetThreadQuery } from '../../services/api/generated/endpoints';
import { useAppSelector } from '../../store/hooks';
import { selectListedThreads, selectThreadMessages } from '../../store/messages/messageSelectors';

export function ThreadScreen({ route }: RootStackScreenProps<'Thread'>) {
  const { threadId } = route.params;
  const { currentData: fetchedThread, error, refetch } = useGetThreadQuery({ threadId });
  const listedThread = useAppSelector(state =>
    selectListedThreads(state).find(({ id }) => id === threadId),
  );
  const messages = useAppSelector(state => selectThreadMessages(state, threadId));
  const history = useThreadHistory(threadId);
  // Each message refetches the list, so its entry has the more recent read state.
  const thread = listedThread ?? fetchedThread;
  const accessError = [error, history.error].find(isAccessError);

  if (thread && !accessError) {
    return <Conversation key={threadId} thread={thread} messages={messages} history={history} />;
  }
  return accessError || error ? (
    <UnavailableThread error={accessError ?? error} messages={messages} onRetry={refetch} />
  ) : (
    <LoadingScreen title="Chat" error={error} onRetry={refetch} skeleton={<MessageSkeletons />} />
  );
}
