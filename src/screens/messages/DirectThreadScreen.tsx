import { useCallback, useEffect, useState } from 'react';
import { MessageSkeletons } from '../../components/messages/MessageSkeletons';
import { LoadingScreen } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { resolveDirectThreadId } from '../../store/messages/directThreads';

export function DirectThreadScreen({ navigation, route }: RootStackScreenProps<'DirectThread'>) {
  const { userId } = route.params;
  const dispatch = useAppDispatch();
  const [threadId, setThreadId] = useState<string>();
  const [error, setError] = useState<unknown>();

  const resolveThread = useCallback(() => {
    setError(undefined);
    dispatch(resolveDirectThreadId(userId)).then(setThreadId, setError);
  }, [dispatch, userId]);

  useEffect(resolveThread, [resolveThread]);
  // In an effect, so that a response that arrives after the user went back opens nothing.
  useEffect(() => {
    if (threadId) {
      navigation.replace('Thread', { threadId });
    }
  }, [navigation, threadId]);

  return (
    <LoadingScreen
      title="Chat"
      error={error}
      onRetry={resolveThread}
      skeleton={<MessageSkeletons />}
    />
  );
}
