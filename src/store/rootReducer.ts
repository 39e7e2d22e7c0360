import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../services/api/generated/endpoints';
import { accountSlice } from './account/accountSlice';
import { deviceSlice } from './deviceSlice';
import { garageSlice } from './garage/garageSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { uploadsSlice } from './uploads/uploadsSlice';
import { meetsSlice } from './meets/meetsSlice';
import { messagesSlice } from './messages/messagesSlice';
import { convoySlice } from './cruise/convoySlice';
import { cruiseSlice } from './cruise/cruiseSlice';
import { scannerSlice } from './scanner/scannerSlice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  deviceSlice,
  garageSlice,
  meetsSlice,
  messagesSlice,
  cruiseSlice,
  convoySlice,
  scannerSlice,
  outboxSlice,
  preferencesSlice,
  uploadsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are saved to device storage, per user. */
export const PERSISTED_SLICE_NAMES = [
  'account',
  'garage',
  'meets',
  'messages',
  'cruise',
  'scanner',
  'outbox',
  'preferences',
] as const satisfies (keyof RootState)[];
