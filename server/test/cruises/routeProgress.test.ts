import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Coordinates } from '../../src/http/fields.ts';
import {
  buildRouteSegments,
  getRouteLengthMeters,
  getRouteProgress,
  type RouteProgress,
} from '../../src/modules/cruises/routeProgress.ts';

/** Meters east and north of the point where the equator meets the prime meridian. */
type Point = [eastMeters: number, northMeters: number];

const METERS_PER_DEGREE = 111_319.49;

function convertPoint([eastMeters, northMeters]: Point): Coordinates {
  return { lat: northMeters / METERS_PER_DEGREE, lng: eastMeters / METERS_PER_DEGREE };
}

function buildMeridianPoints(...northMeters: number[]): Point[] {
  return northMeters.map(meters => [0, meters]);
}

/** Returns the progress after the last of `positions`. */
function driveRoute(route: Point[], positions: Point[]): RouteProgress {
  const segments = buildRouteSegments(route.map(convertPoint));
  return positions.reduce<RouteProgress>(
    (previous, point) => getRouteProgress(segments, convertPoint(point), previous.referenceMeters),
    { progressMeters: 0, referenceMeters: 0, isOffRoute: false },
  );
}

describe('a straight route', () => {
  const route = buildMeridianPoints(0, 2900, 2950, 2950, 10_000);

  it('projects a position beside the line onto it', () => {
    expect(driveRoute(route, [[400, 3000]]).progressMeters).toBe(3000);
  });

  it('gives 0 before the start', () => {
    expect(driveRoute(route, [[0, -500]]).progressMeters).toBe(0);
  });

  it('gives the full length beyond the destination', () => {
    expect(driveRoute(route, [[0, 10_500]]).progressMeters).toBe(10_000);
  });

  it('follows a car that drives back', () => {
    expect(driveRoute(route, buildMeridianPoints(6000, 5000)).progressMeters).toBe(5000);
  });

  it.each([
    [1990, false],
    [2010, true],
  ])('at %i m from the line sets isOffRoute to %s', (offsetMeters, isOffRoute) => {
    expect(driveRoute(route, [[offsetMeters, 4000]])).toMatchObject({
      progressMeters: 4000,
      isOffRoute,
    });
  });
});

describe('a 50 km loop whose ends are 10 m apart', () => {
  const route: Point[] = [
    [0, 0],
    [0, 12_500],
    [12_500, 12_500],
    [12_500, 0],
    [10, 0],
  ];

  it('gives 0 to a car at the start that is nearer to the end', () => {
    expect(driveRoute(route, [[8, 0]]).progressMeters).toBe(0);
  });

  it('gives the full length to a car that has driven around', () => {
    expect(driveRoute(route, [...route, [0, 0]]).progressMeters).toBe(49_990);
  });

  it('returns to the first leg with a car that reached the start along the last', () => {
    expect(
      driveRoute(route, [
        [3000, 0],
        [0, 0],
        [0, 600],
      ]).progressMeters,
    ).toBe(600);
  });
});

describe('an out-and-back route', () => {
  const route = buildMeridianPoints(0, 10_000, 0);

  it.each([
    ['takes the outbound leg for a first position', [4000], 4000],
    ['takes the return leg after the turning point', [9000, 10_000, 9950], 10_050],
    ['keeps a parked car with an inexact position on the outbound leg', [4000, 3980], 3980],
    ['takes the return leg for a car that turns 200 m early', [9800, 9720, 9640, 9560], 10_440],
  ])('%s', (_title, northMeters, expectedMeters) => {
    expect(driveRoute(route, buildMeridianPoints(...northMeters)).progressMeters).toBe(
      expectedMeters,
    );
  });
});

it('measures across the antimeridian', () => {
  const segments = buildRouteSegments([
    { lat: 0, lng: 179.99 },
    { lat: 0, lng: -179.99 },
  ]);

  expect(getRouteProgress(segments, { lat: 0, lng: -179.995 }, 0).progressMeters).toBe(1670);
});

it('stays within the length of any route', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const routes = fc
    .array(coordinates, { minLength: 2 })
    .filter(route => getRouteLengthMeters(route) > 0);

  fc.assert(
    fc.property(routes, coordinates, fc.nat(), (route, position, referenceMeters) => {
      const { progressMeters } = getRouteProgress(
        buildRouteSegments(route),
        position,
        referenceMeters,
      );
      return progressMeters >= 0 && progressMeters <= getRouteLengthMeters(route);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
