import { CITY_SPAN_DEGREES, createRegion, WORLD_REGION, type MapRegion } from '../utils/geo';
import { selectMe } from './account/accountSlice';
import { selectFix } from './deviceSlice';
import type { RootState } from './rootReducer';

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
