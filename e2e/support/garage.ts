import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import type { FileChooser } from '@playwright/test';
import type { Car, Garage, Mod, WishItem } from '../../src/services/api/generated/endpoints';
import type { Account } from './accounts';
import type { Device } from './Device';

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

export async function createWishItem(
  owner: Account,
  carId: string,
  overrides: Partial<WishItem> = {},
): Promise<WishItem> {
  const input = {
    carId,
    name: 'Big brake kit',
    category: 'wheels',
    estPriceCents: 240000,
    updatedAt: new Date(),
  };
  return (await owner.api.put(`/wish-items/${randomUUID()}`, { ...input, ...overrides })).data;
}

export async function getGarage(owner: Account): Promise<Garage> {
  return (await owner.api.get('/me/garage')).data;
}

export async function chooseFiles(
  device: Device,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton(buttonName).click();
  await (await fileChooser).setFiles(files);
}

export function chooseCsv(device: Device, text: string): Promise<void> {
  return chooseFiles(device, /^(Choose|Change) file$/, {
    name: 'build-sheet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

/** Picks images of the development seed, by name. */
export async function addPhotos(device: Device, imageNames: string[]): Promise<void> {
  const paths = imageNames.map(name =>
    resolve(__dirname, `../../server/dev/seed/images/${name}.jpg`),
  );
  await device.getButton('Add photos').click();
  await chooseFiles(device, 'Choose photos', paths);
}
