import { KEPT_FILE_SCHEME } from '../../platform/media';
import type {
  Car,
  GaragePhoto,
  Mod,
  Tombstone,
  WishItem,
} from '../../services/api/generated/endpoints';

/** Pushes and pulls share this queue, so that the two never run at once. */
export const GARAGE_QUEUE = 'garage';
/** A photo waits here until its file is uploaded, so that a weak signal delays no other write. */
export const UPLOAD_QUEUE = 'garage-uploads';

export interface GarageRecords {
  cars: Car;
  mods: Mod;
  wishItems: WishItem;
  /** `url` names a kept file until the server has stored the photo. */
  photos: GaragePhoto;
}

export type GarageCollection = keyof GarageRecords;
export type GarageRecord = GarageRecords[GarageCollection];
export type GarageVersion = GarageRecord | Tombstone;

/** A new version of a record, or its deletion. */
export interface GarageChange {
  collection: GarageCollection;
  version: GarageVersion;
}

export type GaragePush = GarageChange & { kind: 'pushGarageChange' };
export type GarageWrite = GaragePush | { kind: 'pullGarage' };

export function isTombstone(version: GarageVersion): version is Tombstone {
  return 'deletedAt' in version;
}

export function isMod(version: GarageVersion): version is Mod {
  return 'date' in version;
}

export function isPhoto(version: GarageVersion): version is GaragePhoto {
  return 'url' in version;
}

export function getKeptUri(version: GarageVersion): string | undefined {
  return isPhoto(version) && version.url.startsWith(KEPT_FILE_SCHEME) ? version.url : undefined;
}

/** The ids of the car and the mod that a record belongs to. */
export function getParentIds(version: GarageVersion): string[] {
  if (isPhoto(version) && version.modId) {
    return [version.carId, version.modId];
  }
  return 'carId' in version ? [version.carId] : [];
}
