import { createRegion, getEnclosingRegion, getViewport, isInViewport } from './geo';

it('wraps a region across the antimeridian', () => {
  expect(getViewport(createRegion({ lat: 0, lng: 180 }, 20))).toEqual({
    west: 170,
    east: -170,
    south: -10,
    north: 10,
  });
});

it.each([
  [175, true],
  [-175, true],
  [0, false],
])('finds longitude %i in a viewport from 170 to -170: %s', (lng, expected) => {
  expect(isInViewport({ lat: 0, lng }, { west: 170, east: -170, south: -10, north: 10 })).toBe(
    expected,
  );
});

it('encloses points on both sides of the antimeridian the short way', () => {
  const region = getEnclosingRegion([
    { lat: 0, lng: 177 },
    { lat: 10, lng: -173 },
  ]);

  expect(region).toEqual({ lat: 5, lng: -178, latDelta: 14, lngDelta: 14 });
});

it('shows a few streets around a single point', () => {
  expect(getEnclosingRegion([{ lat: 41, lng: -87 }]).latDelta).toBe(0.012);
});
