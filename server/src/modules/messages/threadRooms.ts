import type { AppContext } from '../../context.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import type { ClientSocket } from '../../realtime/types.ts';
import { selectMemberThreadIds, type Membership } from './members.queries.ts';

export const getThreadRoom = (threadId: string): string => `thread:${threadId}`;

/** Runs in the handshake, so that a client that refetches after connecting misses no later event. */
export async function joinThreadRooms({ db }: AppContext, socket: ClientSocket): Promise<void> {
  const threadIds = await selectMemberThreadIds(db, socket.data.userId);
  await socket.join(threadIds.map(getThreadRoom));
}

export function publishThreadUpdate({ io }: AppContext, threadId: string): void {
  io.to(getThreadRoom(threadId)).emit('thread:updated', { threadId });
}

/** Joins the open sockets of new members to the room, on every process. Call it after the commit. */
export function addToThreadRoom({ io }: AppContext, threadId: string, userIds: string[]): void {
  // socket.io selects every socket if the list of rooms is empty.
  if (userIds.length > 0) {
    const sockets = io.in(userIds.map(getUserRoom));
    sockets.socketsJoin(getThreadRoom(threadId));
    sockets.emit('thread:updated', { threadId });
  }
}

/** Removes a former member's open sockets from the room, on every process. Call it after the commit. */
export function removeFromThreadRoom({ io }: AppContext, { threadId, userId }: Membership): void {
  const sockets = io.in(getUserRoom(userId));
  sockets.socketsLeave(getThreadRoom(threadId));
  sockets.emit('thread:removed', { threadId });
}
