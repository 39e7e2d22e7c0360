import type { CrashReporter } from '../../platform/device';
import type { ApiCache } from '../../services/api/baseApi';
import { storageErrorChanged } from '../deviceSlice';
import { PERSISTED_SLICE_NAMES, type RootState } from '../rootReducer';
import type { AppStore } from '../store';
import { selectPersistedApiCache } from './apiCache';
import type { UserStorage } from './UserStorage';

type PersistedSlices = Partial<RootState>;

/** The entry at index n converts the slices of format version n + 1 to version n + 2. */
const MIGRATIONS: ((slices: PersistedSlices) => PersistedSlices)[] = [];
const FORMAT_VERSION = MIGRATIONS.length + 1;

const CACHE_SAVE_DELAY_MS = 1000;

export async function loadPersistedState(
  storage: UserStorage,
): Promise<{ slices: PersistedSlices; apiCache?: ApiCache }> {
  const version = (await storage.readValue<number>('version')) ?? FORMAT_VERSION;
  const entries = await Promise.all(
    PERSISTED_SLICE_NAMES.map(async name => [name, await storage.readValue(name)]),
  );
  return {
    slices: MIGRATIONS.slice(version - 1).reduce<PersistedSlices>(
      (slices, migrate) => migrate(slices),
      Object.fromEntries(entries),
    ),
    // The server holds everything in the cache, so an older format is dropped, not migrated.
    apiCache:
      version === FORMAT_VERSION ? await storage.readValue<ApiCache>('apiCache') : undefined,
  };
}

/**
 * Saves changed slices at once and in one atomic write, so that a record is never stored without its
 * outbox entry. Returns a function that saves the remaining changes and stops.
 */
export function startPersistence(
  store: AppStore,
  storage: UserStorage,
  crashReporter: CrashReporter,
): () => Promise<void> {
  let observedState = store.getState();
  let savedState: RootState | undefined;
  let isStopped = false;
  let lastSave = Promise.resolve();
  let cacheTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveChanges(): Promise<void> {
    const state = store.getState();
    const changedNames = PERSISTED_SLICE_NAMES.filter(name => state[name] !== savedState?.[name]);
    const values: Record<string, unknown> = Object.fromEntries(
      changedNames.map(name => [name, state[name]]),
    );
    if (state.api.queries !== savedState?.api.queries) {
      values.apiCache = selectPersistedApiCache(state);
    }
    if (Object.keys(values).length === 0) {
      return;
    }
    try {
      await storage.writeValues({ ...values, version: FORMAT_VERSION });
      savedState = state;
      store.dispatch(storageErrorChanged(false));
    } catch (error) {
      crashReporter.reportError(error);
      store.dispatch(storageErrorChanged(true));
    }
  }

  function enqueueSave(): void {
    clearTimeout(cacheTimer);
    cacheTimer = undefined;
    lastSave = lastSave.then(saveChanges);
  }

  const unsubscribe = store.subscribe(() => {
    const previousState = observedState;
    observedState = store.getState();
    if (PERSISTED_SLICE_NAMES.some(name => observedState[name] !== previousState[name])) {
      enqueueSave();
    } else if (observedState.api.queries !== previousState.api.queries) {
      cacheTimer ??= setTimeout(enqueueSave, CACHE_SAVE_DELAY_MS);
    }
  });

  return () => {
    // A second call must not write again: sign-out deletes the storage after the first.
    if (!isStopped) {
      isStopped = true;
      unsubscribe();
      enqueueSave();
    }
    return lastSave;
  };
}
