import { createSelector } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/apiError';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { getNextWriteTime, queueChanges, settleRecords } from './garageQueue';
import { requestGaragePull } from './garageSync';
import type { GarageChange } from './garageWrite';

export type FailedChange = GarageChange & { error: ApiError };

export const selectFailedChanges = createSelector(
  [selectOutboxEntries],
  (entries): FailedChange[] =>
    entries.flatMap(({ write, error }) =>
      error && write.kind === 'pushGarageChange'
        ? { collection: write.collection, version: write.version, error }
        : [],
    ),
);

function selectFailedChangesById(state: RootState, recordIds: string[]): FailedChange[] {
  const idSet = new Set(recordIds);
  return selectFailedChanges(state).filter(({ version }) => idSet.has(version.id));
}

/** Queues refused changes again with a new time, because their time may be why they were refused. */
export function retryChanges(recordIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const changes = selectFailedChangesById(getState(), recordIds).map(
      ({ collection, version }) => {
        const writeTime = getNextWriteTime(getState(), collection, version.id);
        // Unlike the queued version, the phone's photo names its file, in case the upload expired.
        const record = getState().garage[collection][version.id];
        return {
          collection,
          version: record
            ? { ...record, updatedAt: writeTime }
            : { id: version.id, deletedAt: writeTime },
        };
      },
    );
    dispatch(queueChanges(changes));
  };
}

/** Restores the server's version of refused changes. A new record takes its dependent writes along. */
export function discardChanges(recordIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const getServerRecord = (id: string) => getState().garage.unsynced[id]?.serverRecord ?? null;
    const changes = selectFailedChangesById(getState(), recordIds);
    const newIds = new Set(
      changes.map(({ version }) => version.id).filter(id => !getServerRecord(id)),
    );
    const dependentChanges = selectOutboxEntries(getState()).flatMap(({ write, dependencyIds }) =>
      write.kind === 'pushGarageChange' && dependencyIds.some(id => newIds.has(id)) ? write : [],
    );
    const serverStates = [...changes, ...dependentChanges].map(
      ({ collection, version: { id } }) => ({ collection, id, record: getServerRecord(id) }),
    );
    dispatch(settleRecords(serverStates));
    dispatch(requestGaragePull());
  };
}
