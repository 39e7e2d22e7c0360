import { useEffect, useState } from 'react';
import { api } from '../../services/api/generated/endpoints';
import { getAttendeeListTag, type AttendeeListArg } from '../../services/api/meetLists';
import { useAppDispatch } from '../../store/hooks';
import { useIsScreenActive } from '../useIsScreenActive';
import { useServerEvent } from '../useServerEvent';

/** server/bench/checkIns.bench.ts measures the server at this interval. */
const REFETCH_INTERVAL_MS = 1500;

const CHANGE_EVENTS = { 'check-ins': 'meet:checkin', rsvps: 'meet:presence' } as const;

/** Refetches a list when it changes, about once per `intervalMs`. The screen must hold the meet's room. */
export function useAttendeeUpdates(
  { meetId, list }: AttendeeListArg,
  intervalMs = REFETCH_INTERVAL_MS,
): void {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  const [isStale, setIsStale] = useState(false);
  const [nextRefetchAtMs, setNextRefetchAtMs] = useState(0);

  useServerEvent(CHANGE_EVENTS[list], event => {
    if (event.meetId === meetId) {
      setIsStale(true);
    }
  });

  useEffect(() => {
    if (!isStale || !isActive) {
      return undefined;
    }
    const delayMs = Math.max(0, nextRefetchAtMs - Date.now());
    const timer = setTimeout(() => {
      // Every viewer gets the same events, so without jitter all would refetch at the same instant.
      setNextRefetchAtMs(Date.now() + intervalMs * (0.75 + Math.random() / 2));
      setIsStale(false);
      dispatch(api.util.invalidateTags([getAttendeeListTag({ meetId, list })]));
    }, delayMs);
    return () => clearTimeout(timer);
  }, [isStale, isActive, nextRefetchAtMs, intervalMs, meetId, list, dispatch]);
}
