import { beforeEach, describe, expect, it } from 'vitest';
import { suspendAccount } from '../../src/modules/account/account.service.ts';
import type { Rarity, Spot } from '../../src/modules/spots/spots.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { CARS_BY_RARITY, createSpot, getLeaderboard } from '../support/spots.ts';
import { clock, context, db } from '../support/testServer.ts';

beforeEach(async () => {
  await db.query('DELETE FROM users');
});

async function createSpotter(rarity: Rarity): Promise<TestUser> {
  const user = await createUser();
  await createSpot(user, CARS_BY_RARITY[rarity]);
  return user;
}

describe.each(['week', 'all'] as const)('period %s', period => {
  it('gives tied users one rank and skips the next', async () => {
    await createSpotter('legendary');
    await createSpotter('rare');
    await createSpotter('epic');
    const viewer = await createSpotter('epic');

    const { items, ownScore } = await getLeaderboard(viewer, period);

    expect(items.map(entry => entry.rank)).toEqual([1, 2, 2, 4]);
    expect(ownScore).toEqual({ rank: 2, points: 50 });
  });

  it("has the viewer's rank below the top 100", async () => {
    const { rows } = await db.query(
      'INSERT INTO users (created_at) SELECT now() FROM generate_series(1, 120) RETURNING id',
    );
    await db.query('SELECT add_points(id, $2, 25) FROM unnest($1::uuid[]) id', [
      rows.map(row => row.id),
      clock.now(),
    ]);

    const { items, ownScore } = await getLeaderboard(await createSpotter('uncommon'), period);

    expect(items).toHaveLength(100);
    expect(ownScore).toEqual({ rank: 121, points: 10 });
  });

  it('has no rank for a viewer without points', async () => {
    expect((await getLeaderboard(await createUser(), period)).ownScore).toEqual({
      rank: null,
      points: 0,
    });
  });

  it("keeps a private user's rank without identifying the user", async () => {
    await createSpot(await createUser({ isPrivate: true }));

    const { items } = await getLeaderboard(await createUser(), period);

    expect(items).toEqual([{ rank: 1, points: 100, user: null }]);
  });

  it('omits a suspended user', async () => {
    await suspendAccount(context, (await createSpotter('legendary')).handle);

    const leaderboard = await getLeaderboard(await createSpotter('rare'), period);

    expect(leaderboard).toMatchObject({ items: [{ points: 25 }], ownScore: { rank: 1 } });
  });
});

describe('a spot in the last millisecond of Sunday, UTC', () => {
  const MONDAY = '2027-01-11T00:00:00.000Z';
  let spotter: TestUser;
  let sundaySpot: Spot;

  beforeEach(async () => {
    clock.setTime('2027-01-10T23:59:59.999Z');
    spotter = await createUser();
    sundaySpot = await createSpot(spotter);
  });

  it('counts in the week that ends on Monday 00:00', async () => {
    expect(await getLeaderboard(spotter, 'week')).toMatchObject({
      ownScore: { points: 100 },
      endsAt: MONDAY,
    });
  });

  it.each([
    ['week', 25],
    ['all', 125],
  ] as const)(
    'with a rare spot on Monday 00:00, period %s has %i points',
    async (period, expectedPoints) => {
      clock.setTime(MONDAY);
      await createSpot(spotter, CARS_BY_RARITY.rare);

      expect((await getLeaderboard(spotter, period)).ownScore.points).toBe(expectedPoints);
    },
  );

  it("does not change the next week's points when it is deleted", async () => {
    clock.setTime(MONDAY);
    await createSpot(spotter, CARS_BY_RARITY.rare);

    await spotter.delete(`/spots/${sundaySpot.id}`).expect(204);

    expect((await getLeaderboard(spotter, 'week')).ownScore.points).toBe(25);
  });
});
