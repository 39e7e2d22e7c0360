import { getDistance } from 'geolib';
import type { Coordinates } from './http/fields.ts';

const DISTANCE_ACCURACY_METERS = 0.01;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(
    { lat: from.lat, lng: from.lng },
    { lat: to.lat, lng: to.lng },
    DISTANCE_ACCURACY_METERS,
  );
}

/** Rounds to 0.1°, about 11 km: enough for a city, too coarse for an address. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 10) / 10, lng: Math.round(lng * 10) / 10 };
}
