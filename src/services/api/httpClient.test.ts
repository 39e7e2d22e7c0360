import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { FakeConnectivity } from '../../../dev/fakes/FakeConnectivity';
import { createFakeSecrets } from '../../../dev/fakes/fakeStorage';
import { buildMe } from '../../../dev/testing/fixtures';
import { SessionManager } from '../session/SessionManager';
import { createHttpClient } from './httpClient';

const renewedSession = { accessToken: 'renewed', refreshToken: 'refresh-2', user: buildMe() };

function createAxiosRefusal(code: string): AxiosError {
  return new AxiosError(code, undefined, undefined, undefined, {
    status: 401,
    data: { code },
  } as AxiosResponse);
}

/** A client whose access token has expired. `handleRefresh` answers POST /auth/refresh. */
async function createExpiredClient(handleRefresh: () => Promise<object>) {
  const sessions = new SessionManager(createFakeSecrets({}));
  await sessions.saveSession({
    accessToken: 'expired',
    refreshToken: 'refresh-1',
    user: buildMe(),
  });

  const adapter = jest.fn(async ({ url, headers }: InternalAxiosRequestConfig) => {
    if (url !== '/auth/refresh' && headers.Authorization !== 'Bearer renewed') {
      throw createAxiosRefusal('unauthorized');
    }
    return {
      headers: {},
      data: url === '/auth/refresh' ? await handleRefresh() : { url },
    } as AxiosResponse;
  });
  const http = createHttpClient({
    apiUrl: 'https://api.test',
    sessions,
    adapter,
    connectivity: new FakeConnectivity(),
    onServerTime() {},
  });
  return { http, sessions, adapter };
}

it('repeats a request after refreshing its token', async () => {
  const { http } = await createExpiredClient(async () => renewedSession);

  expect(await http.sendRequest({ url: '/me' })).toEqual({ url: '/me' });
});

it('shares one refresh between concurrent 401 responses', async () => {
  const handleRefresh = jest.fn(async () => renewedSession);
  const { http } = await createExpiredClient(handleRefresh);

  await Promise.all([http.sendRequest({ url: '/me' }), http.sendRequest({ url: '/meets' })]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('ends the session when the refresh is refused', async () => {
  const { http, sessions } = await createExpiredClient(() =>
    Promise.reject(createAxiosRefusal('invalid_refresh_token')),
  );

  await expect(http.sendRequest({ url: '/me' })).rejects.toMatchObject({ status: 401 });

  expect(sessions.getSession()).toBeNull();
});

it('keeps the session when the refresh times out', async () => {
  const { http, sessions } = await createExpiredClient(() =>
    Promise.reject(new AxiosError('timeout', 'ECONNABORTED')),
  );

  await expect(http.sendRequest({ url: '/me' })).rejects.toMatchObject({ code: 'timeout' });

  expect(sessions.getSession()?.refreshToken).toBe('refresh-1');
});

it('gives each request a 15 s timeout', async () => {
  const { http, adapter } = await createExpiredClient(async () => renewedSession);

  await http.sendRequest({ url: '/me' });

  expect(adapter).toHaveBeenLastCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

it("does not use the next user's token", async () => {
  const { http, sessions } = await createExpiredClient(async () => renewedSession);

  await sessions.saveSession({ ...renewedSession, user: buildMe({ id: 'user-2' }) });

  expect(http.getAccessToken()).toBeUndefined();
});
