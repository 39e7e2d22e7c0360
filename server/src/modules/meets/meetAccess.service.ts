import type { AppContext } from '../../context.ts';
import { getMeetRoom, getUserRoom } from '../../realtime/rooms.ts';
import { selectHostAudience, updateMeetsAsFollowersOnly } from './meetAccess.queries.ts';

/**
 * Removes, on every server process, the sockets that may no longer see a meet of `hostId` from its room.
 * Call it after the commit. It avoids fetchSockets, which misses a process that has just started and
 * times out on one that has just died.
 */
export async function revalidateMeetRooms({ db, io }: AppContext, hostId: string): Promise<void> {
  const { meetIds, followersOnlyMeetIds, followerIds, blockedIds } = await selectHostAudience(
    db,
    hostId,
  );
  // socket.io selects every socket if the list of rooms is empty.
  if (meetIds.length > 0 && blockedIds.length > 0) {
    io.in(blockedIds.map(getUserRoom)).socketsLeave(meetIds.map(getMeetRoom));
  }
  if (followersOnlyMeetIds.length > 0) {
    const rooms = followersOnlyMeetIds.map(getMeetRoom);
    io.in(rooms)
      .except([hostId, ...followerIds].map(getUserRoom))
      .socketsLeave(rooms);
  }
}

export async function restrictMeets(context: AppContext, hostId: string): Promise<void> {
  await updateMeetsAsFollowersOnly(context.db, hostId);
  await revalidateMeetRooms(context, hostId);
}
