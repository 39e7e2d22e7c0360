import {
  buildSnapshot,
  buildTestConvoy,
  LOST_SIGNAL,
  type PositionOverrides,
} from '../../../dev/testing/fixtures';
import { ConvoyMonitor } from './ConvoyMonitor';

function listAlertTitles(snapshots: PositionOverrides[]): string[] {
  const monitor = new ConvoyMonitor();
  return snapshots
    .flatMap(overrides => monitor.collectNewAlerts(buildTestConvoy(buildSnapshot(overrides))))
    .map(alert => alert.title);
}

it.each([
  [[2000], 0],
  [[2100, 2500], 1],
  [[2100, 1500, 2100], 1],
  [[2100, 1499, 2100], 2],
])('reports the successive gaps %j as %i splits', (gaps, expectedCount) => {
  expect(listAlertTitles(gaps.map(gapMeters => ({ ben: { gapMeters } })))).toHaveLength(
    expectedCount,
  );
});

it('reports a lost signal once', () => {
  expect(listAlertTitles([{ jo: LOST_SIGNAL }, { jo: LOST_SIGNAL }])).toEqual(['Jo lost signal']);
});

it('does not repeat a split that a lost signal had hidden', () => {
  const split = { ben: { gapMeters: 2100 } };

  expect(listAlertTitles([split, { ben: LOST_SIGNAL }, split])).toEqual([
    'Convoy split',
    'Ben lost signal',
  ]);
});

it('reports a split elsewhere while a lost signal hides the first', () => {
  const titles = listAlertTitles([
    { ben: { gapMeters: 2100 } },
    { ben: LOST_SIGNAL, 'user-1': { gapMeters: 2100 } },
  ]);

  expect(titles).toEqual(['Convoy split', 'Convoy split', 'Ben lost signal']);
});
