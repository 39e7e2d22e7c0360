import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { buildMeet } from '../../dev/testing/fixtures';
import { api } from '../services/api/generated/endpoints';
import { refetchActiveQueries } from './refetchActiveQueries';

const arg = { meetId: 'meet-1' };

async function refetchAfterQuery({ subscribe }: { subscribe: boolean }) {
  const runtime = createTestRuntime({ 'GET /meets/meet-1': () => buildMeet() });
  runtime.store.dispatch(api.endpoints.getMeet.initiate(arg, { subscribe }));
  await jest.advanceTimersByTimeAsync(1000);
  runtime.store.dispatch(refetchActiveQueries());
  await jest.advanceTimersByTimeAsync(1000);
  return runtime;
}

it('refetches a query that has a subscriber', async () => {
  const { http } = await refetchAfterQuery({ subscribe: true });

  expect(http.requests).toHaveLength(2);
});

it('keeps the cached response of a query without subscribers', async () => {
  const { store } = await refetchAfterQuery({ subscribe: false });

  expect(api.endpoints.getMeet.select(arg)(store.getState()).data).toEqual(buildMeet());
});
