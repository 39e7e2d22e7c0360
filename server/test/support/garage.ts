import { randomUUID } from 'node:crypto';
import type { Car, GaragePhoto, Mod } from '../../src/modules/garage/garage.schemas.ts';
import type { TestUser } from './clients.ts';
import { uploadImage } from './media.ts';
import { clock } from './testServer.ts';

export function buildCarInput(overrides: object = {}): object {
  return {
    year: 2018,
    make: 'Subaru',
    model: 'WRX STI',
    updatedAt: clock.now().toISOString(),
    ...overrides,
  };
}

export function buildModInput(carId: string, overrides: object = {}): object {
  return {
    carId,
    name: 'Coilovers',
    category: 'suspension',
    priceCents: 125000,
    currency: 'USD',
    date: '2026-05-01',
    updatedAt: clock.now().toISOString(),
    ...overrides,
  };
}

export async function createCar(owner: TestUser, overrides: object = {}): Promise<Car> {
  return (await owner.put(`/cars/${randomUUID()}`, buildCarInput(overrides)).expect(200)).body;
}

export async function createMod(
  owner: TestUser,
  carId: string,
  overrides: object = {},
): Promise<Mod> {
  return (await owner.put(`/mods/${randomUUID()}`, buildModInput(carId, overrides)).expect(200))
    .body;
}

export function buildWishItemInput(carId: string, overrides: object = {}): object {
  return {
    carId,
    name: 'Turbo',
    category: 'engine',
    updatedAt: clock.now().toISOString(),
    ...overrides,
  };
}

/** Uploads an image, and returns the body that attaches it to the car. */
export async function buildPhotoInput(
  owner: TestUser,
  carId: string,
  overrides: object = {},
): Promise<object> {
  return {
    carId,
    url: await uploadImage(owner),
    updatedAt: clock.now().toISOString(),
    ...overrides,
  };
}

export async function createPhoto(
  owner: TestUser,
  carId: string,
  overrides: object = {},
): Promise<GaragePhoto> {
  const input = await buildPhotoInput(owner, carId, overrides);
  return (await owner.put(`/garage-photos/${randomUUID()}`, input).expect(200)).body;
}
