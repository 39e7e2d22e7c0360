import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildCruise, buildSnapshot } from '../../../dev/testing/fixtures/cruises';
import { api, type Cruise } from '../../services/api/generated/endpoints';
import type { AppStore } from '../store';
import { snapshotReceived } from './convoySlice';
import { selectCruiseSummary } from './cruiseSummary';

async function createStoreWithCruise(cruise: Cruise): Promise<AppStore> {
  const { store } = createTestRuntime({ 'GET /me/cruise': () => ({ cruise }) });
  await store.dispatch(api.endpoints.getCurrentCruise.initiate());
  return store;
}

it('is null while the cruise is forming', async () => {
  const store = await createStoreWithCruise(buildCruise({ status: 'forming' }));

  expect(selectCruiseSummary(store.getState(), Date.now())).toBeNull();
});

it("gives the user's gap and the members who have a position", async () => {
  const store = await createStoreWithCruise(buildCruise());

  store.dispatch(snapshotReceived(buildSnapshot({ ben: { lastLat: null, lastLng: null } })));

  expect(selectCruiseSummary(store.getState(), Date.now())).toMatchObject({
    position: 2,
    memberCount: 4,
    gapMeters: 500,
    aheadName: 'Maya',
    members: [{ name: 'Maya', role: 'lead' }, { isMe: true }, { name: 'Jo' }],
  });
});
