import { beforeEach, describe, expect, it } from 'vitest';
import { deleteAccount } from '../../src/modules/account/account.service.ts';
import type { Spot } from '../../src/modules/spots/spots.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { isMediaFileKept } from '../support/media.ts';
import { CARS_BY_RARITY, createSpot, getLeaderboard, getPoints } from '../support/spots.ts';
import { clock, context, db } from '../support/testServer.ts';

let spotter: TestUser;
let spot: Spot;

beforeEach(async () => {
  await db.query('DELETE FROM spots');
  spotter = await createUser();
  spot = await createSpot(spotter);
  clock.advanceTime({ minutes: 1 });
});

describe('a collection', () => {
  it('has the points and the weekly rank', async () => {
    const { body } = await spotter.get(`/users/${spotter.id}/collection`);

    expect(body).toMatchObject({ points: 100, weeklyRank: 1 });
  });

  it('lists a model once, with its spot count and latest photo', async () => {
    const { photoUrl } = await createSpot(spotter);

    const { body } = await spotter.get(`/users/${spotter.id}/collection`);

    expect(body.models).toEqual([{ catalogModelId: 'ferrari-f40', spotCount: 2, photoUrl }]);
  });
});

describe('the spot list', () => {
  it('filters by model', async () => {
    await createSpot(spotter, CARS_BY_RARITY.rare);

    const { body } = await spotter.get(`/users/${spotter.id}/spots`, {
      catalogModelId: 'ferrari-f40',
    });

    expect(body.items).toEqual([spot]);
  });

  it('pages from newest to oldest', async () => {
    const newestSpot = await createSpot(spotter);
    const path = `/users/${spotter.id}/spots`;

    const firstPage = (await spotter.get(path, { limit: 1 })).body;
    const secondPage = (await spotter.get(path, { limit: 1, cursor: firstPage.nextCursor })).body;

    expect([firstPage.items, secondPage.items]).toEqual([[newestSpot], [spot]]);
  });

  it('rounds the coordinates to 0.1° for another user', async () => {
    const { body } = await (await createUser()).get(`/users/${spotter.id}/spots`);

    expect(body.items).toMatchObject([{ lat: 41.9, lng: -87.6 }]);
  });
});

describe('deleting a spot', () => {
  it("subtracts its points from the user's", async () => {
    await createSpot(spotter, CARS_BY_RARITY.rare);

    await spotter.delete(`/spots/${spot.id}`).expect(204);

    expect(await getPoints(spotter)).toBe(25);
  });

  it('is refused for another user', async () => {
    expect((await (await createUser()).delete(`/spots/${spot.id}`)).status).toBe(404);
  });
});

describe.each([
  ['the only spot', () => spotter.delete(`/spots/${spot.id}`).expect(204)],
  ['the account', () => deleteAccount(context, spotter.id)],
])('deleting %s', (_description, deleteRecord) => {
  beforeEach(async () => {
    await deleteRecord();
  });

  it('removes the spot', async () => {
    expect((await db.query('SELECT FROM spots')).rowCount).toBe(0);
  });

  it('removes the photo', async () => {
    expect(await isMediaFileKept(spot.photoUrl)).toBe(false);
  });

  it.each(['week', 'all'] as const)('removes the points from period %s', async period => {
    expect((await getLeaderboard(await createUser(), period)).items).toEqual([]);
  });
});
