import { createSelector } from '@reduxjs/toolkit';
import type { Car } from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { selectIsPremium } from '../account/accountSlice';
import type { RootState } from '../rootReducer';

const selectCarId = (_state: RootState, carId: string) => carId;

export const selectCars = createSelector([(state: RootState) => state.garage.cars], cars =>
  Object.values(cars).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export function selectCar(state: RootState, carId: string): Car | undefined {
  return state.garage.cars[carId];
}

/** A car's mods, newest first. */
export const selectCarMods = createSelector(
  [(state: RootState) => state.garage.mods, selectCarId],
  (mods, carId) =>
    Object.values(mods)
      .filter(mod => mod.carId === carId)
      .sort((a, b) => (a.date + a.id < b.date + b.id ? 1 : -1)),
);

export const selectCarWishItems = createSelector(
  [(state: RootState) => state.garage.wishItems, selectCarId],
  (wishItems, carId) =>
    Object.values(wishItems)
      .filter(item => item.carId === carId)
      .sort((a, b) => a.name.localeCompare(b.name)),
);

export function selectCanAddCar(state: RootState): boolean {
  return selectIsPremium(state) || selectCars(state).length < LIMITS.freeCarCount;
}
