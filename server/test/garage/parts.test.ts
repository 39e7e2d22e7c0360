import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { buildModInput, buildWishItemInput, createCar, createMod } from '../support/garage.ts';
import { clock, db } from '../support/testServer.ts';

let owner: TestUser;
let carId: string;

beforeEach(async () => {
  owner = await createUser();
  carId = (await createCar(owner)).id;
});

describe('PUT /mods/{modId}', () => {
  it('returns the calendar date unchanged', async () => {
    expect((await createMod(owner, carId, { date: '2026-05-01' })).date).toBe('2026-05-01');
  });

  it('accepts the current date at UTC+14', async () => {
    expect((await createMod(owner, carId, { date: '2027-01-10' })).date).toBe('2027-01-10');
  });

  it.each([
    ['date', '2027-01-11'],
    ['priceCents', -1],
    ['priceCents', 10 ** 12 + 1],
    ['currency', 'ABC'],
    ['name', ' '],
    ['odometerMeters', -1],
    ['updatedAt', '2027-01-09T14:05:01Z'],
  ])('names the field %s when it is %j', async (field, value) => {
    const response = await owner.put(
      `/mods/${randomUUID()}`,
      buildModInput(carId, { [field]: value }),
    );

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toHaveProperty(field);
  });

  it("rejects a mod for another user's car", async () => {
    const user = await createUser();

    expect((await user.put(`/mods/${randomUUID()}`, buildModInput(carId))).status).toBe(404);
  });
});

describe('PUT /wish-items/{wishItemId}', () => {
  it('stores an item without an estimate', async () => {
    await owner.put(`/wish-items/${randomUUID()}`, buildWishItemInput(carId));

    expect((await owner.get('/me/garage')).body.wishItems).toMatchObject([
      { name: 'Turbo', estPriceCents: null, source: 'user', priority: 'next' },
    ]);
  });

  it("refuses a car's 1,001st item", async () => {
    await db.query(
      `INSERT INTO wish_items (id, car_id, name, category, currency, source, updated_at)
       SELECT gen_random_uuid(), $1, 'Part', 'other', 'USD', 'user', now()
       FROM generate_series(1, 1000)`,
      [carId],
    );

    const response = await owner.put(`/wish-items/${randomUUID()}`, buildWishItemInput(carId));

    expect(response.body.code).toBe('wish_item_limit_reached');
  });
});

describe('last write wins', () => {
  it.each([
    [1, 'Edited'],
    [0, 'Coilovers'],
    [-1, 'Coilovers'],
  ])('after an edit dated %i s later, the name is %s', async (seconds, expectedName) => {
    const mod = await createMod(owner, carId);

    const response = await owner.put(`/mods/${mod.id}`, {
      ...mod,
      name: 'Edited',
      updatedAt: clock.getInstantAfter({ seconds }),
    });

    expect(response.body.name).toBe(expectedName);
  });

  it('answers an edit older than the deletion with the tombstone', async () => {
    const mod = await createMod(owner, carId);
    await owner.delete(`/mods/${mod.id}`, { deletedAt: '2027-01-09T14:00:02.000Z' });

    const response = await owner.put(`/mods/${mod.id}`, {
      ...mod,
      updatedAt: '2027-01-09T14:00:01.000Z',
    });

    expect(response.body).toEqual({ id: mod.id, deletedAt: '2027-01-09T14:00:02.000Z' });
  });

  it('keeps a record that was edited after its deletion', async () => {
    const mod = await createMod(owner, carId);

    await owner.delete(`/mods/${mod.id}`, { deletedAt: clock.getInstantAfter({ seconds: -1 }) });

    expect((await owner.get('/me/garage')).body.mods).toEqual([mod]);
  });
});
