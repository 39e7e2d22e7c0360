import type { AppContext } from '../../context.ts';
import { getMeetRoom } from '../../realtime/rooms.ts';
import {
  selectActiveMeetIds,
  selectHiddenMeetIds,
  updateMeetsAsFollowersOnly,
} from './meetAccess.queries.ts';

/**
 * Removes, on every server process, the sockets that may no longer see a meet of `hostId` from its room.
 * Call it after the commit.
 */
export async function revalidateMeetRooms({ db, io }: AppContext, hostId: string): Promise<void> {
  const meetIds = await selectActiveMeetIds(db, hostId);
  // socket.io selects every socket if the list of rooms is empty.
  if (meetIds.length === 0) {
    return;
  }
  const sockets = await io.in(meetIds.map(getMeetRoom)).fetchSockets();
  const userIds = sockets.map(socket => socket.data.userId);
  const hiddenMeetIds = await selectHiddenMeetIds(db, userIds, meetIds);
  for (const socket of sockets) {
    for (const meetId of hiddenMeetIds.get(socket.data.userId) ?? []) {
      socket.leave(getMeetRoom(meetId));
    }
  }
}

export async function restrictMeets(context: AppContext, hostId: string): Promise<void> {
  await updateMeetsAsFollowersOnly(context.db, hostId);
  await revalidateMeetRooms(context, hostId);
}
