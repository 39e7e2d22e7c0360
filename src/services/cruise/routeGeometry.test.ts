import { getEnclosingRegion } from './routeGeometry';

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
