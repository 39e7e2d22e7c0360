import { useMeetRoom } from '../../hooks/meets/useMeetRoom';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { MeetSummary } from '../../services/api/generated/endpoints';

/** Bounds the joins of a zoomed-out map. The counts of further meets follow its polling. */
const MAX_ROOM_COUNT = 40;

function MeetRoom({ meetId }: { meetId: string }) {
  useMeetRoom(meetId);
  return null;
}

/** Holds the rooms of `meets` while the screen is visible. */
export function LiveMeetRooms({ meets }: { meets: MeetSummary[] }) {
  return useIsScreenActive()
    ? meets.slice(0, MAX_ROOM_COUNT).map(meet => <MeetRoom key={meet.id} meetId={meet.id} />)
    : null;
}
