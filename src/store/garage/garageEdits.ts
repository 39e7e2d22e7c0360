import { getServerTimeMs } from '../account/accountSlice';
import {
  selectOutboxEntries,
  selectOutboxEntry,
  writeQueued,
  writesRemoved,
} from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { garageChanged } from './garageSlice';
import { GARAGE_QUEUE } from './garageSync';
import {
  isTombstone,
  type GarageChange,
  type GarageCollection,
  type GarageRecord,
  type GarageRecords,
} from './garageWrite';

/** Returns the server's time, or 1 ms after the version that is being edited if that is later. */
function getNextWriteTime(state: RootState, collection: GarageCollection, id: string): string {
  const entry = selectOutboxEntry(state, id);
  let edited: GarageChange['version'] | null | undefined = state.garage[collection][id];
  if (entry?.write.kind === 'pushGarageChange') {
    // The server never stored a refused version, and its time may be why it was refused.
    edited = entry.error ? entry.write.syncedRecord : entry.write.version;
  }
  const editedAtMs = edited
    ? Date.parse(isTombstone(edited) ? edited.deletedAt : edited.updatedAt)
    : 0;
  return new Date(Math.max(getServerTimeMs(state), editedAtMs + 1)).toISOString();
}

function queueChange(change: GarageChange, dependencyIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const recordId = change.version.id;
    const queuedWrite = selectOutboxEntry(getState(), recordId)?.write;
    const syncedRecord =
      queuedWrite?.kind === 'pushGarageChange'
        ? queuedWrite.syncedRecord
        : (getState().garage[change.collection][recordId] ?? null);

    dispatch(garageChanged(change));
    dispatch(
      writeQueued({
        recordId,
        queue: GARAGE_QUEUE,
        dependencyIds,
        write: { kind: 'pushGarageChange', ...change, syncedRecord },
      }),
    );
  };
}

/** Creates or replaces a record on the phone, and queues it for the server. */
export function saveGarageRecord<Collection extends GarageCollection>(
  collection: Collection,
  fields: Omit<GarageRecords[Collection], 'updatedAt'>,
): AppThunk {
  return (dispatch, getState) => {
    const version = {
      ...fields,
      updatedAt: getNextWriteTime(getState(), collection, fields.id),
    } as GarageRecords[Collection] & GarageRecord;
    dispatch(queueChange({ collection, version }, 'carId' in version ? [version.carId] : []));
  };
}

export function deleteGarageRecord(collection: GarageCollection, id: string): AppThunk {
  return (dispatch, getState) => {
    if (collection === 'cars') {
      const partEntries = selectOutboxEntries(getState()).filter(entry =>
        entry.dependencyIds.includes(id),
      );
      dispatch(writesRemoved(partEntries.map(entry => entry.recordId)));
    }
    dispatch(
      queueChange(
        { collection, version: { id, deletedAt: getNextWriteTime(getState(), collection, id) } },
        [],
      ),
    );
  };
}
