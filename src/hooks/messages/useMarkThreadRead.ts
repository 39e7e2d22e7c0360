import { useEffect } from 'react';
import { useServices } from '../../platform/services';
import { api, type ThreadSummary } from '../../services/api/generated/endpoints';
import { selectIsSocketConnected } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHistory } from '../../store/messages/messagesSlice';
import { useIsScreenActive } from '../useIsScreenActive';

/** Marks the stored messages as read while the thread is visible. A reconnect repeats a failed attempt. */
export function useMarkThreadRead({ id: threadId, readSequence }: ThreadSummary): void {
  const dispatch = useAppDispatch();
  const { notifier, crashReporter } = useServices();
  const isActive = useIsScreenActive();
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const sequence = useAppSelector(
    state => selectHistory(state, threadId)?.messages.at(-1)?.sequence ?? 0,
  );
  const shouldMark = isActive && isSocketConnected && sequence > readSequence;

  useEffect(() => {
    if (shouldMark) {
      dispatch(
        api.endpoints.markThreadRead.initiate({ threadId, body: { sequence } }, { track: false }),
      );
      notifier.cancelNotification(`threads/${threadId}`).catch(crashReporter.reportError);
    }
  }, [dispatch, notifier, crashReporter, shouldMark, threadId, sequence]);
}
