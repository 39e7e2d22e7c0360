import { describe, expect, it } from 'vitest';
import type { Session } from '../../src/modules/auth/auth.schemas.ts';
import { startSession } from '../../src/modules/auth/sessions.service.ts';
import { anonymousClient, createUser, TestClient } from '../support/clients.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, context } from '../support/testServer.ts';

async function createSession(): Promise<Session> {
  return startSession(context, (await createUser()).id);
}

function requestRefresh({ refreshToken }: Session) {
  return anonymousClient.post('/auth/refresh', { refreshToken });
}

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const user = await createUser();
    clock.advanceTime({ minutes: 15, seconds: 1 });

    expect((await user.get('/me')).status).toBe(401);
  });

  it('authorizes the socket handshake', async () => {
    const socket = await connectSocket(await createUser());

    expect(socket.connected).toBe(true);
  });

  it('is required for the socket handshake', async () => {
    await expect(connectSocket(anonymousClient)).rejects.toThrow('unauthorized');
  });
});

describe('POST /auth/refresh', () => {
  it('returns a valid access token', async () => {
    const session = await createSession();
    clock.advanceTime({ days: 89 });

    const { body } = await requestRefresh(session);

    expect((await new TestClient(body.accessToken).get('/me')).status).toBe(200);
  });

  it('accepts the same token again after lost responses', async () => {
    const session = await createSession();
    await requestRefresh(session);
    await requestRefresh(session);

    expect((await requestRefresh(session)).status).toBe(200);
  });

  it('rejects a token once its successor has been used', async () => {
    const session = await createSession();
    const { body: successor } = await requestRefresh(session);
    await requestRefresh(successor);

    expect((await requestRefresh(session)).status).toBe(401);
  });

  it('rejects a session that was idle for over 90 days', async () => {
    const session = await createSession();
    clock.advanceTime({ days: 91 });

    expect((await requestRefresh(session)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token at once', async () => {
    const user = await createUser();

    await user.post('/auth/logout');

    expect((await user.get('/me')).status).toBe(401);
  });

  it("closes the session's socket", async () => {
    const user = await createUser();
    const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

    await user.post('/auth/logout');

    expect(await disconnection).toBe('io server disconnect');
  });
});
