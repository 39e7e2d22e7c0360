import { randomUUID } from 'node:crypto';
import { subDays, subMinutes } from 'date-fns';
import { getOnlyRow } from '../../src/db/results.ts';
import { getClubThreadId } from '../../src/modules/messages/clubThreads.service.ts';
import { insertMembers, updateIsMuted } from '../../src/modules/messages/members.queries.ts';
import { insertMessage } from '../../src/modules/messages/messages.queries.ts';
import type { MessageInput } from '../../src/modules/messages/messages.schemas.ts';
import {
  insertGroupThread,
  upsertDirectThread,
} from '../../src/modules/messages/threads.queries.ts';
import { getSeedClubId } from './clubs.ts';
import { CONVERSATIONS, type SeedConversation, type SeedMessage } from './conversations.ts';
import { MAIN_HANDLE } from './members.ts';
import { getSeedUserId, type SeedContext } from './seedContext.ts';
import { seedImage } from './seedImage.ts';

const THREAD_AGE_DAYS = 30;

async function seedThread(
  { db, now }: SeedContext,
  thread: SeedConversation['thread'],
): Promise<string> {
  if (thread.kind === 'club') {
    return getClubThreadId(db, getSeedClubId(thread.name));
  }
  const createdAt = subDays(now, THREAD_AGE_DAYS);
  let threadId: string = randomUUID();
  if (thread.kind === 'dm') {
    const [handle, otherHandle] = thread.handles;
    threadId = await upsertDirectThread(
      db,
      [getSeedUserId(handle), getSeedUserId(otherHandle)],
      createdAt,
    );
  } else {
    await insertGroupThread(db, { id: threadId, name: thread.name }, createdAt);
  }
  await insertMembers(db, threadId, thread.handles.map(getSeedUserId), createdAt);
  return threadId;
}

async function seedMessage(
  context: SeedContext,
  threadId: string,
  [ageMinutes, senderHandle, content]: SeedMessage,
): Promise<void> {
  const { db, now } = context;
  const senderId = getSeedUserId(senderHandle);
  const input: MessageInput = { id: randomUUID(), threadId };
  if (typeof content === 'string') {
    input.text = content;
  } else if ('imageName' in content) {
    input.mediaUrl = await seedImage(context, content.imageName, {
      uploaderId: senderId,
      recordId: input.id,
    });
  } else {
    const result = await db.query<{ id: string }>(
      'SELECT id FROM meets WHERE title = $1 ORDER BY start_at DESC LIMIT 1',
      [content.meetTitle],
    );
    input.meetId = getOnlyRow(result).id;
  }
  await insertMessage(db, senderId, input, subMinutes(now, ageMinutes));
}

export async function seedMessages(context: SeedContext): Promise<void> {
  const userId = getSeedUserId(MAIN_HANDLE);
  for (const { thread, messages, unreadCount = 0, isMuted = false } of CONVERSATIONS) {
    const threadId = await seedThread(context, thread);
    for (const message of messages) {
      await seedMessage(context, threadId, message);
    }
    await context.db.query(
      `UPDATE thread_members SET read_sequence = $3 - CASE WHEN user_id = $2 THEN $4 ELSE 0 END
       WHERE thread_id = $1`,
      [threadId, userId, messages.length, unreadCount],
    );
    await updateIsMuted(context.db, { threadId, userId }, isMuted);
  }
}
