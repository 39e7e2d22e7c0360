import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../services/api/generated/endpoints';
import { accountSlice } from './account/accountSlice';
import { deviceSlice } from './deviceSlice';
import { garageSlice } from './garage/garageSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferencesSlice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  deviceSlice,
  garageSlice,
  outboxSlice,
  preferencesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are saved to device storage, per user. */
export const PERSISTED_SLICE_NAMES = [
  'account',
  'garage',
  'outbox',
  'preferences',
] as const satisfies (keyof RootState)[];
