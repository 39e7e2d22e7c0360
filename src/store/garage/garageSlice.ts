import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Garage } from '../../services/api/generated/endpoints';
import {
  isTombstone,
  type GarageChange,
  type GarageCollection,
  type GarageRecord,
  type GarageRecords,
} from './garageWrite';

type GarageState = {
  [Collection in GarageCollection]: Record<string, GarageRecords[Collection]>;
} & {
  /** False until the first pull, so that an unknown garage does not look like an empty one. */
  hasLoaded: boolean;
};

const initialState: GarageState = { cars: {}, mods: {}, wishItems: {}, hasLoaded: false };

/** Takes the server's records, except those with a queued write. Unchanged records keep their identity. */
function mergeRecords<Item extends GarageRecord>(
  local: Record<string, Item>,
  pulled: Item[],
  queuedIds: Set<string>,
): Record<string, Item> {
  const merged: Record<string, Item> = {};
  for (const record of pulled) {
    if (!queuedIds.has(record.id)) {
      const localRecord = local[record.id];
      merged[record.id] = localRecord?.updatedAt === record.updatedAt ? localRecord : record;
    }
  }
  for (const id of queuedIds) {
    const localRecord = local[id];
    if (localRecord) {
      merged[id] = localRecord;
    }
  }
  return merged;
}

function deleteCarParts(state: GarageState, carId: string): void {
  for (const parts of [state.mods, state.wishItems]) {
    for (const part of Object.values(parts)) {
      if (part.carId === carId) {
        delete parts[part.id];
      }
    }
  }
}

export const garageSlice = createSlice({
  name: 'garage',
  initialState,
  reducers: {
    garageChanged(state, { payload: { collection, version } }: PayloadAction<GarageChange>) {
      const records: Record<string, GarageRecord> = state[collection];
      if (!isTombstone(version)) {
        records[version.id] = version;
        return;
      }
      delete records[version.id];
      if (collection === 'cars') {
        deleteCarParts(state, version.id);
      }
    },
    garagePulled(state, { payload }: PayloadAction<{ garage: Garage; queuedIds: string[] }>) {
      const queuedIds = new Set(payload.queuedIds);
      state.cars = mergeRecords(state.cars, payload.garage.cars, queuedIds);
      state.mods = mergeRecords(state.mods, payload.garage.mods, queuedIds);
      state.wishItems = mergeRecords(state.wishItems, payload.garage.wishItems, queuedIds);
      state.hasLoaded = true;
    },
  },
});

export const { garageChanged, garagePulled } = garageSlice.actions;
