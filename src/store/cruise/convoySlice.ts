import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConvoySnapshot, ReceivedSnapshot } from '../../services/cruise/convoy';

interface ConvoyState {
  snapshot: ReceivedSnapshot | null;
}

const initialState: ConvoyState = { snapshot: null };

/** The members' positions. They change every second and are never saved on the device. */
export const convoySlice = createSlice({
  name: 'convoy',
  initialState,
  reducers: {
    snapshotReceived: {
      prepare: (snapshot: ConvoySnapshot) => ({
        payload: { ...snapshot, receivedAtMs: Date.now() },
      }),
      reducer(state, { payload }: PayloadAction<ReceivedSnapshot>) {
        state.snapshot = payload;
      },
    },
    snapshotCleared: () => initialState,
  },
  selectors: { selectSnapshot: state => state.snapshot },
});

export const { snapshotReceived, snapshotCleared } = convoySlice.actions;
export const { selectSnapshot } = convoySlice.selectors;
