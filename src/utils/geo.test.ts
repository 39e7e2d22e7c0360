import { createRegion, getViewport, isInViewport } from './geo';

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
