import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { buildWishItemInput, createCar, createMod, createPhoto } from '../support/garage.ts';
import { createBlock, createFollow } from '../support/relationships.ts';

describe('visibility', () => {
  it.each([
    ['pending', 404],
    ['accepted', 200],
  ])("answers a private owner's %s follower with %i", async (status, expectedStatus) => {
    const [owner, viewer] = [await createUser({ isPrivate: true }), await createUser()];
    const car = await createCar(owner);
    await createFollow(viewer, owner, status);

    expect((await viewer.get(`/cars/${car.id}`)).status).toBe(expectedStatus);
  });

  it('answers 404 to a blocked user', async () => {
    const [owner, viewer] = [await createUser(), await createUser()];
    const car = await createCar(owner);
    await createBlock(owner, viewer);

    expect((await viewer.get(`/cars/${car.id}`)).status).toBe(404);
  });

  it('gives a visitor the owner and the photos', async () => {
    const [owner, viewer] = [await createUser(), await createUser()];
    const car = await createCar(owner);
    const carPhoto = await createPhoto(owner, car.id);
    const modPhoto = await createPhoto(owner, car.id, {
      modId: (await createMod(owner, car.id)).id,
    });

    expect((await viewer.get(`/cars/${car.id}`)).body).toMatchObject({
      owner: { handle: owner.handle },
      photoUrls: [carPhoto.url],
      mods: [{ photoUrls: [modPhoto.url] }],
    });
  });
});

describe('prices, totals, odometer readings and notes', () => {
  const disclosedFields = {
    investedTotals: [{ cents: 125000, currency: 'USD' }],
    mods: [{ priceCents: 125000, odometerMeters: 1000, notes: 'Used' }],
    wishItems: [{ estPriceCents: 500, notes: 'Ask Sam' }],
  };

  async function createBuild(owner: TestUser, carOverrides: object = {}): Promise<string> {
    const car = await createCar(owner, carOverrides);
    await createMod(owner, car.id, { odometerMeters: 1000, notes: 'Used' });
    await owner.put(
      `/wish-items/${randomUUID()}`,
      buildWishItemInput(car.id, { estPriceCents: 500, notes: 'Ask Sam' }),
    );
    return car.id;
  }

  it('are hidden from a visitor by default', async () => {
    const [carId, viewer] = [await createBuild(await createUser()), await createUser()];

    expect((await viewer.get(`/cars/${carId}`)).body).toMatchObject({
      investedTotals: null,
      mods: [{ name: 'Coilovers', priceCents: null, odometerMeters: null, notes: null }],
      wishItems: [{ name: 'Turbo', estPriceCents: null, notes: null }],
    });
  });

  it('reach a visitor once the owner shows them', async () => {
    const [carId, viewer] = [
      await createBuild(await createUser(), { showsPrices: true }),
      await createUser(),
    ];

    expect((await viewer.get(`/cars/${carId}`)).body).toMatchObject(disclosedFields);
  });

  it('always reach the owner', async () => {
    const owner = await createUser();

    expect((await owner.get(`/cars/${await createBuild(owner)}`)).body).toMatchObject(
      disclosedFields,
    );
  });
});

it('names the car in its mods and wishlist items', async () => {
  const user = await createUser();
  const { id: carId } = await createCar(user);
  await createMod(user, carId);
  await user.put(`/wish-items/${randomUUID()}`, buildWishItemInput(carId)).expect(200);

  const response = await user.get(`/cars/${carId}`);

  expect(response.body).toMatchObject({ mods: [{ carId }], wishItems: [{ carId }] });
});
