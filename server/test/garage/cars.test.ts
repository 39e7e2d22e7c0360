import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { buildCarInput, createCar, createMod } from '../support/garage.ts';
import { createBlock } from '../support/relationships.ts';
import { clock, db } from '../support/testServer.ts';

async function createUserWithTwoCars(options = {}): Promise<TestUser> {
  const user = await createUser(options);
  await createCar(user);
  await createCar(user);
  return user;
}

describe('car limit', () => {
  it("rejects a free user's third car", async () => {
    const user = await createUserWithTwoCars();

    const response = await user.put(`/cars/${randomUUID()}`, buildCarInput());

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('car_limit_reached');
  });

  it("accepts a premium user's third car", async () => {
    const user = await createUserWithTwoCars({ isPremium: true });

    expect((await user.put(`/cars/${randomUUID()}`, buildCarInput())).status).toBe(200);
  });

  it('keeps a third car editable after premium lapses', async () => {
    const user = await createUserWithTwoCars({ isPremium: true });
    const car = await createCar(user);
    await db.query('UPDATE users SET premium_until = $2 WHERE id = $1', [user.id, clock.now()]);

    const response = await user.put(`/cars/${car.id}`, {
      ...car,
      model: 'BRZ',
      updatedAt: clock.getInstantAfter({ seconds: 1 }),
    });

    expect(response.body.model).toBe('BRZ');
  });

  it('leaves a free user with two cars after twenty concurrent requests', async () => {
    const user = await createUser();

    await Promise.all(
      Array.from({ length: 20 }, () => user.put(`/cars/${randomUUID()}`, buildCarInput())),
    );

    expect((await user.get('/me/garage')).body.cars).toHaveLength(2);
  });
});

describe('ownership', () => {
  it("rejects an edit of another user's car", async () => {
    const [car, user] = [await createCar(await createUser()), await createUser()];

    const response = await user.put(
      `/cars/${car.id}`,
      buildCarInput({ updatedAt: clock.getInstantAfter({ seconds: 1 }) }),
    );

    expect(response.status).toBe(404);
  });

  it("ignores a deletion of another user's car", async () => {
    const [owner, user] = [await createUser(), await createUser()];
    const car = await createCar(owner);

    await user.delete(`/cars/${car.id}`, { deletedAt: clock.getInstantAfter({ seconds: 1 }) });

    expect((await owner.get('/me/garage')).body.cars).toHaveLength(1);
  });

  it('deletes the mods with their car', async () => {
    const owner = await createUser();
    const car = await createCar(owner);
    await createMod(owner, car.id);

    await owner.delete(`/cars/${car.id}`, { deletedAt: clock.getInstantAfter({ seconds: 1 }) });

    expect((await owner.get('/me/garage')).body).toMatchObject({ cars: [], mods: [] });
  });
});

describe('GET /users/{userId}/cars', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])('with isPrivate %s, shows a stranger %i of one car', async (isPrivate, expectedCount) => {
    const [owner, viewer] = [await createUser({ isPrivate }), await createUser()];
    await createCar(owner);

    expect((await viewer.get(`/users/${owner.id}/cars`)).body.items).toHaveLength(expectedCount);
  });

  it('answers 404 to a blocked user', async () => {
    const [owner, viewer] = [await createUser(), await createUser()];
    await createBlock(owner, viewer);

    expect((await viewer.get(`/users/${owner.id}/cars`)).status).toBe(404);
  });
});
