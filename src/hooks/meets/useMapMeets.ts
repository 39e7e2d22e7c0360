import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { useListMeetsQuery } from '../../services/meets/meetApi';
import {
  getFilterParams,
  hasActiveFilter,
  matchesFilterParams,
  type MeetFilters,
} from '../../services/meets/meetFilters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mapMeetsLoaded, selectMapMeets } from '../../store/meets/meetsSlice';
import { getViewport, isInViewport, scaleRegion, type MapRegion } from '../../utils/geo';
import { getMeetStatus } from '../../utils/meetTime';
import { useIsScreenActive } from '../useIsScreenActive';

/** New, moved and cancelled meets must show within a minute. */
const POLLING_INTERVAL_MS = 45_000;
/** Pins just outside the region are loaded too, so that they are in place when a drag reveals them. */
const LOADED_REGION_SCALE = 1.5;

export interface MapMeets {
  /** The meets in and around the region. */
  loadedMeets: MeetSummary[];
  visibleMeets: MeetSummary[];
  /** True until the response for this region and these filters has arrived or failed. */
  isLoading: boolean;
  isTruncated: boolean;
  error: unknown;
  refetch(): void;
}

/** While a request is pending or after it failed, the meets come from an earlier response. */
export function useMapMeets(region: MapRegion, filters: MeetFilters, nowMs: number): MapMeets {
  const dispatch = useAppDispatch();
  const savedMeets = useAppSelector(selectMapMeets);
  const params = useMemo(
    () => ({
      ...getViewport(scaleRegion(region, LOADED_REGION_SCALE)),
      ...getFilterParams(filters, nowMs),
    }),
    [region, filters, nowMs],
  );
  const { data, currentData, fulfilledTimeStamp, error, refetch } = useListMeetsQuery(params, {
    pollingInterval: useIsScreenActive() ? POLLING_INTERVAL_MS : 0,
  });

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  const saveResponse = useEffectEvent(() => {
    if (currentData && !hasActiveFilter(filters)) {
      dispatch(mapMeetsLoaded(currentData.items));
    }
  });
  // Once per response: a count update also changes the data, and must not write to storage.
  useEffect(() => saveResponse(), [fulfilledTimeStamp]);

  // The previous response may be filtered, so it cannot replace a failed unfiltered one.
  const response = error && !hasActiveFilter(filters) ? currentData : data;
  const items = response?.items ?? savedMeets;
  const meets = useMemo(() => {
    const viewport = getViewport(region);
    const loadedMeets = items.filter(
      meet =>
        getMeetStatus(meet, nowMs) !== 'ended' &&
        isInViewport(meet, params) &&
        matchesFilterParams(meet, params),
    );
    return { loadedMeets, visibleMeets: loadedMeets.filter(meet => isInViewport(meet, viewport)) };
  }, [items, region, params, nowMs]);

  return {
    ...meets,
    isLoading: !currentData && !error,
    isTruncated: response?.isTruncated ?? false,
    error,
    refetch,
  };
}
