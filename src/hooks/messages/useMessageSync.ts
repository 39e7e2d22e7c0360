import { useEffect, useRef } from 'react';
import { api } from '../../services/api/generated/endpoints';
import { ALL_THREADS, threadListsApi } from '../../services/api/threadLists';
import { useAppDispatch } from '../../store/hooks';
import {
  messageDeleted,
  messageReceived,
  messageSyncStarted,
  threadAccessLost,
} from '../../store/messages/messagesSlice';
import { useServerEvent } from '../useServerEvent';

/** The events of this interval share one refetch of the thread list and the unread count. */
const INBOX_REFETCH_DELAY_MS = 400;

/** Stores incoming messages, and keeps the thread list current whichever screen is open. */
export function useMessageSync(): void {
  const dispatch = useAppDispatch();
  const refetchTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    dispatch(messageSyncStarted());
    const subscription = dispatch(
      threadListsApi.endpoints.threadPages.initiate(ALL_THREADS, { forceRefetch: true }),
    );
    return () => {
      subscription.unsubscribe();
      clearTimeout(refetchTimerRef.current);
    };
  }, [dispatch]);

  function scheduleInboxRefetch(): void {
    refetchTimerRef.current ??= setTimeout(() => {
      refetchTimerRef.current = undefined;
      dispatch(api.util.invalidateTags(['Inbox']));
    }, INBOX_REFETCH_DELAY_MS);
  }

  function refetchThreads(): void {
    dispatch(api.util.invalidateTags(['Threads', 'Inbox']));
  }

  useServerEvent('message:new', message => {
    dispatch(messageReceived(message));
    scheduleInboxRefetch();
  });
  useServerEvent('message:deleted', deletion => {
    dispatch(messageDeleted(deletion));
    scheduleInboxRefetch();
  });
  useServerEvent('thread:read', scheduleInboxRefetch);
  useServerEvent('thread:updated', refetchThreads);
  useServerEvent('thread:removed', ({ threadId }) => {
    dispatch(threadAccessLost(threadId));
    refetchThreads();
  });
}
