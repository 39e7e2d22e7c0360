import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/apiError';
import type { RootState } from '../rootReducer';
import type { OutboxWrite } from './outboxWrite';

/** A write that the server has not acknowledged. A record has at most one. */
export interface OutboxEntry {
  recordId: string;
  /** Entries of one queue are sent one at a time, in order. Queues are independent. */
  queue: string;
  /** The entry waits while any of these records has an entry. */
  dependencyIds: string[];
  write: OutboxWrite;
  /** The entry waits while the user can still undo it. A restart releases it. */
  isHeld?: boolean;
  /** Set once the server has refused the write. */
  error?: ApiError;
}

const entryAdapter = createEntityAdapter({ selectId: (entry: OutboxEntry) => entry.recordId });

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: entryAdapter.getInitialState(),
  reducers: {
    /** Replaces the record's earlier entry, because each write carries the whole record. */
    writeQueued(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      entryAdapter.removeOne(state, entry.recordId);
      entryAdapter.addOne(state, entry);
    },
    writesQueued(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      entryAdapter.removeMany(
        state,
        entries.map(entry => entry.recordId),
      );
      entryAdapter.addMany(state, entries);
    },
    writeReleased(state, { payload: recordId }: PayloadAction<string>) {
      entryAdapter.updateOne(state, { id: recordId, changes: { isHeld: false } });
    },
    writeRefused(state, { payload }: PayloadAction<{ recordId: string; error: ApiError }>) {
      entryAdapter.updateOne(state, { id: payload.recordId, changes: { error: payload.error } });
    },
    writeRetried(state, { payload: recordId }: PayloadAction<string>) {
      entryAdapter.updateOne(state, { id: recordId, changes: { error: undefined } });
    },
    writesRemoved(state, { payload: recordIds }: PayloadAction<string[]>) {
      entryAdapter.removeMany(state, recordIds);
    },
  },
});

export const {
  writeQueued,
  writesQueued,
  writeReleased,
  writeRefused,
  writeRetried,
  writesRemoved,
} = outboxSlice.actions;

export const { selectAll: selectOutboxEntries } = entryAdapter.getSelectors(
  (state: RootState) => state.outbox,
);

export function selectOutboxEntry(state: RootState, recordId: string): OutboxEntry | undefined {
  return state.outbox.entities[recordId];
}

/** The entries that are not failed, held or waiting for a dependency. */
export const selectUnblockedEntries = createSelector([selectOutboxEntries], entries => {
  const queuedIds = new Set(entries.map(entry => entry.recordId));
  return entries.filter(
    entry => !entry.error && !entry.isHeld && !entry.dependencyIds.some(id => queuedIds.has(id)),
  );
});

/** The first unblocked entry of each queue. */
export const selectSendableEntries = createSelector([selectUnblockedEntries], entries => {
  const entriesByQueue = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    if (!entriesByQueue.has(entry.queue)) {
      entriesByQueue.set(entry.queue, entry);
    }
  }
  return [...entriesByQueue.values()];
});

export function selectUnsyncedCount(state: RootState): number {
  return selectOutboxEntries(state).filter(entry => entry.write.kind !== 'pullGarage').length;
}
