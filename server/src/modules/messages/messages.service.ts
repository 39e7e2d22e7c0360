import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { isConstraintViolation } from '../../db/results.ts';
import { runTransaction } from '../../db/transaction.ts';
import { HttpError, NotFoundError } from '../../http/errors.ts';
import type { Page } from '../../http/pagination.ts';
import { attachMedia } from '../media/media.service.ts';
import { selectVisibleMeets } from '../meets/meets.queries.ts';
import type { MeetSummary } from '../meets/meets.schemas.ts';
import { deliverMessage } from './delivery.service.ts';
import type { Membership } from './members.queries.ts';
import {
  deleteOwnMessage,
  insertMessage,
  selectMessages,
  selectOwnMessage,
  selectRecipients,
  type MessageRow,
} from './messages.queries.ts';
import type { Message, MessageInput, MessagePageQuery, MessageParams } from './messages.schemas.ts';
import { getMemberThread, lockMemberThread } from './threadAccess.service.ts';
import { getThreadRoom } from './threadRooms.ts';

async function listSharedMeets(
  { db, clock }: AppContext,
  viewerId: string,
  messages: { meetId?: string | null }[],
): Promise<MeetSummary[]> {
  const meetIds = messages.flatMap(message => message.meetId ?? []);
  return meetIds.length > 0 ? selectVisibleMeets(db, viewerId, meetIds, clock.now()) : [];
}

function resolveMeet({ meetId, ...message }: MessageRow, visibleMeets: MeetSummary[]): Message {
  return { ...message, meet: visibleMeets.find(meet => meet.id === meetId) ?? null };
}

async function storeMessage(
  transaction: Queryable,
  senderId: string,
  input: MessageInput,
  now: Date,
): Promise<MessageRow> {
  if (input.mediaUrl) {
    await attachMedia(transaction, {
      url: input.mediaUrl,
      uploaderId: senderId,
      recordId: input.id,
    });
  }
  try {
    return await insertMessage(transaction, senderId, input, now);
  } catch (error) {
    if (isConstraintViolation(error, 'messages_pkey')) {
      throw new HttpError(409, 'message_id_taken', `id ${input.id} belongs to another message`);
    }
    throw error;
  }
}

/** Resolves after the commit. A retry returns the stored message and delivers nothing again. */
export async function sendMessage(
  context: AppContext,
  senderId: string,
  input: MessageInput,
): Promise<Message> {
  const { id: messageId, threadId, meetId } = input;
  const visibleMeets = await listSharedMeets(context, senderId, [input]);

  const { thread, row, isRetry } = await runTransaction(context.db, async transaction => {
    const lockedThread = await lockMemberThread(transaction, { threadId, userId: senderId });
    const storedRow = await selectOwnMessage(transaction, senderId, { threadId, messageId });
    if (storedRow) {
      return { thread: lockedThread, row: storedRow, isRetry: true };
    }
    if (meetId && visibleMeets.length === 0) {
      throw new NotFoundError('meet', meetId);
    }
    const newRow = await storeMessage(transaction, senderId, input, context.clock.now());
    return { thread: lockedThread, row: newRow, isRetry: false };
  });

  const message = resolveMeet(row, visibleMeets);
  if (!isRetry) {
    const recipients = await selectRecipients(context.db, row);
    await deliverMessage(context, { message, threadName: thread.name, recipients });
  }
  return message;
}

export async function listMessages(
  context: AppContext,
  membership: Membership,
  query: MessagePageQuery,
): Promise<Page<Message>> {
  const { threadId, userId } = membership;
  await getMemberThread(context.db, membership);
  const page = await selectMessages(context.db, userId, threadId, query);
  const visibleMeets = await listSharedMeets(context, userId, page.items);
  return { ...page, items: page.items.map(row => resolveMeet(row, visibleMeets)) };
}

export async function deleteMessage(
  { db, io }: AppContext,
  senderId: string,
  params: MessageParams,
): Promise<void> {
  if (!(await deleteOwnMessage(db, senderId, params))) {
    throw new NotFoundError('message', params.messageId);
  }
  io.to(getThreadRoom(params.threadId)).emit('message:deleted', params);
}
