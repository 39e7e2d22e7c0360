import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Cruise } from '../../services/api/generated/endpoints';
import type { RootState } from '../rootReducer';

interface CruiseState {
  /** The forming or active cruise that the user is in. It lets a restarted app resume, offline too. */
  current: Cruise | null;
  /** A pause or resume that applies on this phone and that the server has not confirmed yet. */
  pendingIsPaused: boolean | null;
}

const initialState: CruiseState = { current: null, pendingIsPaused: null };

function replaceCruise(state: CruiseState, cruise: Cruise | null): CruiseState {
  if (!cruise || cruise.status === 'ended') {
    return initialState;
  }
  const isSameCruise = cruise.id === state.current?.id;
  return { current: cruise, pendingIsPaused: isSameCruise ? state.pendingIsPaused : null };
}

export const cruiseSlice = createSlice({
  name: 'cruise',
  initialState,
  reducers: {
    membershipEnded: (state, { payload }: PayloadAction<{ cruiseId: string }>) =>
      payload.cruiseId === state.current?.id ? initialState : state,
    sharingChanged(state, { payload }: PayloadAction<{ isPaused: boolean }>) {
      state.pendingIsPaused = payload.isPaused;
    },
  },
  extraReducers(builder) {
    const { endpoints } = api;
    builder
      .addMatcher(endpoints.getCurrentCruise.matchFulfilled, (state, { payload }) =>
        replaceCruise(state, payload.cruise),
      )
      .addMatcher(endpoints.getCruise.matchFulfilled, (state, { payload }) =>
        payload.status === 'ended' ? state : replaceCruise(state, payload),
      )
      .addMatcher(
        isAnyOf(
          endpoints.createCruise.matchFulfilled,
          endpoints.joinCruise.matchFulfilled,
          endpoints.startCruise.matchFulfilled,
          endpoints.endCruise.matchFulfilled,
          endpoints.assignSweep.matchFulfilled,
          endpoints.setCruiseSharing.matchFulfilled,
        ),
        (state, { payload }) => replaceCruise(state, payload),
      )
      .addMatcher(endpoints.setCruiseSharing.matchFulfilled, (state, { meta }) => {
        if (meta.arg.originalArgs.body.isPaused === state.pendingIsPaused) {
          state.pendingIsPaused = null;
        }
      })
      .addMatcher(endpoints.leaveCruise.matchFulfilled, () => initialState);
  },
  selectors: {
    selectCurrentCruise: state => state.current,
    selectActiveCruise: state => (state.current?.status === 'active' ? state.current : null),
    selectPendingIsPaused: state => state.pendingIsPaused,
  },
});

export const { membershipEnded, sharingChanged } = cruiseSlice.actions;
export const { selectCurrentCruise, selectActiveCruise, selectPendingIsPaused } =
  cruiseSlice.selectors;

export function selectIsSharingPaused({ cruise, account }: RootState): boolean {
  const ownMember = cruise.current?.members.find(member => member.userId === account.me?.id);
  return cruise.pendingIsPaused ?? ownMember?.isPaused ?? false;
}
