import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import type { RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildMe } from '../../../dev/testing/fixtures';
import { deleteAccount, signOut } from './signOut';

async function createSignedInRuntime(handlers: RequestHandlers) {
  const runtime = createTestRuntime(handlers);
  await runtime.sessions.saveSession({ accessToken: 'a', refreshToken: 'r', user: buildMe() });
  return runtime;
}

it('signs out after 3 s if the server does not answer', async () => {
  const runtime = await createSignedInRuntime({ 'POST /auth/logout': () => new Promise(() => {}) });

  signOut(runtime);
  await jest.advanceTimersByTimeAsync(3000);

  expect(runtime.sessions.getSession()).toBeNull();
});

it("removes the user's notifications on sign-out", async () => {
  const runtime = await createSignedInRuntime({});
  const { notifier } = runtime.services;
  await notifier.showNotification({ id: 'n1', title: 'Maya', body: 'Hello', path: 'messages' });

  await signOut(runtime);

  expect(notifier.shownNotifications).toEqual([]);
});

it('stays signed in if the deletion does not reach the server', async () => {
  const runtime = await createSignedInRuntime({});

  await expect(deleteAccount(runtime)).rejects.toMatchObject({ code: 'network_error' });

  expect(runtime.sessions.getSession()).not.toBeNull();
});
