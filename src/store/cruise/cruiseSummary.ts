import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { CruiseRole } from '../../services/api/generated/endpoints';
import { buildConvoy, type Convoy } from '../../services/cruise/convoy';
import type { Coordinates } from '../../utils/geo';
import type { RootState } from '../rootReducer';
import { selectSnapshot } from './convoySlice';
import { selectActiveCruise, selectIsSharingPaused } from './cruiseSlice';

export interface CruiseSummaryMember extends Coordinates {
  name: string;
  role: CruiseRole;
  isMe: boolean;
  gapMeters: number | null;
  isSignalLost: boolean;
}

/** The active cruise, reduced to what the Live Activity and the in-car displays show. */
export interface CruiseSummary {
  cruiseId: string;
  name: string;
  /** 1-based. Null while the user has no position. */
  position: number | null;
  memberCount: number;
  gapMeters: number | null;
  aheadName: string | null;
  isSplit: boolean;
  /** The members who have a position, in convoy order. */
  members: CruiseSummaryMember[];
}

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

export function selectCruiseSummary(state: RootState, nowMs: number): CruiseSummary | null {
  const convoy = selectConvoy(state, nowMs);
  return (
    convoy && {
      cruiseId: convoy.cruise.id,
      name: convoy.cruise.name,
      position: convoy.position,
      memberCount: convoy.members.length,
      gapMeters: convoy.me?.gapMeters ?? null,
      aheadName: convoy.ahead?.name ?? null,
      isSplit: convoy.isSplit,
      members: convoy.members.flatMap(
        ({ name, role, isMe, coordinates, gapMeters, isSignalLost }) =>
          coordinates ? { name, role, isMe, ...coordinates, gapMeters, isSignalLost } : [],
      ),
    }
  );
}
