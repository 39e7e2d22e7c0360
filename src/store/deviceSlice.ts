import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../platform/device';
import type { LocationFix } from '../platform/location';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  isSocketConnected: boolean;
  hasStorageError: boolean;
  locationPermission: PermissionStatus;
  /** The latest fix, however old. */
  fix: LocationFix | null;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  isSocketConnected: false,
  hasStorageError: false,
  locationPermission: 'undetermined',
  fix: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    socketConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSocketConnected = payload;
    },
    storageErrorChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageError = payload;
    },
    locationPermissionChanged(state, { payload }: PayloadAction<PermissionStatus>) {
      state.locationPermission = payload;
      if (payload !== 'granted') {
        state.fix = null;
      }
    },
    fixReceived(state, { payload }: PayloadAction<LocationFix>) {
      state.fix = payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectIsSocketConnected: state => state.isSocketConnected,
    selectHasStorageError: state => state.hasStorageError,
    selectLocationPermission: state => state.locationPermission,
    selectFix: state => state.fix,
  },
});

export const {
  connectivityChanged,
  foregroundChanged,
  socketConnectionChanged,
  storageErrorChanged,
  locationPermissionChanged,
  fixReceived,
} = deviceSlice.actions;
export const {
  selectIsOnline,
  selectIsForeground,
  selectIsSocketConnected,
  selectHasStorageError,
  selectLocationPermission,
  selectFix,
} = deviceSlice.selectors;
