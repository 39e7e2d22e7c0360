import type { Queryable } from '../../db/pool.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Membership } from './members.queries.ts';
import { lockThread, selectVisibleThreadRow, type ThreadRow } from './threads.queries.ts';

/** Throws a 404 unless the user may read the thread. */
export async function getMemberThread(
  db: Queryable,
  { threadId, userId }: Membership,
): Promise<ThreadRow> {
  const thread = await selectVisibleThreadRow(db, userId, threadId);
  if (!thread) {
    throw new NotFoundError('thread', threadId);
  }
  return thread;
}

/** Checks the membership after taking the lock, so that it sees a removal that committed meanwhile. */
export async function lockMemberThread(
  transaction: Queryable,
  membership: Membership,
): Promise<ThreadRow> {
  await lockThread(transaction, membership.threadId);
  return getMemberThread(transaction, membership);
}
