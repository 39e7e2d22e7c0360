import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { offsetCoordinatesNorth } from '../support/meets.ts';
import {
  buildSpotInput,
  CARS_BY_RARITY,
  createSpot,
  getLeaderboard,
  getPoints,
  SPOT_COORDINATES,
} from '../support/spots.ts';
import { clock } from '../support/testServer.ts';

let spotter: TestUser;

beforeEach(async () => {
  spotter = await createUser();
});

it.each([
  ['uncommon', 10],
  ['rare', 25],
  ['epic', 50],
  ['legendary', 100],
] as const)('rarity %s earns %i points', async (rarity, expectedPoints) => {
  const spot = await createSpot(spotter, CARS_BY_RARITY[rarity]);

  expect(spot.pointsAwarded).toBe(expectedPoints);
  expect(await getPoints(spotter)).toBe(expectedPoints);
});

it('ignores points that the client sends', async () => {
  const input = await buildSpotInput(spotter, CARS_BY_RARITY.uncommon);

  await spotter.post('/spots', { ...input, pointsAwarded: 100 }).expect(201);

  expect(await getPoints(spotter)).toBe(10);
});

it('marks only the first spot of a model as new', async () => {
  const spots = [await createSpot(spotter), await createSpot(spotter, { lat: 10 })];

  expect(spots.map(spot => spot.isNewModel)).toEqual([true, false]);
});

describe('after a legendary spot', () => {
  beforeEach(async () => {
    await createSpot(spotter);
  });

  it('the same spot an hour later leaves the leaderboard unchanged', async () => {
    const expectedLeaderboard = await getLeaderboard(spotter, 'week');
    clock.advanceTime({ hours: 1 });
    await spotter.renewSession();

    expect((await createSpot(spotter)).pointsAwarded).toBe(0);
    expect(await getLeaderboard(spotter, 'week')).toEqual(expectedLeaderboard);
  });

  it.each([
    [99, 0],
    [101, 100],
  ])('the same model %i m away earns %i points', async (distanceMeters, expectedPoints) => {
    const spot = await createSpot(
      spotter,
      offsetCoordinatesNorth(SPOT_COORDINATES, distanceMeters),
    );

    expect(spot.pointsAwarded).toBe(expectedPoints);
  });

  it.each([
    [{ hours: 23, minutes: 59, seconds: 59 }, 0],
    [{ hours: 24, seconds: 1 }, 100],
  ])('the same spot after %j earns %i points', async (duration, expectedPoints) => {
    clock.advanceTime(duration);
    await spotter.renewSession();

    expect((await createSpot(spotter)).pointsAwarded).toBe(expectedPoints);
  });

  it('another year of the same model earns 0 points', async () => {
    expect((await createSpot(spotter, { year: 1988 })).pointsAwarded).toBe(0);
  });

  it('another model at the same coordinates earns its points', async () => {
    expect((await createSpot(spotter, CARS_BY_RARITY.epic)).pointsAwarded).toBe(50);
  });

  it("another user's identical spot earns its points", async () => {
    expect((await createSpot(await createUser())).pointsAwarded).toBe(100);
  });
});

it('a retried request returns the original spot and scores once', async () => {
  const input = await buildSpotInput(spotter);
  const firstResponse = await spotter.post('/spots', input).expect(201);

  const retryResponse = await spotter.post('/spots', input).expect(201);

  expect(retryResponse.body).toEqual(firstResponse.body);
  expect(await getPoints(spotter)).toBe(100);
});

it('ten concurrent copies of one request store one spot', async () => {
  const input = await buildSpotInput(spotter);

  await Promise.all(Array.from({ length: 10 }, () => spotter.post('/spots', input).expect(201)));

  expect((await spotter.get(`/users/${spotter.id}/spots`)).body.items).toHaveLength(1);
});

it('ten concurrent spots of one model at the same coordinates score once', async () => {
  const inputs = await Promise.all(Array.from({ length: 10 }, () => buildSpotInput(spotter)));

  await Promise.all(inputs.map(input => spotter.post('/spots', input).expect(201)));

  expect(await getPoints(spotter)).toBe(100);
});
