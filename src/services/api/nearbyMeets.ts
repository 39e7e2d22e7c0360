import { createRegion, getViewport, type Coordinates } from '../../utils/geo';
import { api, type ViewportMeets } from './generated/endpoints';

const NEARBY_SPAN_DEGREES = 1;

/** The meets around the user, wherever the map has been moved to. */
export const { useNearbyMeetsQuery } = api.injectEndpoints({
  endpoints: build => ({
    nearbyMeets: build.query<ViewportMeets, Coordinates>({
      query: center => ({
        url: '/meets',
        params: getViewport(createRegion(center, NEARBY_SPAN_DEGREES)),
      }),
      providesTags: ['Meets'],
    }),
  }),
});
