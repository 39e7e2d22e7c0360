import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildCar, buildMeet } from '../../../dev/testing/fixtures';
import { apiCacheRestored } from '../../services/api/baseApi';
import { api } from '../../services/api/generated/endpoints';
import { saveGarageRecord } from '../garage/garageEdits';
import { loadPersistedState, startPersistence } from './persistence';
import { UserStorage } from './UserStorage';

function startPersistedStore(keyValueStorage = createFakeStorage({})) {
  const { store } = createTestRuntime({ 'GET /meets/meet-1': () => buildMeet() });
  const storage = new UserStorage(keyValueStorage, 'user-1');
  return {
    store,
    storage,
    stopPersistence: startPersistence(store, storage, { reportError() {} }),
  };
}

it('restores a record together with its outbox entry', async () => {
  const { store, storage, stopPersistence } = startPersistedStore();
  store.dispatch(saveGarageRecord('cars', buildCar()));
  await stopPersistence();

  const { slices } = await loadPersistedState(storage);

  expect(slices).toMatchObject({
    garage: { cars: { 'car-1': { make: 'Subaru' } } },
    outbox: { ids: ['car-1'] },
  });
});

it('restores a cached response', async () => {
  const { store, storage, stopPersistence } = startPersistedStore();
  await store.dispatch(api.endpoints.getMeet.initiate({ meetId: 'meet-1' }));
  await stopPersistence();
  const restartedStore = createTestRuntime().store;

  restartedStore.dispatch(apiCacheRestored((await loadPersistedState(storage)).apiCache!));

  expect(
    api.endpoints.getMeet.select({ meetId: 'meet-1' })(restartedStore.getState()).data,
  ).toEqual(buildMeet());
});

it('reports a failed save in the store', async () => {
  const { store, stopPersistence } = startPersistedStore({
    ...createFakeStorage({}),
    setMany: () => Promise.reject(new Error('disk full')),
  });

  store.dispatch(saveGarageRecord('cars', buildCar()));
  await stopPersistence();

  expect(store.getState().device.hasStorageError).toBe(true);
});

describe('UserStorage', () => {
  const longText = '🏁'.repeat(1_000_000);

  it('keeps each entry under 2 MB', async () => {
    const entries: Record<string, string> = {};

    await new UserStorage(createFakeStorage(entries), 'user-1').writeValues({ longText });

    expect(Math.max(...Object.values(entries).map(entry => Buffer.byteLength(entry)))).toBeLessThan(
      2_000_000,
    );
  });

  it('reads a value back after its chunks were stored as UTF-8', async () => {
    const entries: Record<string, string> = {};
    const storage = new UserStorage(createFakeStorage(entries), 'user-1');
    await storage.writeValues({ longText });

    for (const [key, chunk] of Object.entries(entries)) {
      entries[key] = Buffer.from(chunk).toString();
    }

    expect((await storage.readValue('longText')) === longText).toBe(true);
  });

  it("does not read another user's values", async () => {
    const keyValueStorage = createFakeStorage({});
    await new UserStorage(keyValueStorage, 'user-1').writeValues({ garage: 'private' });

    expect(await new UserStorage(keyValueStorage, 'user-2').readValue('garage')).toBeUndefined();
  });
});
