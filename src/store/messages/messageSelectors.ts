import { createSelector } from '@reduxjs/toolkit';
import type { LocalMedia } from '../../platform/media';
import type { ApiError } from '../../services/api/apiError';
import type {
  Me,
  Message,
  ThreadSummary,
  UserSummary,
} from '../../services/api/generated/endpoints';
import { ALL_THREADS, threadListsApi } from '../../services/api/threadLists';
import { selectMe } from '../account/accountSlice';
import type { RootState } from '../rootReducer';
import { selectHistory } from './messagesSlice';
import { selectUnsentMessages, type UnsentMessage } from './outgoingMessages';

/** A message as a thread shows it, whether it comes from the server or from the outbox. */
export interface ThreadMessage extends Pick<
  Message,
  'id' | 'threadId' | 'text' | 'hasMeet' | 'meet' | 'sentAt'
> {
  /** Null until the server has stored the message. */
  sequence: number | null;
  sender: Omit<UserSummary, 'handle'>;
  isOwn: boolean;
  /** `uri` is a server media url or a local uri. */
  media: Omit<LocalMedia, 'sizeBytes'> | null;
  status: 'sent' | 'pending' | 'failed';
  error?: ApiError;
}

function convertStoredMessage({ media, ...message }: Message, me: Me): ThreadMessage {
  return {
    ...message,
    isOwn: message.senderId === me.id,
    media: media && { ...media, uri: media.url },
    status: 'sent',
  };
}

function convertUnsentMessage(message: UnsentMessage, me: Me): ThreadMessage {
  const { id, threadId, text = null, media = null, meet = null, queuedAt, error } = message;
  return {
    id,
    threadId,
    sequence: null,
    sender: me,
    isOwn: true,
    text,
    media,
    meet,
    hasMeet: meet !== null,
    sentAt: queuedAt,
    status: error ? 'failed' : 'pending',
    error,
  };
}

/** The stored messages, followed by the unsent ones. */
export const selectThreadMessages = createSelector(
  [
    selectHistory,
    selectUnsentMessages,
    selectMe,
    (_state: RootState, threadId: string) => threadId,
  ],
  (history, unsentMessages, me, threadId): ThreadMessage[] => {
    const storedMessages = history?.messages ?? [];
    // message:new can arrive before the acknowledgement that removes the write.
    const storedIds = new Set(storedMessages.map(({ id }) => id));
    return [
      ...storedMessages.map(message => convertStoredMessage(message, me)),
      ...unsentMessages
        .filter(message => message.threadId === threadId && !storedIds.has(message.id))
        .map(message => convertUnsentMessage(message, me)),
    ];
  },
);

/** The loaded part of the thread list, which is also available offline. */
export const selectListedThreads = createSelector(
  [threadListsApi.endpoints.threadPages.select(ALL_THREADS)],
  ({ data }): ThreadSummary[] => data?.pages.flatMap(page => page.items) ?? [],
);
