import { createSelector } from '@reduxjs/toolkit';
import { v4 as generateId } from 'uuid';
import type { LocalMedia } from '../../platform/media';
import type { ApiError } from '../../services/api/apiError';
import { getServerTimeMs } from '../account/accountSlice';
import {
  selectOutboxEntries,
  writeQueued,
  writeRetried,
  writesRemoved,
} from '../outbox/outboxSlice';
import type { AppThunk } from '../store';
import { keepMedia, releaseMedia, uploadMedia } from '../uploads/uploadMedia';
import { uploadRemoved } from '../uploads/uploadsSlice';
import { messageReceived } from './messagesSlice';
import type { MessageContent, MessageWrite } from './messageWrite';

export interface UnsentMessage extends MessageWrite {
  /** Set once the server has refused the message. */
  error?: ApiError;
}

export const selectUnsentMessages = createSelector(
  [selectOutboxEntries],
  (entries): UnsentMessage[] =>
    entries.flatMap(({ write, error }) =>
      write.kind === 'sendMessage' ? { ...write, error } : [],
    ),
);

export function queueMessage(threadId: string, content: MessageContent): AppThunk {
  return (dispatch, getState) => {
    const id = generateId();
    const queuedAt = new Date(getServerTimeMs(getState())).toISOString();
    dispatch(
      writeQueued({
        recordId: id,
        queue: `thread/${threadId}`,
        dependencyIds: [],
        write: { kind: 'sendMessage', id, threadId, queuedAt, ...content },
      }),
    );
  };
}

/** Queues one message for each picked file, or none if a file cannot be copied to app storage. */
export function queueAttachments(
  threadId: string,
  attachments: LocalMedia[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const keptAttachments = await Promise.all(attachments.map(media => dispatch(keepMedia(media))));
    keptAttachments.forEach(media => dispatch(queueMessage(threadId, { media })));
  };
}

export function retryMessage(messageId: string): AppThunk {
  return (dispatch, getState) => {
    const message = selectUnsentMessages(getState()).find(({ id }) => id === messageId);
    if (message?.media && message.error?.code === 'media_not_attachable') {
      dispatch(uploadRemoved(message.media.uri));
    }
    dispatch(writeRetried(messageId));
  };
}

/** Removes a message from the outbox, then deletes its file. */
export function removeUnsentMessage(messageId: string): AppThunk {
  return (dispatch, getState) => {
    const message = selectUnsentMessages(getState()).find(({ id }) => id === messageId);
    dispatch(writesRemoved([messageId]));
    if (message?.media) {
      dispatch(releaseMedia(message.media.uri));
    }
  };
}

export function sendMessageWrite({
  id,
  threadId,
  text,
  media,
  meet,
}: MessageWrite): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    const upload = media && (await dispatch(uploadMedia(media.uri)));
    const message = await realtime.sendRequest('message:send', {
      id,
      threadId,
      text,
      mediaUrl: upload?.url,
      meetId: meet?.id,
    });
    dispatch(messageReceived(message));
    dispatch(removeUnsentMessage(id));
  };
}
