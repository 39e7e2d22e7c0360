import fc from 'fast-check';
import { FakeGarageServer, getWriteTime } from '../../../dev/testing/FakeGarageServer';
import { buildCar, buildMod, buildWishItem } from '../../../dev/testing/fixtures';
import { GarageClient } from '../../../dev/testing/GarageClient';
import { serverTimeReceived } from '../account/accountSlice';
import {
  deleteGarageRecord,
  deleteWithUndo,
  installWishItem,
  saveGarageRecord,
} from './garageEdits';
import { selectQueuedVersion } from './garageQueue';
import { requestGaragePull } from './garageSync';
import {
  isTombstone,
  type GarageCollection,
  type GarageRecord,
  type GarageVersion,
} from './garageWrite';

/** A server with one car, and two phones that have pulled it. */
async function createClients() {
  const server = new FakeGarageServer();
  server.handleRequest({ method: 'PUT', url: '/cars/car-1', data: buildCar() });
  const clients = [new GarageClient(server), new GarageClient(server)] as const;
  await syncClients(clients);
  return { server, clients };
}

/** Two rounds, so that each client pulls after the other has pushed. */
async function syncClients(clients: readonly GarageClient[]): Promise<void> {
  for (const client of [...clients, ...clients]) {
    await client.finishSync();
  }
}

it('creates no duplicate when a lost response causes a retry', async () => {
  const { server, clients } = await createClients();
  clients[0].store.dispatch(saveGarageRecord('mods', buildMod()));
  clients[0].advanceRequest();
  await jest.advanceTimersByTimeAsync(0);

  clients[0].dropRequest();
  await clients[0].finishSync();

  expect(server.getGarage().mods).toHaveLength(1);
});

it('keeps a mod deleted when an earlier offline edit arrives', async () => {
  const { clients } = await createClients();
  const [deletingClient, editingClient] = clients;
  deletingClient.store.dispatch(saveGarageRecord('mods', buildMod()));
  await syncClients(clients);

  editingClient.store.dispatch(saveGarageRecord('mods', buildMod({ name: 'Edited' })));
  jest.advanceTimersByTime(1000);
  deletingClient.store.dispatch(deleteGarageRecord('mods', 'mod-1'));
  await syncClients(clients);

  expect(editingClient.store.getState().garage.mods).toEqual({});
});

it("keeps a queued mod when a newer edit overrules its car's deletion", async () => {
  const { server, clients } = await createClients();
  const [editingClient, deletingClient] = clients;
  deletingClient.store.dispatch(saveGarageRecord('mods', buildMod()));
  deletingClient.store.dispatch(deleteGarageRecord('cars', 'car-1'));
  deletingClient.dropRequest();

  jest.advanceTimersByTime(1000);
  editingClient.store.dispatch(saveGarageRecord('cars', buildCar()));
  await syncClients(clients);

  expect(server.getGarage().mods).toHaveLength(1);
});

it('logs one mod when both phones mark the same item installed', async () => {
  const { server, clients } = await createClients();
  clients[0].store.dispatch(saveGarageRecord('wishItems', buildWishItem()));
  await syncClients(clients);

  clients.forEach(client => client.store.dispatch(installWishItem('wish-1', buildMod())));
  await syncClients(clients);

  expect(server.getGarage()).toMatchObject({ mods: [{ name: 'Coilovers' }], wishItems: [] });
});

describe('random edits, deletions, lost responses, restarts and clock skew', () => {
  const MAX_SKEW_MS = 4 * 60_000;
  const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };

  function generateSteps({ deletesCar }: { deletesCar: boolean }) {
    const target = fc
      .tuple(fc.nat(4), fc.string())
      .map(([index, name]): [GarageCollection, GarageRecord] => {
        if (index === 0) {
          return ['cars', buildCar({ model: name })];
        }
        return index === 1
          ? ['wishItems', buildWishItem({ name })]
          : ['mods', buildMod({ id: `mod-${index}`, name })];
      });
    const step = fc.record({
      clientIndex: fc.constantFrom(0, 1),
      action: fc.oneof(
        fc.constant('advance'),
        fc.constantFrom('save', 'save', 'delete'),
        fc.constantFrom('drop', 'restart', 'pull', 'skew'),
      ),
      target,
      skewMs: fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }),
      delayMs: fc.constantFrom(0, 1, 1000, 10_000),
    });
    return fc.array(
      step.filter(
        ({ action, target: [collection] }) =>
          deletesCar || action !== 'delete' || collection !== 'cars',
      ),
      { minLength: 1, maxLength: 80, size: 'max' },
    );
  }

  type Steps = ReturnType<typeof generateSteps> extends fc.Arbitrary<infer Value> ? Value : never;

  async function runSteps(steps: Steps) {
    const { server, clients } = await createClients();
    const writes: GarageVersion[] = [];
    for (const {
      clientIndex,
      action,
      target: [collection, record],
      skewMs,
      delayMs,
    } of steps) {
      const client = clients[clientIndex];
      const { dispatch, getState } = client.store;
      const actions = {
        save: () => dispatch(saveGarageRecord(collection, record)),
        delete: () => dispatch(deleteWithUndo(collection, record)),
        pull: () => dispatch(requestGaragePull()),
        skew: () => dispatch(serverTimeReceived({ offsetMs: skewMs })),
        advance: () => client.advanceRequest(),
        drop: () => client.dropRequest(),
        restart: () => client.restartApp(),
      };
      actions[action]();
      if (action === 'save' || action === 'delete') {
        writes.push(selectQueuedVersion(getState(), record.id)!);
      }
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await syncClients(clients);
    const serverRecords = Object.fromEntries(
      Object.values(server.getGarage())
        .flat()
        .map(record => [record.id, record]),
    );
    return { clients, serverRecords, writes };
  }

  it("leave both clients with the server's records", async () => {
    const property = fc.asyncProperty(generateSteps({ deletesCar: true }), async steps => {
      const { clients, serverRecords } = await runSteps(steps);

      for (const client of clients) {
        const { cars, mods, wishItems } = client.store.getState().garage;
        expect({ ...cars, ...mods, ...wishItems }).toEqual(serverRecords);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leave each record with its latest write', async () => {
    const property = fc.asyncProperty(generateSteps({ deletesCar: false }), async steps => {
      const { serverRecords, writes } = await runSteps(steps);

      for (const { id } of writes) {
        const recordWrites = writes.filter(write => write.id === id);
        const latestTime = recordWrites.map(getWriteTime).sort().at(-1);
        // Two phones can write in the same millisecond, and then either write may win.
        const expectedRecords = recordWrites
          .filter(write => getWriteTime(write) === latestTime)
          .map(write => (isTombstone(write) ? undefined : write));
        expect(expectedRecords).toContainEqual(serverRecords[id]);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
