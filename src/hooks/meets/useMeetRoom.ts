import { useEffect } from 'react';
import { api } from '../../services/api/generated/endpoints';
import { getMeetTag, MEET_LISTS_TAG } from '../../services/api/meetLists';
import { joinMeetRoom } from '../../services/meets/meetRooms';
import { selectIsSocketConnected } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { applyPresence } from '../../store/meets/applyPresence';
import { useRuntime } from '../useRuntime';
import { useServerEvent } from '../useServerEvent';

/** Holds a meet's room while mounted, and joins it again after each reconnect. */
export function useMeetRoom(meetId: string): void {
  const { realtime, store } = useRuntime();
  const isSocketConnected = useAppSelector(selectIsSocketConnected);

  useEffect(() => {
    if (!isSocketConnected) {
      return undefined;
    }
    return joinMeetRoom(realtime, meetId, presence => store.dispatch(applyPresence(presence)));
  }, [realtime, store, meetId, isSocketConnected]);

  useServerEvent('meet:presence', presence => {
    if (presence.meetId === meetId) {
      store.dispatch(applyPresence(presence));
    }
  });
  useServerEvent('meet:updated', event => {
    if (event.meetId === meetId) {
      store.dispatch(api.util.invalidateTags([getMeetTag(meetId), MEET_LISTS_TAG]));
    }
  });
}
