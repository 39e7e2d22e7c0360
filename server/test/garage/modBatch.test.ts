import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { buildModInput, createCar, createMod } from '../support/garage.ts';
import { clock, db } from '../support/testServer.ts';

let owner: TestUser;
let carId: string;

beforeEach(async () => {
  owner = await createUser();
  carId = (await createCar(owner)).id;
});

const buildMod = (overrides: object = {}) =>
  buildModInput(carId, { id: randomUUID(), ...overrides });
const sendBatch = (mods: object[]) => owner.patch(`/cars/${carId}/mods`, { mods });

it('stores a batch that is sent twice once', async () => {
  const mods = [buildMod(), buildMod()];

  await sendBatch(mods);
  await sendBatch(mods);

  expect((await owner.get('/me/garage')).body.mods).toHaveLength(2);
});

it('refuses one mod and stores the others', async () => {
  const response = await sendBatch([
    buildMod({ date: '2027-02-01' }),
    buildMod({ name: 'Intake' }),
  ]);

  expect(response.body).toMatchObject({
    versions: [{ name: 'Intake' }],
    refusals: [{ status: 422, error: { code: 'date_in_future' } }],
  });
});

it('returns the stored version of a mod that has a newer write', async () => {
  const mod = await createMod(owner, carId, { updatedAt: clock.getInstantAfter({ seconds: 1 }) });

  expect((await sendBatch([buildMod({ id: mod.id, name: 'Older' })])).body.versions).toEqual([mod]);
});

it("refuses the id of another user's mod", async () => {
  const otherUser = await createUser();
  const { id } = await createMod(otherUser, (await createCar(otherUser)).id);

  const response = await sendBatch([
    buildMod({ id, updatedAt: clock.getInstantAfter({ seconds: 1 }) }),
  ]);

  expect(response.body).toMatchObject({ versions: [], refusals: [{ id, status: 404 }] });
});

it("stores a car's 5,000th mod and refuses the next", async () => {
  await db.query(
    `INSERT INTO mods (id, car_id, name, category, price_cents, currency, date, updated_at)
     SELECT gen_random_uuid(), $1, 'Part', 'other', 0, 'USD', '2026-01-01', now()
     FROM generate_series(1, 4999)`,
    [carId],
  );

  expect((await sendBatch([buildMod({ name: 'Last' }), buildMod()])).body).toMatchObject({
    versions: [{ name: 'Last' }],
    refusals: [{ error: { code: 'mod_limit_reached' } }],
  });
});

it('answers the mods of a deleted car with tombstones', async () => {
  const deletedAt = clock.getInstantAfter({ seconds: 1 });
  await owner.delete(`/cars/${carId}`, { deletedAt });

  expect((await sendBatch([buildMod()])).body.versions).toMatchObject([{ deletedAt }]);
});

it('answers 422 to a repeated id', async () => {
  const mod = buildMod();

  expect((await sendBatch([mod, mod])).status).toBe(422);
});
