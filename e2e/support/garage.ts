import { randomUUID } from 'node:crypto';
import type { Car, Mod } from '../../src/services/api/generated/endpoints';
import type { Account } from './accounts';

export async function createCar(owner: Account, overrides: Partial<Car> = {}): Promise<Car> {
  const input = { year: 2018, make: 'Subaru', model: 'WRX STI', updatedAt: new Date() };
  return (await owner.api.put(`/cars/${randomUUID()}`, { ...input, ...overrides })).data;
}

export async function createMod(
  owner: Account,
  carId: string,
  overrides: Partial<Mod> = {},
): Promise<Mod> {
  const input = {
    carId,
    name: 'Coilovers',
    category: 'suspension',
    priceCents: 125000,
    currency: 'USD',
    date: '2026-05-01',
    updatedAt: new Date(),
  };
  return (await owner.api.put(`/mods/${randomUUID()}`, { ...input, ...overrides })).data;
}
