import type { AxiosRequestConfig } from 'axios';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildCar, buildMod } from '../../../dev/testing/fixtures';
import { serverTimeReceived } from '../account/accountSlice';
import { connectivityChanged } from '../deviceSlice';
import { startOutboxProcessor } from '../outbox/outboxProcessor';
import { selectOutboxEntries, selectOutboxEntry } from '../outbox/outboxSlice';
import { saveGarageRecord } from './garageEdits';
import { requestGaragePull } from './garageSync';

const echoBody = ({ data }: AxiosRequestConfig) => data;

function startRuntime(handlers: RequestHandlers) {
  const runtime = createTestRuntime(handlers);
  startOutboxProcessor(runtime.store);
  return runtime;
}

it('sends nothing while offline', async () => {
  const { store, http } = startRuntime({});
  store.dispatch(connectivityChanged(false));

  store.dispatch(saveGarageRecord('cars', buildCar()));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(http.requests).toEqual([]);
});

it('sends a car before its mods, even if the car was edited last', async () => {
  const { store, http } = startRuntime({
    'PUT /cars/car-1': echoBody,
    'PUT /mods/mod-1': echoBody,
  });
  store.dispatch(connectivityChanged(false));
  store.dispatch(saveGarageRecord('mods', buildMod()));
  store.dispatch(saveGarageRecord('cars', buildCar()));

  store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(http.requests.map(request => request.route)).toEqual([
    'PUT /cars/car-1',
    'PUT /mods/mod-1',
  ]);
});

it.each([0, 408, 429, 503])('retries a write after status %i', async status => {
  const handler = jest.fn(echoBody).mockImplementationOnce(createRefusal(status, 'failure'));
  const { store } = startRuntime({ 'PUT /cars/car-1': handler });

  store.dispatch(saveGarageRecord('cars', buildCar()));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

it('marks a refused write as failed', async () => {
  const { store } = startRuntime({ 'PUT /cars/car-1': createRefusal(403, 'car_limit_reached') });

  store.dispatch(saveGarageRecord('cars', buildCar()));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectOutboxEntry(store.getState(), 'car-1')?.error?.code).toBe('car_limit_reached');
});

it('lets a failed write block only the writes that depend on it', async () => {
  const { store } = startRuntime({
    'PUT /cars/car-1': createRefusal(403, 'car_limit_reached'),
    'PUT /mods/mod-1': echoBody,
    'PUT /mods/mod-2': echoBody,
  });

  store.dispatch(saveGarageRecord('cars', buildCar()));
  store.dispatch(saveGarageRecord('mods', buildMod()));
  store.dispatch(saveGarageRecord('mods', buildMod({ id: 'mod-2', carId: 'car-2' })));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().outbox.ids).toEqual(['car-1', 'mod-1']);
});

it('keeps an edit that is made while the previous one is in flight', async () => {
  const { store } = startRuntime({ 'PUT /cars/car-1': echoBody });

  store.dispatch(saveGarageRecord('cars', buildCar({ model: 'First' })));
  store.dispatch(saveGarageRecord('cars', buildCar({ model: 'Second' })));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().garage.cars['car-1']?.model).toBe('Second');
});

it('keeps a queued edit when a pull arrives', async () => {
  const { store } = startRuntime({
    'GET /me/garage': () => ({ cars: [buildCar()], mods: [], wishItems: [], photos: [] }),
  });

  store.dispatch(requestGaragePull());
  store.dispatch(saveGarageRecord('cars', buildCar({ model: 'Edited' })));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().garage).toMatchObject({
    hasLoaded: true,
    cars: { 'car-1': { model: 'Edited' } },
  });
});

it("corrects updatedAt by the offset to the server's clock", () => {
  const { store } = createTestRuntime();
  store.dispatch(serverTimeReceived({ offsetMs: -3_600_000 }));

  store.dispatch(saveGarageRecord('cars', buildCar()));

  expect(store.getState().garage.cars['car-1']?.updatedAt).toBe('2027-01-09T13:00:00.000Z');
});
