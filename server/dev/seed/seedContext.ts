import { hash } from 'node:crypto';
import type { Queryable } from '../../src/db/pool.ts';

export interface SeedContext {
  db: Queryable;
  now: Date;
  mediaDirectory: string;
}

/** Derives a stable UUID from a name, so that seed steps can refer to each other's records. */
export function getSeedId(name: string): string {
  return hash('md5', name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');
}

export const getSeedUserId = (handle: string): string => getSeedId(`user ${handle}`);
export const getSeedCarId = (handle: string, carIndex = 0): string =>
  getSeedId(`car ${handle} ${carIndex}`);
