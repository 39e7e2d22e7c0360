import type supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import type { SpotInput } from '../../src/modules/spots/spots.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { uploadImage, uploadVideo } from '../support/media.ts';
import { buildSpotInput, CARS_BY_RARITY, createSpot, getPoints } from '../support/spots.ts';
import { clock, db } from '../support/testServer.ts';

let spotter: TestUser;

beforeEach(async () => {
  spotter = await createUser();
});

async function postSpot(overrides?: Partial<SpotInput>): Promise<supertest.Response> {
  return spotter.post('/spots', await buildSpotInput(spotter, overrides));
}

it.each([
  ['ferrari-f40', 1987],
  ['ferrari-f40', 1992],
  ['lotus-emira', 2028],
])('accepts %s with the year %i', async (catalogModelId, year) => {
  expect((await postSpot({ catalogModelId, year })).status).toBe(201);
});

it.each([
  ['ferrari-f40', 1986],
  ['ferrari-f40', 1993],
  ['lotus-emira', 2029],
])('rejects %s with the year %i', async (catalogModelId, year) => {
  const response = await postSpot({ catalogModelId, year });

  expect(response.status).toBe(422);
  expect(response.body.code).toBe('spot_year_out_of_range');
});

it('rejects a model outside the catalog', async () => {
  const response = await postSpot({ catalogModelId: 'toyota-camry' });

  expect(response.status).toBe(422);
  expect(response.body.code).toBe('catalog_model_unknown');
});

it('rejects a spot without a photo', async () => {
  expect((await postSpot({ photoUrl: undefined })).status).toBe(422);
});

it.each([
  ["another spot's photo", async () => (await createSpot(spotter)).photoUrl],
  ["another user's upload", async () => uploadImage(await createUser())],
  ['a video', () => uploadVideo(spotter)],
])('rejects %s', async (_description, createPhotoUrl) => {
  const response = await postSpot({ photoUrl: await createPhotoUrl() });

  expect(response.status).toBe(422);
  expect(response.body.code).toBe('media_not_attachable');
});

it('awards no points for a rejected photo', async () => {
  const { photoUrl } = await createSpot(spotter, CARS_BY_RARITY.uncommon);

  await postSpot({ photoUrl });

  expect(await getPoints(spotter)).toBe(10);
});

it("rejects the id of another user's spot", async () => {
  const { id } = await createSpot(await createUser());

  expect((await postSpot({ id })).status).toBe(409);
});

describe('after 200 spots in 24 hours', () => {
  beforeEach(async () => {
    await db.query(
      `INSERT INTO spots (id, user_id, catalog_model_id, year, photo_url, lat, lng, spotted_at,
                          points_awarded, is_new_model)
       SELECT gen_random_uuid(), $1, 'bmw-1m', 2011, '', 0, 0, $2, 0, false
       FROM generate_series(1, 199)`,
      [spotter.id, clock.getInstantAfter({ hours: -23 })],
    );
    await createSpot(spotter);
  });

  it('rejects the next spot with the time to wait', async () => {
    const response = await postSpot();

    expect(response.status).toBe(429);
    expect(response.headers['retry-after']).toBe('3600');
  });

  it('accepts a spot once the oldest is 24 hours old', async () => {
    clock.advanceTime({ hours: 1 });
    await spotter.renewSession();

    expect((await postSpot()).status).toBe(201);
  });
});
