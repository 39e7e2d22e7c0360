import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnitSystem } from '../utils/distance';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** Null follows the phone's region. */
  units: UnitSystem | null;
  lastCurrency: string | null;
}

const initialState: Preferences = { appearance: 'system', units: null, lastCurrency: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
