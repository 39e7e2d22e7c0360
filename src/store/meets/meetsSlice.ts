import { createSlice } from '@reduxjs/toolkit';
import { api, type MeetSummary } from '../../services/api/generated/endpoints';

interface MeetsState {
  mapMeets: MeetSummary[];
}

const initialState: MeetsState = { mapMeets: [] };

export const meetsSlice = createSlice({
  name: 'meets',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.listMeets.matchFulfilled, (state, { payload }) => {
      state.mapMeets = payload.items;
    });
  },
  selectors: { selectMapMeets: state => state.mapMeets },
});

export const { selectMapMeets } = meetsSlice.selectors;
