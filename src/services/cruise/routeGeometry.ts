import {
  getDistanceMeters,
  STREET_SPAN_DEGREES,
  wrapLongitude,
  type Coordinates,
  type MapRegion,
} from '../../utils/geo';

/** Leaves room for the markers at the edges. */
const MARGIN_FACTOR = 1.4;
const MIN_SPAN_DEGREES = STREET_SPAN_DEGREES * 1.5;
const MAX_LOOP_OPENING_METERS = 50;

export function getRouteLengthMeters(route: Coordinates[]): number {
  return route.reduce(
    (sum, point, index) => sum + getDistanceMeters(route[index - 1] ?? point, point),
    0,
  );
}

export function isLoopRoute(route: Coordinates[]): boolean {
  const [start] = route;
  const destination = route[route.length - 1];
  if (!start || !destination || route.length < 3) {
    return false;
  }
  return getDistanceMeters(start, destination) <= MAX_LOOP_OPENING_METERS;
}

function getRange(values: number[]): { center: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max(MIN_SPAN_DEGREES, (max - min) * MARGIN_FACTOR) };
}

/** The region that shows all of `points`, which must not be empty. It may cross the antimeridian. */
export function getEnclosingRegion(points: Coordinates[]): MapRegion {
  const originLng = points[0]?.lng ?? 0;
  const latitudes = getRange(points.map(point => point.lat));
  const longitudeOffsets = getRange(points.map(point => wrapLongitude(point.lng - originLng)));
  return {
    lat: latitudes.center,
    lng: wrapLongitude(originLng + longitudeOffsets.center),
    // Apple Maps throws on a span that is larger than the globe.
    latDelta: Math.min(latitudes.span, 170),
    lngDelta: Math.min(longitudeOffsets.span, 350),
  };
}
