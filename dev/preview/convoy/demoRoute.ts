import { getDistanceMeters, type Coordinates } from '../../../src/utils/geo';

/** Lake Shore Drive in Chicago, northbound. */
export const DEMO_ROUTE: Coordinates[] = [
  { lat: 41.8675, lng: -87.6178 },
  { lat: 41.8805, lng: -87.6172 },
  { lat: 41.8838, lng: -87.6142 },
  { lat: 41.8935, lng: -87.6139 },
  { lat: 41.9008, lng: -87.6195 },
  { lat: 41.9022, lng: -87.6238 },
  { lat: 41.9135, lng: -87.6262 },
  { lat: 41.9255, lng: -87.6312 },
  { lat: 41.9395, lng: -87.6382 },
  { lat: 41.9515, lng: -87.6438 },
  { lat: 41.9615, lng: -87.6452 },
];

/** Returns the point `progressMeters` along `route`, or the nearer end if that is outside it. */
export function getPointAlongRoute(route: Coordinates[], progressMeters: number): Coordinates {
  let remainingMeters = Math.max(0, progressMeters);
  for (const [index, end] of route.entries()) {
    const start = route[index - 1] ?? end;
    const lengthMeters = getDistanceMeters(start, end);
    if (remainingMeters < lengthMeters) {
      const fraction = remainingMeters / lengthMeters;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
    }
    remainingMeters -= lengthMeters;
  }
  return route[route.length - 1]!;
}
