import { getServerTimeMs } from '../account/accountSlice';
import {
  selectOutboxEntry,
  writesQueued,
  writesRemoved,
  type OutboxEntry,
} from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { releaseMedia } from '../uploads/uploadMedia';
import { garageEdited, recordsSynced, type ServerState } from './garageSlice';
import {
  GARAGE_QUEUE,
  getKeptUri,
  getParentIds,
  isTombstone,
  UPLOAD_QUEUE,
  type GarageChange,
  type GarageCollection,
  type GarageRecord,
  type GarageVersion,
} from './garageWrite';

const PART_COLLECTIONS = ['mods', 'wishItems', 'photos'] as const;

export function selectQueuedVersion(state: RootState, id: string): GarageVersion | undefined {
  const write = selectOutboxEntry(state, id)?.write;
  return write?.kind === 'pushGarageChange' ? write.version : undefined;
}

/** Returns the server's time, or 1 ms after the version that is being edited if that is later. */
export function getNextWriteTime(
  state: RootState,
  collection: GarageCollection,
  id: string,
): string {
  // The server never stored a refused version, and its time may be why it was refused.
  const edited = selectOutboxEntry(state, id)?.error
    ? state.garage.unsynced[id]?.serverRecord
    : (selectQueuedVersion(state, id) ?? state.garage[collection][id]);
  const editedAtMs = edited
    ? Date.parse(isTombstone(edited) ? edited.deletedAt : edited.updatedAt)
    : 0;
  return new Date(Math.max(getServerTimeMs(state), editedAtMs + 1)).toISOString();
}

export function buildOutboxEntry({ collection, version }: GarageChange): OutboxEntry {
  return {
    recordId: version.id,
    queue: getKeptUri(version) ? UPLOAD_QUEUE : GARAGE_QUEUE,
    dependencyIds: getParentIds(version),
    write: { kind: 'pushGarageChange', collection, version },
  };
}

/** Applies `changes` on the phone, and queues them for the server. */
export function queueChanges(
  changes: GarageChange[],
  entryOptions?: Partial<Pick<OutboxEntry, 'dependencyIds' | 'isHeld'>>,
): AppThunk {
  return dispatch => {
    dispatch(garageEdited(changes));
    dispatch(
      writesQueued(changes.map(change => ({ ...buildOutboxEntry(change), ...entryOptions }))),
    );
  };
}

/** Replaces records with their state on the server, and drops their queued writes and kept files. */
export function settleRecords(serverStates: ServerState[]): AppThunk {
  return (dispatch, getState) => {
    const { unsynced } = getState().garage;
    dispatch(recordsSynced(serverStates));
    // Before the entries go, because that lets the writes that depend on them be sent.
    if (serverStates.some(({ record }) => !record)) {
      dispatch(removeOrphans());
    }
    dispatch(writesRemoved(serverStates.map(({ id }) => id)));
    for (const keptUri of serverStates.flatMap(({ id }) => unsynced[id]?.keptUri ?? [])) {
      dispatch(releaseMedia(keptUri));
    }
  };
}

/** Removes the records whose car or mod is gone from the server too. */
export function removeOrphans(): AppThunk {
  return (dispatch, getState) => {
    const { garage } = getState();
    const isDeleted = (id: string) => !(garage.cars[id] ?? garage.mods[id] ?? garage.unsynced[id]);
    const orphans = PART_COLLECTIONS.flatMap(collection =>
      Object.values<GarageRecord>(garage[collection])
        .filter(record => getParentIds(record).some(isDeleted))
        .map(({ id }) => ({ collection, id, record: null })),
    );
    if (orphans.length > 0) {
      dispatch(settleRecords(orphans));
    }
  };
}
