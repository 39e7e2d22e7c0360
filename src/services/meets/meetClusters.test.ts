import fc from 'fast-check';
import { buildMeet } from '../../../dev/testing/fixtures';
import { clusterMeets, getClusterRegion, getZoom } from './meetClusters';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const offsetArbitrary = fc.noBias(fc.integer({ min: 0, max: 3000 })).map(offset => offset / 10_000);
const meetsArbitrary = fc
  .array(fc.tuple(offsetArbitrary, offsetArbitrary), { maxLength: 200, size: 'max' })
  .map(offsets =>
    offsets.map(([north, east], index) =>
      buildMeet({ id: `meet-${index}`, lat: 41 + north, lng: -88 + east }),
    ),
  );
const zoomArbitrary = fc.integer({ min: 0, max: 17 });

it('puts every meet under exactly one of at most 59 markers', () => {
  fc.assert(
    fc.property(meetsArbitrary, zoomArbitrary, (meets, zoom) => {
      const clusters = clusterMeets(meets, zoom);
      const ids = clusters.flatMap(cluster => cluster.meets.map(meet => meet.id));

      expect(clusters.length).toBeLessThanOrEqual(59);
      expect(ids.sort()).toEqual(meets.map(meet => meet.id).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([0.001, 0.01, 1])('separates meets %f° apart in the region of their cluster', offset => {
  const meets = [buildMeet({ lng: -88 }), buildMeet({ id: 'meet-2', lng: -88 + offset })];
  const [cluster] = clusterMeets(meets, 3);

  const zoom = getZoom(getClusterRegion(cluster!), 320);

  expect(clusterMeets(meets, zoom)).toHaveLength(2);
});

it('cannot split meets that are 10 m apart', () => {
  const meets = [buildMeet({ lat: 41 }), buildMeet({ id: 'meet-2', lat: 41.00009 })];

  expect(clusterMeets(meets, 10)).toMatchObject([{ canSplit: false }]);
});
