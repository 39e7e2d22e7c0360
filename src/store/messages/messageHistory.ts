import { isAccessError } from '../../services/api/apiError';
import { api, type MessagePage } from '../../services/api/generated/endpoints';
import { writesRemoved } from '../outbox/outboxSlice';
import type { AppThunk } from '../store';
import {
  historyRefreshed,
  messageDeleted,
  olderMessagesLoaded,
  selectHistory,
  threadAccessLost,
} from './messagesSlice';

const PAGE_SIZE = 50;
/** After a longer absence the history restarts from the newest messages, and the rest loads by scrolling. */
const MAX_MISSED_MESSAGE_COUNT = 250;

function fetchMessagePage(
  threadId: string,
  params: { cursor?: number; limit: number },
): AppThunk<Promise<MessagePage>> {
  return async (dispatch, _getState, { http }) => {
    try {
      return await http.sendRequest<MessagePage>({ url: `/threads/${threadId}/messages`, params });
    } catch (error) {
      if (isAccessError(error)) {
        dispatch(threadAccessLost(threadId));
      }
      throw error;
    }
  };
}

/**
 * Fetches from the newest message back to the oldest stored one. That adds what was missed, and drops
 * what was deleted or hidden meanwhile.
 */
export function refreshHistory(threadId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getStoredMessages = () => selectHistory(getState(), threadId)?.messages ?? [];
    const knownSequence = getStoredMessages().at(-1)?.sequence ?? 0;

    let page = await dispatch(fetchMessagePage(threadId, { limit: PAGE_SIZE }));
    const messages = [...page.items];
    while (page.nextCursor !== null) {
      const storedMessages = getStoredMessages();
      const cursor = Number(page.nextCursor);
      const remainingCount = cursor - (storedMessages[0]?.sequence ?? cursor);
      if (
        remainingCount <= 0 ||
        messages.length >= storedMessages.length + MAX_MISSED_MESSAGE_COUNT
      ) {
        break;
      }
      const limit = Math.min(remainingCount, PAGE_SIZE);
      page = await dispatch(fetchMessagePage(threadId, { cursor, limit }));
      messages.push(...page.items);
    }
    dispatch(
      historyRefreshed({ threadId, messages, hasOlder: page.nextCursor !== null, knownSequence }),
    );
  };
}

export function loadOlderMessages(threadId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cursor = selectHistory(getState(), threadId)?.messages[0]?.sequence;
    if (cursor === undefined) {
      await dispatch(refreshHistory(threadId));
      return;
    }
    const { items, nextCursor } = await dispatch(
      fetchMessagePage(threadId, { cursor, limit: PAGE_SIZE }),
    );
    dispatch(
      olderMessagesLoaded({ threadId, messages: items, hasOlder: nextCursor !== null, cursor }),
    );
  };
}

export function deleteMessage(threadId: string, messageId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // If only the acknowledgement was lost, the queued write would restore the message.
    dispatch(writesRemoved([messageId]));
    await dispatch(api.endpoints.deleteMessage.initiate({ threadId, messageId })).unwrap();
    dispatch(messageDeleted({ threadId, messageId }));
  };
}
