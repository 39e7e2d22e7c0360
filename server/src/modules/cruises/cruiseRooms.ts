import type { SocketServer } from '../../realtime/types.ts';

const ROOM_PREFIX = 'cruise:';

export const getCruiseRoom = (cruiseId: string): string => ROOM_PREFIX + cruiseId;

/** The cruises that have a socket in this process. */
export function listLocalCruiseIds(io: SocketServer): string[] {
  return [...io.sockets.adapter.rooms.keys()]
    .filter(room => room.startsWith(ROOM_PREFIX))
    .map(room => room.slice(ROOM_PREFIX.length));
}

/** Removes this process's sockets from the cruise's room unless their user is in `memberIds`. */
export function evictNonMembers(io: SocketServer, cruiseId: string, memberIds: Set<string>): void {
  const room = getCruiseRoom(cruiseId);
  for (const socketId of io.sockets.adapter.rooms.get(room) ?? []) {
    const socket = io.sockets.sockets.get(socketId);
    if (socket && !memberIds.has(socket.data.userId)) {
      socket.leave(room);
    }
  }
}
