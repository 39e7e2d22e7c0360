import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import type { SocketServer } from '../../realtime/types.ts';
import { getCruiseRoom } from './cruiseRooms.ts';
import { lockCruise, selectCruiseState, type CruiseState } from './cruises.queries.ts';

async function getCruiseState(db: Queryable, cruiseId: string): Promise<CruiseState> {
  const cruise = await selectCruiseState(db, cruiseId);
  if (!cruise) {
    throw new NotFoundError('cruise', cruiseId);
  }
  return cruise;
}

/** Uses the members' own rooms, which also reaches a phone that does not know of the cruise yet. */
function publishChanges(io: SocketServer, before: CruiseState, after: CruiseState): void {
  const { id: cruiseId, status, leadId, sweepId } = after;
  const userIds = [...new Set([...before.memberIds, ...after.memberIds])];

  for (const userId of userIds.filter(id => !after.memberIds.includes(id))) {
    // The other processes remove their sockets before their next broadcast.
    io.local.in(getUserRoom(userId)).socketsLeave(getCruiseRoom(cruiseId));
  }
  // socket.io sends to every socket if the list of rooms is empty.
  if (userIds.length === 0) {
    return;
  }
  if (status !== before.status) {
    io.to(userIds.map(getUserRoom)).emit('cruise:status', { cruiseId, status });
  } else if (after.memberIds.length !== before.memberIds.length) {
    io.to(userIds.map(getUserRoom)).emit('cruise:updated', { cruiseId });
  }
  if (status !== 'ended' && (leadId !== before.leadId || sweepId !== before.sweepId)) {
    io.to(after.memberIds.map(getUserRoom)).emit('cruise:role', { cruiseId, leadId, sweepId });
  }
}

/** Runs `applyChange` under the cruise's row lock, then tells the members what changed. */
export async function changeCruise(
  { db, io }: AppContext,
  cruiseId: string,
  applyChange: (transaction: Queryable, cruise: CruiseState) => Promise<void>,
): Promise<CruiseState> {
  const [before, after] = await runTransaction(db, async transaction => {
    // A separate statement, so that the state includes the changes of the lock's previous holder.
    await lockCruise(transaction, cruiseId);
    const cruise = await getCruiseState(transaction, cruiseId);
    await applyChange(transaction, cruise);
    return [cruise, await getCruiseState(transaction, cruiseId)] as const;
  });
  publishChanges(io, before, after);
  return after;
}
