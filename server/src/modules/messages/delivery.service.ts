import type { AppContext } from '../../context.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { notifyUsers } from '../notifications/notifications.service.ts';
import type { Recipient } from './messages.queries.ts';
import type { Message } from './messages.schemas.ts';

const MAX_PREVIEW_LENGTH = 200;

export interface Delivery {
  /** The message as its sender sees it. */
  message: Message;
  /** Null for a direct thread. */
  threadName: string | null;
  recipients: Recipient[];
}

export const getThreadPath = (threadId: string): string => `threads/${threadId}`;

function describeContent({ text, mediaType }: Message): string {
  if (text) {
    return [...text].slice(0, MAX_PREVIEW_LENGTH).join('');
  }
  if (mediaType) {
    return mediaType === 'image' ? 'Sent a photo' : 'Sent a video';
  }
  // Not the meet's title, which a recipient may not be allowed to see.
  return 'Shared a meet';
}

async function notifyRecipients(
  context: AppContext,
  { message, threadName, recipients }: Delivery,
): Promise<void> {
  const senderName = message.sender.displayName;
  const content = describeContent(message);
  await notifyUsers(context, {
    kind: 'messages',
    actorId: message.senderId,
    recipientIds: recipients.filter(({ isMuted }) => !isMuted).map(({ userId }) => userId),
    path: getThreadPath(message.threadId),
    title: threadName ?? senderName,
    body: threadName ? `${senderName} sent a message` : 'Sent you a message',
    preview: threadName ? `${senderName}: ${content}` : content,
  });
}

/**
 * Addresses the members' own rooms, not the thread's room: the adapter applies a change of rooms
 * asynchronously, so that room could still hold a member whose removal has committed.
 */
function emitMessage({ io }: AppContext, message: Message, recipients: Recipient[]): void {
  // socket.io sends to every socket if the list of rooms is empty.
  if (recipients.length > 0) {
    io.to(recipients.map(({ userId }) => getUserRoom(userId))).emit('message:new', message);
  }
}

/** Sends a committed message to the members' sockets, and notifies those who have not muted the thread. */
export async function deliverMessage(context: AppContext, delivery: Delivery): Promise<void> {
  const { message, recipients } = delivery;
  // The notification is stored first, so that a member who reads the message at once also clears it.
  try {
    await notifyRecipients(context, delivery);
  } finally {
    emitMessage(
      context,
      message,
      recipients.filter(({ canSeeMeet }) => canSeeMeet),
    );
    emitMessage(
      context,
      { ...message, meet: null },
      recipients.filter(({ canSeeMeet }) => !canSeeMeet),
    );
  }
}
