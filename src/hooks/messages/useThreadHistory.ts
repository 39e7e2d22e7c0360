import { useCallback, useEffect, useState } from 'react';
import { selectIsOnline, selectIsSocketConnected } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadOlderMessages, refreshHistory } from '../../store/messages/messageHistory';
import { selectHistory, threadClosed, threadOpened } from '../../store/messages/messagesSlice';
import { useIsScreenActive } from '../useIsScreenActive';
import { useRuntime } from '../useRuntime';
import { useServerEvent } from '../useServerEvent';

export interface ThreadHistory {
  isLoaded: boolean;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  /** The failure of the last refresh. */
  error: unknown;
  refreshMessages(): void;
  loadOlderPage(): Promise<void>;
}

/** Keeps a thread's stored history complete while its screen is visible. */
export function useThreadHistory(threadId: string): ThreadHistory {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const isActive = useIsScreenActive();
  const isOnline = useAppSelector(selectIsOnline);
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const history = useAppSelector(state => selectHistory(state, threadId));
  const [error, setError] = useState<unknown>();
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);

  const refreshMessages = useCallback(() => {
    setError(undefined);
    dispatch(refreshHistory(threadId)).catch(setError);
  }, [dispatch, threadId]);

  useEffect(() => {
    dispatch(threadOpened(threadId));
    return () => {
      dispatch(threadClosed(threadId));
    };
  }, [dispatch, threadId]);

  // The connection flags are dependencies so that each reconnect fetches what was missed.
  useEffect(() => {
    if (isActive) {
      refreshMessages();
    }
  }, [refreshMessages, isActive, isOnline, isSocketConnected]);

  // A server process that stops between a commit and its broadcast leaves a gap in the sequence.
  useServerEvent('message:new', message => {
    const storedMessages = selectHistory(store.getState(), threadId)?.messages ?? [];
    const hasGap =
      message.sequence > 1 &&
      !storedMessages.some(({ sequence }) => sequence === message.sequence - 1);
    if (message.threadId === threadId && hasGap) {
      refreshMessages();
    }
  });

  async function loadOlderPage(): Promise<void> {
    if (!history?.hasOlder || isLoadingOlder) {
      return;
    }
    setIsLoadingOlder(true);
    try {
      await dispatch(loadOlderMessages(threadId));
    } finally {
      setIsLoadingOlder(false);
    }
  }

  return {
    isLoaded: history !== undefined,
    hasOlder: history?.hasOlder ?? false,
    isLoadingOlder,
    error,
    refreshMessages,
    loadOlderPage,
  };
}
