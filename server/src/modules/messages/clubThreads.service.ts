import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { NotFoundError } from '../../http/errors.ts';
import { deleteMember, insertMembers, selectMemberThreadIds } from './members.queries.ts';
import { addToThreadRoom, removeFromThreadRoom } from './threadRooms.ts';
import { selectClubThreadId } from './threads.queries.ts';

export async function getClubThreadId(db: Queryable, clubId: string): Promise<string> {
  const threadId = await selectClubThreadId(db, clubId);
  if (!threadId) {
    throw new NotFoundError('club', clubId);
  }
  return threadId;
}

export async function addClubThreadMember(
  transaction: Queryable,
  clubId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await insertMembers(transaction, await getClubThreadId(transaction, clubId), [userId], now);
}

export async function removeClubThreadMember(
  transaction: Queryable,
  clubId: string,
  userId: string,
): Promise<void> {
  await deleteMember(transaction, { threadId: await getClubThreadId(transaction, clubId), userId });
}

/** Makes the user's open sockets match the stored membership. Call it after the commit. */
export async function syncClubThreadRoom(
  context: AppContext,
  clubId: string,
  userId: string,
): Promise<void> {
  const threadId = await selectClubThreadId(context.db, clubId);
  if (!threadId) {
    return;
  }
  if ((await selectMemberThreadIds(context.db, userId)).includes(threadId)) {
    addToThreadRoom(context, threadId, [userId]);
  } else {
    removeFromThreadRoom(context, { threadId, userId });
  }
}
