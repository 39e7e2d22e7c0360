import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/apiError';
import type { Garage } from '../../services/api/generated/endpoints';
import {
  getKeptUri,
  isTombstone,
  type GarageChange,
  type GarageCollection,
  type GarageRecord,
  type GarageRecords,
} from './garageWrite';

interface UnsyncedState {
  /** The last version from the server, which Discard restores. Null if the server has none. */
  serverRecord: GarageRecord | null;
  /** A photo's file, which stays on the phone until the photo is synced. */
  keptUri?: string;
}

/** A record's state on the server. `record` is null if the server does not have it. */
export interface ServerState {
  collection: GarageCollection;
  id: string;
  record: GarageRecord | null;
}

type GarageState = {
  [Collection in GarageCollection]: Record<string, GarageRecords[Collection]>;
} & {
  /** By record id, for each record with a queued write. */
  unsynced: Record<string, UnsyncedState>;
  /** False until the first pull, so that an unknown garage does not look like an empty one. */
  hasLoaded: boolean;
  /** Why the latest pull failed. */
  pullError: ApiError | null;
};

const initialState: GarageState = {
  cars: {},
  mods: {},
  wishItems: {},
  photos: {},
  unsynced: {},
  hasLoaded: false,
  pullError: null,
};

export function getServerState({ collection, version }: GarageChange): ServerState {
  return { collection, id: version.id, record: isTombstone(version) ? null : version };
}

function setRecord(
  records: Record<string, GarageRecord>,
  id: string,
  record: GarageRecord | null,
): void {
  if (record) {
    records[id] = record;
  } else {
    delete records[id];
  }
}

/** Takes the server's records, except those with a queued write. Unchanged records keep their identity. */
function mergeRecords<Item extends GarageRecord>(
  local: Record<string, Item>,
  pulled: Item[],
  unsynced: GarageState['unsynced'],
): Record<string, Item> {
  const merged = Object.fromEntries(Object.entries(local).filter(([id]) => id in unsynced));
  for (const record of pulled.filter(({ id }) => !(id in unsynced))) {
    const localRecord = local[record.id];
    merged[record.id] = localRecord?.updatedAt === record.updatedAt ? localRecord : record;
  }
  return merged;
}

export const garageSlice = createSlice({
  name: 'garage',
  initialState,
  reducers: {
    /** A deletion leaves the record's parts in place, because it can still be undone or overruled. */
    garageEdited(state, { payload: changes }: PayloadAction<GarageChange[]>) {
      for (const { collection, version } of changes) {
        const { id } = version;
        const unsynced = state.unsynced[id] ?? { serverRecord: state[collection][id] ?? null };
        state.unsynced[id] = { ...unsynced, keptUri: unsynced.keptUri ?? getKeptUri(version) };
        setRecord(state[collection], id, isTombstone(version) ? null : version);
      }
    },
    recordsSynced(state, { payload: serverStates }: PayloadAction<ServerState[]>) {
      for (const { collection, id, record } of serverStates) {
        delete state.unsynced[id];
        setRecord(state[collection], id, record);
      }
    },
    /** The response to a write that a later edit has replaced. */
    replacedWriteAcknowledged(state, { payload: { id, record } }: PayloadAction<ServerState>) {
      const unsynced = state.unsynced[id];
      if (unsynced) {
        unsynced.serverRecord = record;
      }
    },
    garagePulled(state, { payload: { cars, mods, wishItems, photos } }: PayloadAction<Garage>) {
      const local = current(state);
      state.cars = mergeRecords(local.cars, cars, local.unsynced);
      state.mods = mergeRecords(local.mods, mods, local.unsynced);
      state.wishItems = mergeRecords(local.wishItems, wishItems, local.unsynced);
      state.photos = mergeRecords(local.photos, photos, local.unsynced);

      const pulledRecords = new Map(
        [...cars, ...mods, ...wishItems, ...photos].map(record => [record.id, record]),
      );
      for (const [id, unsynced] of Object.entries(state.unsynced)) {
        unsynced.serverRecord = pulledRecords.get(id) ?? null;
      }
      state.hasLoaded = true;
      state.pullError = null;
    },
    pullErrorChanged(state, { payload: error }: PayloadAction<ApiError | null>) {
      state.pullError = error;
    },
  },
});

export const {
  garageEdited,
  recordsSynced,
  replacedWriteAcknowledged,
  garagePulled,
  pullErrorChanged,
} = garageSlice.actions;
