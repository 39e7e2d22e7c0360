import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type MeetSummary } from '../../services/api/generated/endpoints';

interface MeetsState {
  /** The map's last unfiltered response. It may hold meets that have ended since. */
  mapMeets: MeetSummary[];
  /** The car that the user last chose for a meet. */
  lastCarId: string | null;
}

const initialState: MeetsState = { mapMeets: [], lastCarId: null };

export const meetsSlice = createSlice({
  name: 'meets',
  initialState,
  reducers: {
    mapMeetsLoaded(state, { payload }: PayloadAction<MeetSummary[]>) {
      state.mapMeets = payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.changeMeetCar.matchFulfilled, (state, { payload }) => {
      state.lastCarId = payload.myCarId ?? state.lastCarId;
    });
  },
  selectors: { selectMapMeets: state => state.mapMeets },
});

export const { mapMeetsLoaded } = meetsSlice.actions;
export const { selectMapMeets } = meetsSlice.selectors;
