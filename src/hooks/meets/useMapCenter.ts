import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { MapHandle } from '../../platform/map';
import { selectMe } from '../../store/account/accountSlice';
import { selectFix } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { CITY_SPAN_DEGREES, createRegion, WORLD_REGION, type MapRegion } from '../../utils/geo';
import { useRuntime } from '../useRuntime';

/** Wider than a city view, because the home location is rounded to 0.1°. */
export const HOME_SPAN_DEGREES = 0.22;

/** The area around the phone, else the home city, else the world. Returns a new object each time. */
export function getUserRegion(state: RootState): MapRegion {
  const fix = selectFix(state);
  const { homeLocation } = selectMe(state);
  if (fix) {
    return createRegion(fix, CITY_SPAN_DEGREES);
  }
  return homeLocation ? createRegion(homeLocation, HOME_SPAN_DEGREES) : WORLD_REGION;
}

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
