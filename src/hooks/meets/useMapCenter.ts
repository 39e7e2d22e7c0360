import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { MapHandle } from '../../platform/map';
import { selectMe } from '../../store/account/accountSlice';
import { selectFix } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { getUserRegion } from '../../store/userRegion';
import type { MapRegion } from '../../utils/geo';
import { useRuntime } from '../useRuntime';

/** Centers the map on the first fix, and without one on the home city. */
export function useMapCenter(mapRef: RefObject<MapHandle | null>): {
  initialRegion: MapRegion;
  recenterMap(): void;
} {
  const { store } = useRuntime();
  const [initialRegion] = useState(() => getUserRegion(store.getState()));
  const centerKey = useAppSelector(state =>
    selectFix(state) ? 'fix' : JSON.stringify(selectMe(state).homeLocation),
  );

  const recenterMap = useCallback(() => {
    mapRef.current?.showRegion(getUserRegion(store.getState()));
  }, [mapRef, store]);

  useEffect(recenterMap, [centerKey, recenterMap]);

  return { initialRegion, recenterMap };
}
