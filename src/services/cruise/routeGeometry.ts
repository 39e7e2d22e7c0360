import { getDistanceMeters, type Coordinates } from '../../utils/geo';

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
