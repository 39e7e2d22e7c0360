import type { AxiosRequestConfig } from 'axios';
import { buildLocalMedia } from '../../../dev/fakes/fakeMedia';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import {
  buildCar,
  buildGarage,
  buildGaragePhoto,
  buildMod,
  buildWishItem,
} from '../../../dev/testing/fixtures';
import type { Garage } from '../../services/api/generated/endpoints';
import { serverTimeReceived } from '../account/accountSlice';
import { startOutboxProcessor } from '../outbox/outboxProcessor';
import { discardChanges, retryChanges } from './failedChanges';
import {
  deleteWithUndo,
  getInstalledModId,
  installWishItem,
  saveGarageRecord,
  saveGarageRecords,
} from './garageEdits';
import { selectCarSummaries, selectPhotos, selectSyncStatus } from './garageSelectors';
import { garagePulled } from './garageSlice';
import { addPhotos, movePhoto } from './photoEdits';

const echoBody = ({ data }: AxiosRequestConfig) => data;

function startRuntime(handlers: RequestHandlers, garage: Partial<Garage> = {}) {
  const runtime = createTestRuntime(handlers);
  runtime.store.dispatch(garagePulled(buildGarage(garage)));
  startOutboxProcessor(runtime.store);
  return { ...runtime, getRoutes: () => runtime.http.requests.map(request => request.route) };
}

describe('deleting a mod', () => {
  const garage = { mods: [buildMod()], photos: [buildGaragePhoto({ modId: 'mod-1' })] };
  const handlers: RequestHandlers = {
    'PUT /mods/mod-1': echoBody,
    'DELETE /mods/mod-1': ({ params }) => ({ id: 'mod-1', ...params }),
  };

  async function deleteAndUndo() {
    const runtime = startRuntime(handlers, garage);
    const restoreMod = runtime.store.dispatch(deleteWithUndo('mods', buildMod()));
    await jest.advanceTimersByTimeAsync(5000);
    restoreMod();
    await jest.advanceTimersByTimeAsync(60_000);
    return runtime;
  }

  it('keeps its photos after Undo', async () => {
    const { store } = await deleteAndUndo();

    expect(selectPhotos(store.getState(), 'mod-1')).toHaveLength(1);
  });

  it('sends no deletion after Undo', async () => {
    expect((await deleteAndUndo()).getRoutes()).toEqual(['PUT /mods/mod-1']);
  });

  it('removes its photos once the server has confirmed', async () => {
    const { store } = startRuntime(handlers, garage);

    store.dispatch(deleteWithUndo('mods', buildMod()));
    await jest.advanceTimersByTimeAsync(7000);

    expect(store.getState().garage.photos).toEqual({});
  });
});

describe('photos', () => {
  const addPhoto = () => addPhotos({ carId: 'car-1', modId: null }, [buildLocalMedia()]);

  it('shows a photo as the cover before it is uploaded', async () => {
    const { store } = startRuntime({});

    await store.dispatch(addPhoto());

    expect(selectCarSummaries(store.getState())[0]?.coverPhotoUrl).toBe(
      'kept-file:user-1/photo.jpg',
    );
  });

  it('sends a mod while an upload keeps failing', async () => {
    const { store } = startRuntime({ 'PUT /mods/mod-1': echoBody });
    await store.dispatch(addPhoto());

    store.dispatch(saveGarageRecord('mods', buildMod()));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectSyncStatus(store.getState(), 'mod-1')).toBe('synced');
  });

  it.each([
    ['stores', 0, echoBody],
    ['refuses', 1, createRefusal(422, 'car_photo_limit_reached')],
  ])(
    'after the server %s a photo, keeps %i local files',
    async (_outcome, expectedCount, handler) => {
      const { store, http, services } = startRuntime({
        'POST /media': () => ({ url: '/media/a.jpg' }),
      });
      await store.dispatch(addPhoto());

      http.handlers[`PUT /garage-photos/${store.getState().outbox.ids[0]}`] = handler;
      await jest.advanceTimersByTimeAsync(1000);

      expect(services.files.keptUris).toHaveLength(expectedCount);
    },
  );

  it('moves a photo to the front, although two phones gave out the same position', () => {
    const { store } = startRuntime(
      {},
      { photos: ['a', 'b', 'c'].map(id => buildGaragePhoto({ id })) },
    );

    store.dispatch(movePhoto(buildGaragePhoto({ id: 'c' }), 0));

    expect(selectPhotos(store.getState(), 'car-1').map(photo => photo.id)).toEqual(['c', 'a', 'b']);
  });
});

describe('many mods', () => {
  const echoBatch = ({ data }: AxiosRequestConfig) => ({ versions: data.mods, refusals: [] });

  async function saveMods(
    handlers: RequestHandlers,
    modCount: number,
    notes: string | null = null,
  ) {
    const runtime = startRuntime(handlers);
    const mods = Array.from({ length: modCount }, (_, index) =>
      buildMod({ id: `mod-${index}`, notes }),
    );
    runtime.store.dispatch(saveGarageRecords('mods', mods));
    await jest.advanceTimersByTimeAsync(0);
    return runtime;
  }

  it('sends 2,000 mods in five requests', async () => {
    expect(
      (await saveMods({ 'PATCH /cars/car-1/mods': echoBatch }, 2000)).getRoutes(),
    ).toHaveLength(5);
  });

  it('keeps a request under 256 KB with the longest notes in three-byte characters', async () => {
    const { http } = await saveMods({}, 100, '車'.repeat(5000));

    expect(Buffer.byteLength(JSON.stringify(http.requests[0]?.data))).toBeLessThan(256 * 1024);
  });

  it('keeps only the mod that the server refused', async () => {
    const refuseSecondMod = ({ data }: AxiosRequestConfig) => ({
      versions: [data.mods[0]],
      refusals: [{ id: 'mod-1', status: 422, error: { code: 'mod_limit_reached' } }],
    });

    const { store } = await saveMods({ 'PATCH /cars/car-1/mods': refuseSecondMod }, 2);

    expect(Object.values(store.getState().outbox.entities)).toMatchObject([
      { recordId: 'mod-1', error: { code: 'mod_limit_reached' } },
    ]);
  });

  it('finds the invalid mod of a refused request', async () => {
    const refusal = createRefusal(422, 'validation_failed');

    const { store } = await saveMods(
      {
        'PATCH /cars/car-1/mods': refusal,
        'PUT /mods/mod-0': echoBody,
        'PUT /mods/mod-1': refusal,
      },
      2,
    );

    expect(store.getState().outbox.ids).toEqual(['mod-1']);
  });
});

describe('a refused change', () => {
  it('gets a new time on Retry', async () => {
    const { store, http } = startRuntime({
      'PUT /mods/mod-1': createRefusal(422, 'write_time_in_future'),
    });
    store.dispatch(saveGarageRecord('mods', buildMod()));
    await jest.advanceTimersByTimeAsync(0);
    store.dispatch(serverTimeReceived({ offsetMs: -3_600_000 }));

    store.dispatch(retryChanges(['mod-1']));

    expect(http.requests[1]?.data.updatedAt).toBe('2027-01-09T13:00:00.000Z');
  });

  it("gives way to the server's version on Discard", async () => {
    const { store } = startRuntime(
      { 'PUT /mods/mod-1': createRefusal(422, 'date_in_future') },
      { mods: [buildMod()] },
    );
    store.dispatch(saveGarageRecord('mods', buildMod({ name: 'Edited' })));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(discardChanges(['mod-1']));

    expect(store.getState().garage.mods['mod-1']?.name).toBe('Coilovers');
  });

  async function addRefusedCarWithMod() {
    const runtime = startRuntime({ 'PUT /cars/car-3': createRefusal(403, 'car_limit_reached') });
    runtime.store.dispatch(saveGarageRecord('cars', buildCar({ id: 'car-3' })));
    runtime.store.dispatch(saveGarageRecord('mods', buildMod({ carId: 'car-3' })));
    await jest.advanceTimersByTimeAsync(0);
    return runtime;
  }

  it("keeps a new car's mods through a pull", async () => {
    const { store } = await addRefusedCarWithMod();

    store.dispatch(garagePulled(buildGarage()));

    expect(Object.keys(store.getState().garage.mods)).toEqual(['mod-1']);
  });

  it("takes a new car's mods along on Discard", async () => {
    const { store } = await addRefusedCarWithMod();

    store.dispatch(discardChanges(['car-3']));

    expect(store.getState().garage.mods).toEqual({});
  });

  it('returns an installed item to the wishlist on Discard', async () => {
    const modId = getInstalledModId('wish-1');
    const { store } = startRuntime(
      { [`PUT /mods/${modId}`]: createRefusal(422, 'mod_limit_reached') },
      { wishItems: [buildWishItem()] },
    );
    store.dispatch(installWishItem('wish-1', buildMod()));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(discardChanges([modId]));

    expect(Object.keys(store.getState().garage.wishItems)).toEqual(['wish-1']);
  });
});
