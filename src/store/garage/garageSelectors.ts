import { createSelector } from '@reduxjs/toolkit';
import type { Car, CarSummary, GaragePhoto, Mod } from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { selectIsPremium } from '../account/accountSlice';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';

type SyncStatus = 'synced' | 'pending' | 'failed';

const NO_PHOTOS: GaragePhoto[] = [];

const selectCarId = (_state: RootState, carId: string) => carId;
const selectModsById = (state: RootState) => state.garage.mods;

export const selectCars = createSelector([(state: RootState) => state.garage.cars], cars =>
  Object.values(cars).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export function selectCar(state: RootState, carId: string): Car | undefined {
  return state.garage.cars[carId];
}

/** localeCompare calls into the platform on Hermes, which is too slow for thousands of mods. */
function compareMods(a: Mod, b: Mod): number {
  if (a.date !== b.date) {
    return a.date < b.date ? 1 : -1;
  }
  return a.name + a.id < b.name + b.id ? -1 : 1;
}

/** A car's mods, newest first. */
export const selectCarMods = createSelector([selectModsById, selectCarId], (mods, carId) =>
  Object.values(mods)
    .filter(mod => mod.carId === carId)
    .sort(compareMods),
);

export const selectCarWishItems = createSelector(
  [(state: RootState) => state.garage.wishItems, selectCarId],
  (wishItems, carId) =>
    Object.values(wishItems)
      .filter(item => item.carId === carId)
      .sort((a, b) => a.name.localeCompare(b.name)),
);

/** Photos in their order, by the id of their mod or, for a car's gallery, of their car. */
export const selectPhotosByParentId = createSelector(
  [(state: RootState) => state.garage.photos],
  photos => {
    const sortedPhotos = Object.values(photos).sort(
      (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1),
    );
    const groups: Record<string, GaragePhoto[]> = {};
    for (const photo of sortedPhotos) {
      (groups[photo.modId ?? photo.carId] ??= []).push(photo);
    }
    return groups;
  },
);

/** Use this for the user's own car: its `photoUrls` lack the changes since the last pull. */
export function selectPhotos(state: RootState, parentId: string): GaragePhoto[] {
  return selectPhotosByParentId(state)[parentId] ?? NO_PHOTOS;
}

/** The user's cars. A cover is a local uri until its photo is uploaded. */
export const selectCarSummaries = createSelector(
  [selectCars, selectModsById, selectPhotosByParentId],
  (cars, mods, photos): CarSummary[] =>
    cars.map(({ id, ownerId, year, make, model, trim, bodyStyle, paint }) => ({
      id,
      ownerId,
      year,
      make,
      model,
      trim,
      bodyStyle,
      paint,
      coverPhotoUrl: photos[id]?.[0]?.url ?? null,
      modCount: Object.values(mods).filter(mod => mod.carId === id).length,
    })),
);

export function selectCanAddCar(state: RootState): boolean {
  return selectIsPremium(state) || selectCars(state).length < LIMITS.freeCarCount;
}

export function selectSyncStatus(state: RootState, recordId: string): SyncStatus {
  return selectSyncStatuses(state).get(recordId) ?? 'synced';
}

/** A car or a mod is pending or failed if any record that belongs to it is. */
const selectSyncStatuses = createSelector([selectOutboxEntries], entries => {
  const statuses = new Map<string, SyncStatus>();
  for (const { recordId, dependencyIds, error } of entries) {
    for (const id of [recordId, ...dependencyIds]) {
      statuses.set(id, error ? 'failed' : (statuses.get(id) ?? 'pending'));
    }
  }
  return statuses;
});
