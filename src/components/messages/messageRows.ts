import { isSameDay } from 'date-fns';
import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { MINUTE_MS } from '../../utils/time';

const TIME_LABEL_INTERVAL_MS = 30 * MINUTE_MS;

/** A message and its layout. A run is one sender's consecutive messages with no label between them. */
export interface MessageRowModel {
  message: ThreadMessage;
  hasTimeLabel: boolean;
  isFirstUnread: boolean;
  isRunStart: boolean;
  isRunEnd: boolean;
  hasStatus: boolean;
}

function needsTimeLabel({ sentAt }: ThreadMessage, previous: ThreadMessage | undefined): boolean {
  return (
    !previous ||
    !isSameDay(sentAt, previous.sentAt) ||
    Date.parse(sentAt) - Date.parse(previous.sentAt) >= TIME_LABEL_INTERVAL_MS
  );
}

/** The first message of another member after `readSequence` is marked as the first unread one. */
export function buildMessageRows(
  messages: ThreadMessage[],
  readSequence: number,
): MessageRowModel[] {
  const firstUnread = messages.find(
    ({ isOwn, sequence }) => !isOwn && (sequence ?? 0) > readSequence,
  );

  function isRunStart(index: number): boolean {
    const message = messages[index];
    const previous = messages[index - 1];
    return (
      !message ||
      message === firstUnread ||
      message.sender.id !== previous?.sender.id ||
      needsTimeLabel(message, previous)
    );
  }

  return messages.map((message, index) => ({
    message,
    hasTimeLabel: needsTimeLabel(message, messages[index - 1]),
    isFirstUnread: message === firstUnread,
    isRunStart: isRunStart(index),
    isRunEnd: isRunStart(index + 1),
    hasStatus: message.status !== 'sent' || (message.isOwn && index === messages.length - 1),
  }));
}

export function getPhotoUris(messages: ThreadMessage[]): string[] {
  return messages.flatMap(({ media }) => (media?.type === 'image' ? media.uri : []));
}
