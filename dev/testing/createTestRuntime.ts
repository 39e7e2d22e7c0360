import type { Me } from '../../src/services/api/generated/endpoints';
import { SessionManager } from '../../src/services/session/SessionManager';
import { sessionStarted } from '../../src/store/account/accountSlice';
import type { Runtime } from '../../src/store/runtime';
import { createStore } from '../../src/store/store';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { FakeHttpClient, type RequestHandlers } from './FakeHttpClient';
import { FakeRealtimeClient } from './FakeRealtimeClient';
import { buildMe } from './fixtures';
import { testViews } from './testViews';

/** A real store over fake connections and a fake device. Pass `me` as null for a signed-out app. */
export function createTestRuntime(handlers: RequestHandlers = {}, me: Me | null = buildMe()) {
  const services = { ...createFakeDevice({}), ...testViews, apiUrl: 'https://api.test' };
  const dependencies = {
    services,
    http: new FakeHttpClient(handlers),
    realtime: new FakeRealtimeClient(),
  };
  const store = createStore(dependencies);
  if (me) {
    store.dispatch(sessionStarted(me));
  }
  return {
    ...dependencies,
    store,
    userId: me?.id,
    sessions: new SessionManager(services.secrets),
    stopPersistence: async () => {},
  } satisfies Runtime;
}

export type TestRuntime = ReturnType<typeof createTestRuntime>;
