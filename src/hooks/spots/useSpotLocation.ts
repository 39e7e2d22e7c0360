import { useState } from 'react';
import { selectFix } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { Coordinates } from '../../utils/geo';
import { useLocationWatch } from '../useLocationWatch';

const MAX_FIX_AGE_MS = 30_000;

export interface SpotLocation {
  coordinates: Coordinates | undefined;
  isDenied: boolean;
  enableLocation(): Promise<void>;
}

/** Keeps the first fresh fix, so that the spot stays where the photo was taken if the user moves. */
export function useSpotLocation(): SpotLocation {
  const { permission, enableLocation } = useLocationWatch();
  const fix = useAppSelector(selectFix);
  const [mountedAtMs] = useState(Date.now);
  const [coordinates, setCoordinates] = useState<Coordinates>();

  if (!coordinates && fix && fix.timestamp >= mountedAtMs - MAX_FIX_AGE_MS) {
    setCoordinates({ lat: fix.lat, lng: fix.lng });
  }
  return { coordinates, isDenied: permission === 'denied', enableLocation };
}
