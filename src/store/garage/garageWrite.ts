import type { Car, Mod, Tombstone, WishItem } from '../../services/api/generated/endpoints';

export interface GarageRecords {
  cars: Car;
  mods: Mod;
  wishItems: WishItem;
}

export type GarageCollection = keyof GarageRecords;
export type GarageRecord = GarageRecords[GarageCollection];

/** A new version of a record, or its deletion. */
export interface GarageChange {
  collection: GarageCollection;
  version: GarageRecord | Tombstone;
}

export type GarageWrite =
  | (GarageChange & {
      kind: 'pushGarageChange';
      /** What Discard restores: the last version from the server, or null for a new record. */
      syncedRecord: GarageRecord | null;
    })
  // A pull shares the queue of the pushes, so that the two never run at once.
  | { kind: 'pullGarage' };

export function isTombstone(version: GarageRecord | Tombstone): version is Tombstone {
  return 'deletedAt' in version;
}
