import { useEffect, useRef } from 'react';
import type { ServerEvents } from '../services/realtime/realtimeClient';
import { useRuntime } from './useRuntime';

/** Calls the latest `listener` for each socket event, while the component is mounted. */
export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const { realtime } = useRuntime();
  const listenerRef = useRef(listener);

  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(
    () => realtime.subscribeToEvent(name, payload => listenerRef.current(payload)),
    [realtime, name],
  );
}
