import { act, waitFor } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildCar, buildMe } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { selectIsPremium } from '../../store/account/accountSlice';
import { foregroundChanged } from '../../store/deviceSlice';
import { saveGarageRecord } from '../../store/garage/garageEdits';
import { selectOutboxEntry, writeRefused } from '../../store/outbox/outboxSlice';
import { useEntitlementSync } from './useEntitlementSync';

function EntitlementSync() {
  useEntitlementSync();
  return null;
}

function createRuntime(): TestRuntime {
  return createTestRuntime({
    'PUT /me/entitlement': () => buildMe({ premiumUntil: '2027-02-09T00:00:00.000Z' }),
  });
}

async function expectPremium({ store }: TestRuntime): Promise<void> {
  await waitFor(() => expect(selectIsPremium(store.getState())).toBe(true));
}

it('sends nothing while the store holds no transaction', async () => {
  const runtime = createRuntime();

  await renderScreen(EntitlementSync, runtime);

  expect(runtime.http.requests).toEqual([]);
});

it("sends the store's transaction at launch", async () => {
  const runtime = createRuntime();
  await runtime.services.billing.purchase('user-1');

  await renderScreen(EntitlementSync, runtime);

  await expectPremium(runtime);
});

it("sends the store's transaction on foreground", async () => {
  const runtime = createRuntime();
  runtime.store.dispatch(foregroundChanged(false));
  await renderScreen(EntitlementSync, runtime);
  await runtime.services.billing.purchase('user-1');

  await act(async () => runtime.store.dispatch(foregroundChanged(true)));

  await expectPremium(runtime);
});

it('sends an update from the store', async () => {
  const runtime = createRuntime();
  await renderScreen(EntitlementSync, runtime);

  await act(async () => runtime.services.billing.activateSubscription());

  await expectPremium(runtime);
});

it('retries a car that the free limit refused, after an upgrade', async () => {
  const runtime = createRuntime();
  const { store, services } = runtime;
  const error = { status: 403, code: 'car_limit_reached', message: '' };
  store.dispatch(saveGarageRecord('cars', buildCar()));
  store.dispatch(writeRefused({ recordId: 'car-1', error }));
  await renderScreen(EntitlementSync, runtime);

  await act(async () => services.billing.activateSubscription());

  await waitFor(() =>
    expect(selectOutboxEntry(store.getState(), 'car-1')).toMatchObject({ error: undefined }),
  );
});
