import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../services/api/generated/endpoints';
import { accountSlice } from './account/accountSlice';
import { convoySlice } from './cruise/convoySlice';
import { cruiseSlice } from './cruise/cruiseSlice';
import { deviceSlice } from './deviceSlice';
import { garageSlice } from './garage/garageSlice';
import { meetsSlice } from './meets/meetsSlice';
import { messagesSlice } from './messages/messagesSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { scannerSlice } from './scanner/scannerSlice';
import { uploadsSlice } from './uploads/uploadsSlice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  convoySlice,
  cruiseSlice,
  deviceSlice,
  garageSlice,
  meetsSlice,
  messagesSlice,
  outboxSlice,
  preferencesSlice,
  scannerSlice,
  uploadsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are saved to device storage, per user. */
export const PERSISTED_SLICE_NAMES = [
  'account',
  'cruise',
  'garage',
  'meets',
  'messages',
  'outbox',
  'preferences',
  'scanner',
] as const satisfies (keyof RootState)[];
