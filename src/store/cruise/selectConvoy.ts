import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildConvoy, type Convoy } from '../../services/cruise/convoy';
import type { RootState } from '../rootReducer';
import { selectSnapshot } from './convoySlice';
import { selectActiveCruise, selectIsSharingPaused } from './cruiseSlice';

/** Null unless the user's cruise is active. `nowMs` is on the phone's clock. */
export const selectConvoy: (state: RootState, nowMs: number) => Convoy | null = createSelector(
  [
    (state: RootState) => selectActiveCruise(state),
    (state: RootState) => selectSnapshot(state),
    (state: RootState) => state.account.me?.id,
    selectIsSharingPaused,
    (_state: RootState, nowMs: number) => nowMs,
  ],
  (cruise, snapshot, userId, isPaused, nowMs) =>
    cruise && buildConvoy({ cruise, snapshot, userId, isPaused, nowMs }),
  // The default cache would keep a result for every `nowMs`. Each caller has its own.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 8 }, argsMemoize: lruMemoize },
);
