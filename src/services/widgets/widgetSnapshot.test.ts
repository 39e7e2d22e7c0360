import {
  buildCar,
  buildMeet,
  buildMod,
  buildSnapshot,
  buildTestConvoy,
  LOST_SIGNAL,
  type PositionOverrides,
} from '../../../dev/testing/fixtures';
import {
  buildFeaturedCar,
  buildNearbyMeets,
  buildNextMeets,
  buildWidgetCruise,
} from './widgetSnapshot';

describe('meets', () => {
  it('lists each next meet once, soonest first', () => {
    const laterMeet = buildMeet({ id: 'later', startAt: '2027-01-16T13:00:00.000Z' });

    const nextMeets = buildNextMeets([laterMeet, buildMeet(), laterMeet]);

    expect(nextMeets.map(meet => meet.url)).toEqual([
      'hoodpin://meets/meet-1',
      'hoodpin://meets/later',
    ]);
  });

  it('omits a cancelled meet', () => {
    expect(buildNextMeets([buildMeet({ isCancelled: true })])).toEqual([]);
  });

  it("labels today's meet with its date, which stays correct tomorrow", () => {
    expect(buildNextMeets([buildMeet()])[0]?.dayLabel).toBe('Jan 9');
  });

  it('limits the nearby meets to 12', () => {
    const meets = Array.from({ length: 20 }, (_, index) => buildMeet({ id: `meet-${index}` }));

    expect(buildNearbyMeets(meets)).toHaveLength(12);
  });
});

describe('featured car', () => {
  it('is the car with the latest mod, without any price', () => {
    const cars = [buildCar(), buildCar({ id: 'car-2', model: 'BRZ' })];
    const mods = [
      buildMod(),
      buildMod({ id: 'mod-2', carId: 'car-2', name: 'Intake', date: '2026-12-01' }),
    ];

    expect(buildFeaturedCar(cars, mods, [])).toEqual({
      title: '2018 Subaru BRZ',
      modCountLabel: '1 mod',
      plannedCountLabel: '0 planned',
      latestModName: 'Intake',
      url: 'hoodpin://cars/car-2',
    });
  });

  it('is null for an empty garage', () => {
    expect(buildFeaturedCar([], [], [])).toBeNull();
  });
});

describe('cruise', () => {
  const buildCruiseWith = (overrides?: PositionOverrides) =>
    buildWidgetCruise(buildTestConvoy(buildSnapshot(overrides)), 'metric', Date.now());

  it('shows the gap and the position', () => {
    expect(buildCruiseWith().status).toEqual({
      gapTitle: 'Gap to Maya',
      gapLabel: '500 m',
      positionLabel: '2 / 4',
      alert: null,
    });
  });

  it.each([
    [{ gapMeters: 2100 }, 'Convoy split. Regroup when safe.'],
    [LOST_SIGNAL, 'Ben lost signal.'],
  ])('raises an alert for %j', (ben, expectedAlert) => {
    expect(buildCruiseWith({ ben }).status.alert).toBe(expectedAlert);
  });

  it('goes stale after 60 s', () => {
    expect(new Date(buildCruiseWith().staleAt).toISOString()).toBe('2027-01-09T14:01:00.000Z');
  });
});
