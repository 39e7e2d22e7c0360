import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { WidgetCar, WidgetMeet, WidgetPlace } from '../platform/widgets';
import { useMyMeetPagesInfiniteQuery } from '../services/api/meetLists';
import { useNearbyMeetsQuery } from '../services/api/nearbyMeets';
import { EMPTY_SNAPSHOT, WidgetPublisher } from '../services/widgets/WidgetPublisher';
import {
  buildFeaturedCar,
  buildNearbyMeets,
  buildNextMeets,
  buildWidgetCruise,
} from '../services/widgets/widgetSnapshot';
import { selectMe } from '../store/account/accountSlice';
import { selectConvoy } from '../store/cruise/selectConvoy';
import { selectFix, selectIsForeground } from '../store/deviceSlice';
import { selectCars } from '../store/garage/garageSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import type { Coordinates } from '../utils/geo';
import { useUnits } from './usePreferences';
import { useRuntime } from './useRuntime';

/** Rounded to 0.1°, so that a moving phone rarely causes a request. */
function selectCoarseLocation(state: RootState): Coordinates | null {
  const location = selectFix(state) ?? selectMe(state).homeLocation;
  return location && { lat: Number(location.lat.toFixed(1)), lng: Number(location.lng.toFixed(1)) };
}

function useNextMeets(): WidgetMeet[] {
  const goingMeets = useMyMeetPagesInfiniteQuery({ list: 'going' }).data?.pages[0]?.items;
  const hostedMeets = useMyMeetPagesInfiniteQuery({ list: 'hosting' }).data?.pages[0]?.items;
  return useMemo(
    () => buildNextMeets([...(goingMeets ?? []), ...(hostedMeets ?? [])]),
    [goingMeets, hostedMeets],
  );
}

function useNearbyMeets(): WidgetPlace[] {
  const { data } = useNearbyMeetsQuery(
    useAppSelector(selectCoarseLocation, shallowEqual) ?? skipToken,
  );
  return useMemo(() => buildNearbyMeets(data?.items ?? []), [data]);
}

function useFeaturedCar(): WidgetCar | null {
  const cars = useAppSelector(selectCars);
  const { mods, wishItems } = useAppSelector(state => state.garage);
  return useMemo(
    () => buildFeaturedCar(cars, Object.values(mods), Object.values(wishItems)),
    [cars, mods, wishItems],
  );
}

/** Keeps the widgets, the Live Activity and the in-car map current, and clears them when the session ends. */
export function useWidgetSync(): void {
  const { store, services } = useRuntime();
  const units = useUnits();
  const nextMeets = useNextMeets();
  const nearbyMeets = useNearbyMeets();
  const featuredCar = useFeaturedCar();
  const publisher = useMemo(() => new WidgetPublisher(services.widgets), [services]);

  useEffect(() => {
    function publishSnapshot(): void {
      const state = store.getState();
      const convoy = selectConvoy(state, Date.now());
      const cruise = convoy && buildWidgetCruise(convoy, units, Date.now());
      publisher.publishSnapshot(
        { nextMeets, nearbyMeets, featuredCar, cruise },
        selectIsForeground(state),
      );
    }
    publishSnapshot();
    return store.subscribe(publishSnapshot);
  }, [store, publisher, units, nextMeets, nearbyMeets, featuredCar]);

  useEffect(() => () => publisher.publishSnapshot(EMPTY_SNAPSHOT, true), [publisher]);
}
