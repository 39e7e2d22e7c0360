import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Me } from '../../services/api/generated/endpoints';
import type { RootState } from '../rootReducer';

/** A smaller change of the offset is network latency. */
const CLOCK_TOLERANCE_MS = 2000;

interface AccountState {
  me: Me | null;
  /** The server's clock minus the phone's, as last measured. */
  clockOffsetMs: number;
}

const initialState: AccountState = { me: null, clockOffsetMs: 0 };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionStarted(state, { payload: user }: PayloadAction<Me>) {
      state.me ??= user;
    },
    serverTimeReceived(state, { payload }: PayloadAction<{ offsetMs: number }>) {
      if (Math.abs(payload.offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = payload.offsetMs;
      }
    },
  },
  extraReducers(builder) {
    const { getMe, updateMe, claimHandle } = api.endpoints;
    builder.addMatcher(
      isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled, claimHandle.matchFulfilled),
      (state, { payload }) => {
        state.me = payload;
      },
    );
  },
});

export const { sessionStarted, serverTimeReceived } = accountSlice.actions;

export function selectMe(state: RootState): Me {
  if (!state.account.me) {
    throw new Error('selectMe was called while signed out');
  }
  return state.account.me;
}

export function getServerTimeMs(state: RootState): number {
  return Date.now() + state.account.clockOffsetMs;
}

export function selectIsPremium(state: RootState): boolean {
  const premiumUntil = state.account.me?.premiumUntil;
  return premiumUntil ? Date.parse(premiumUntil) > getServerTimeMs(state) : false;
}
