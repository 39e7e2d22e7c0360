import { getDistanceMeters } from '../../geo.ts';
import type { Coordinates } from '../../http/fields.ts';

const METERS_PER_DEGREE = 111_320;
const OFF_ROUTE_METERS = 2000;
/** Roads deviate from the straight segments, so a pass this much farther than the nearest may be the right one. */
const NEARBY_TOLERANCE_METERS = 500;
const BACKWARD_COST_FACTOR = 3;
const OFFSET_COST_FACTOR = 2;
const MAX_REFERENCE_LEAD_METERS = 3000;

export interface RouteSegment {
  start: Coordinates;
  end: Coordinates;
  startMeters: number;
  lengthMeters: number;
}

export interface RouteProgress {
  progressMeters: number;
  /**
   * The furthest recent progress, against which the next position is matched. It stays in place
   * while a car drives back, so that one which turns before the turning point reaches the return leg.
   */
  referenceMeters: number;
  isOffRoute: boolean;
}

/** The point of a segment that is nearest to a position. */
interface Projection {
  /** From 0 at the segment's start to 1 at its end. */
  fraction: number;
  progressMeters: number;
  offsetMeters: number;
}

/** Omits segments under 1 m, so the result is empty if all points are equal. */
export function buildRouteSegments(route: Coordinates[]): RouteSegment[] {
  const segments: RouteSegment[] = [];
  let startMeters = 0;
  for (const [index, end] of route.entries()) {
    const start = route[index - 1] ?? end;
    const lengthMeters = getDistanceMeters(start, end);
    if (lengthMeters >= 1) {
      segments.push({ start, end, startMeters, lengthMeters });
      startMeters += lengthMeters;
    }
  }
  return segments;
}

export function getRouteLengthMeters(route: Coordinates[]): number {
  return Math.round(
    buildRouteSegments(route).reduce((sum, segment) => sum + segment.lengthMeters, 0),
  );
}

/** The shorter way around, from -180 to 180 degrees. */
function subtractLongitudes(minuend: number, subtrahend: number): number {
  const difference = minuend - subtrahend;
  return difference - 360 * Math.round(difference / 360);
}

/** Works in a plane with `position` at its origin, measured in degrees of latitude. */
function projectOntoSegment(position: Coordinates, segment: RouteSegment): Projection {
  const { start, end, startMeters, lengthMeters } = segment;
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  const startX = subtractLongitudes(start.lng, position.lng) * longitudeScale;
  const startY = start.lat - position.lat;
  const deltaX = subtractLongitudes(end.lng, start.lng) * longitudeScale;
  const deltaY = end.lat - start.lat;

  const lineFraction = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.min(1, Math.max(0, lineFraction));
  return {
    fraction,
    progressMeters: startMeters + fraction * lengthMeters,
    offsetMeters:
      Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY) * METERS_PER_DEGREE,
  };
}

/** Returns one projection for each time that the route passes `position`: the local minima of the offset. */
function findPasses(segments: RouteSegment[], position: Coordinates): Projection[] {
  const projections = segments.map(segment => projectOntoSegment(position, segment));
  return projections.filter(({ fraction }, index) => {
    const isNextAsNear = fraction === 1 && index < projections.length - 1;
    const isPreviousNearer = fraction === 0 && (projections[index - 1]?.fraction ?? 1) < 1;
    return !isNextAsNear && !isPreviousNearer;
  });
}

function getPassCost(
  { progressMeters, offsetMeters }: Projection,
  referenceMeters: number,
): number {
  const advanceMeters = progressMeters - referenceMeters;
  const travelCost = advanceMeters >= 0 ? advanceMeters : -advanceMeters * BACKWARD_COST_FACTOR;
  return travelCost + offsetMeters * OFFSET_COST_FACTOR;
}

/** For a first position `referenceMeters` is 0, which selects the earliest nearby pass. */
export function getRouteProgress(
  segments: RouteSegment[],
  position: Coordinates,
  referenceMeters: number,
): RouteProgress {
  const passes = findPasses(segments, position);
  const minOffsetMeters = Math.min(...passes.map(pass => pass.offsetMeters));
  const bestPass = passes
    .filter(pass => pass.offsetMeters <= minOffsetMeters + NEARBY_TOLERANCE_METERS)
    .reduce((best, pass) =>
      getPassCost(pass, referenceMeters) < getPassCost(best, referenceMeters) ? pass : best,
    );

  const progressMeters = Math.round(bestPass.progressMeters);
  return {
    progressMeters,
    referenceMeters: Math.min(
      Math.max(referenceMeters, progressMeters),
      progressMeters + MAX_REFERENCE_LEAD_METERS,
    ),
    isOffRoute: minOffsetMeters > OFF_ROUTE_METERS,
  };
}
