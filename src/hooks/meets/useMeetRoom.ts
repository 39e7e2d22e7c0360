import { useEffect } from 'react';
import { api } from '../../services/api/generated/endpoints';
import { selectIsSocketConnected } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useRuntime } from '../useRuntime';
import { useServerEvent } from '../useServerEvent';

/** Joins a meet's room, again after each reconnect, and keeps the cached meet current. */
export function useMeetRoom(meetId: string): void {
  const { realtime } = useRuntime();
  const dispatch = useAppDispatch();
  const isSocketConnected = useAppSelector(selectIsSocketConnected);

  useEffect(() => {
    if (!isSocketConnected) {
      return undefined;
    }
    realtime.sendEvent('meet:join', { meetId });
    return () => realtime.sendEvent('meet:leave', { meetId });
  }, [realtime, meetId, isSocketConnected]);

  useServerEvent('meet:presence', ({ meetId: changedMeetId, ...counts }) => {
    dispatch(
      api.util.updateQueryData('getMeet', { meetId: changedMeetId }, meet => ({
        ...meet,
        ...counts,
      })),
    );
  });
  useServerEvent('meet:checkin', () => dispatch(api.util.invalidateTags(['Meets'])));
  useServerEvent('meet:updated', () => dispatch(api.util.invalidateTags(['Meets'])));
}
