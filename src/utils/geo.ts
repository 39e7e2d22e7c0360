import { getDistance } from 'geolib';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A center, and the degrees of latitude and longitude that are visible around it. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface Viewport {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD_REGION: MapRegion = { lat: 35, lng: -60, latDelta: 100, lngDelta: 140 };
export const CITY_SPAN_DEGREES = 0.06;
export const STREET_SPAN_DEGREES = 0.008;

const DISTANCE_ACCURACY_METERS = 0.01;
/** Leaves room for the markers at the edges. */
const ENCLOSING_MARGIN_FACTOR = 1.4;
const MIN_ENCLOSING_SPAN_DEGREES = STREET_SPAN_DEGREES * 1.5;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(
    { lat: from.lat, lng: from.lng },
    { lat: to.lat, lng: to.lng },
    DISTANCE_ACCURACY_METERS,
  );
}

export function createRegion({ lat, lng }: Coordinates, spanDegrees: number): MapRegion {
  return { lat, lng, latDelta: spanDegrees, lngDelta: spanDegrees };
}

export function wrapLongitude(lng: number): number {
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** `west` is greater than `east` where the region crosses the antimeridian. */
export function getViewport({ lat, lng, latDelta, lngDelta }: MapRegion): Viewport {
  const spansWorld = lngDelta >= 360;
  return {
    west: spansWorld ? -180 : wrapLongitude(lng - lngDelta / 2),
    east: spansWorld ? 180 : wrapLongitude(lng + lngDelta / 2),
    south: Math.max(-90, lat - latDelta / 2),
    north: Math.min(90, lat + latDelta / 2),
  };
}

export function isInViewport(
  { lat, lng }: Coordinates,
  { west, south, east, north }: Viewport,
): boolean {
  const hasLongitude = west > east ? lng >= west || lng <= east : lng >= west && lng <= east;
  return hasLongitude && lat >= south && lat <= north;
}

export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return { ...region, latDelta: region.latDelta * factor, lngDelta: region.lngDelta * factor };
}

function getEnclosingRange(values: number[]): { center: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    center: (min + max) / 2,
    span: Math.max(MIN_ENCLOSING_SPAN_DEGREES, (max - min) * ENCLOSING_MARGIN_FACTOR),
  };
}

/** The region that shows all of `points`, which must not be empty. It may cross the antimeridian. */
export function getEnclosingRegion(points: Coordinates[]): MapRegion {
  const originLng = points[0]?.lng ?? 0;
  const latitudes = getEnclosingRange(points.map(point => point.lat));
  const longitudeOffsets = getEnclosingRange(
    points.map(point => wrapLongitude(point.lng - originLng)),
  );
  return {
    lat: latitudes.center,
    lng: wrapLongitude(originLng + longitudeOffsets.center),
    // Apple Maps throws on a span that is larger than the globe.
    latDelta: Math.min(latitudes.span, 170),
    lngDelta: Math.min(longitudeOffsets.span, 350),
  };
}
