import type { Unsubscribe } from '../../utils/listeners';
import type { RealtimeClient, ServerEvents } from '../realtime/realtimeClient';

const holderCountsByClient = new WeakMap<RealtimeClient, Map<string, number>>();

function changeHolderCount(realtime: RealtimeClient, meetId: string, change: number): number {
  const holderCounts = holderCountsByClient.get(realtime) ?? new Map<string, number>();
  const holderCount = (holderCounts.get(meetId) ?? 0) + change;
  holderCountsByClient.set(realtime, holderCounts.set(meetId, holderCount));
  return holderCount;
}

/** Several screens share one socket, so it leaves a room only when the last of them releases it. */
export function joinMeetRoom(
  realtime: RealtimeClient,
  meetId: string,
  onJoined: (presence: ServerEvents['meet:presence']) => void,
): Unsubscribe {
  changeHolderCount(realtime, meetId, 1);
  // A failure needs no handling: the meet's query reports lost access, and a reconnect joins again.
  realtime.sendRequest('meet:join', { meetId }).then(onJoined, () => {});
  return () => {
    if (changeHolderCount(realtime, meetId, -1) === 0) {
      realtime.sendEvent('meet:leave', { meetId });
    }
  };
}
