import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { revalidateMeetRooms } from '../../src/modules/meets/meetAccess.service.ts';
import { getMeetRoom } from '../../src/realtime/rooms.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { createMeet } from '../support/meets.ts';
import { createBlock, createFollow } from '../support/relationships.ts';
import { connectSocket } from '../support/sockets.ts';
import { context, dependencies } from '../support/testServer.ts';

async function joinRoom(user: TestUser, meetId: string, url?: string): Promise<unknown> {
  const socket = await connectSocket(user, url);
  return socket.emitWithAck('meet:join', { meetId });
}

async function listRoomUserIds(meetId: string): Promise<string[]> {
  const sockets = await context.io.in(getMeetRoom(meetId)).fetchSockets();
  return sockets.map(socket => socket.data.userId);
}

describe('restricting meets', () => {
  it("counts only the caller's public meets", async () => {
    const host = await createUser();
    await createMeet({}, host);
    await createMeet({ visibility: 'followers' }, host);
    await createMeet();

    expect((await host.get('/me/meets/public-count')).body).toEqual({ count: 1 });
  });

  it('hides them from a non-follower', async () => {
    const [host, viewer] = [await createUser(), await createUser()];
    const meet = await createMeet({}, host);

    await host.post('/me/meets/restrict').expect(204);

    expect((await viewer.get(`/meets/${meet.id}`)).status).toBe(404);
  });
});

describe("a meet's room", () => {
  it('refuses a non-follower if the meet is followers-only', async () => {
    const meet = await createMeet({ visibility: 'followers' });

    expect(await joinRoom(await createUser(), meet.id)).toMatchObject({
      error: { code: 'meet_not_found' },
    });
  });

  it('keeps only followers when the meet becomes followers-only', async () => {
    const [host, follower, nonFollower] = [
      await createUser(),
      await createUser(),
      await createUser(),
    ];
    const meet = await createMeet({}, host);
    await createFollow(follower, host);
    await joinRoom(follower, meet.id);
    await joinRoom(nonFollower, meet.id);

    await host.patch(`/meets/${meet.id}`, { visibility: 'followers' });

    expect(await listRoomUserIds(meet.id)).toEqual([follower.id]);
  });

  it('drops a blocked user who is connected to another server', async () => {
    const otherApp = await createApp(dependencies);
    onTestFinished(() => otherApp.context.io.close());
    await once(otherApp.httpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = otherApp.httpServer.address() as AddressInfo;
    const [host, viewer] = [await createUser(), await createUser()];
    const meet = await createMeet({}, host);
    await joinRoom(viewer, meet.id, `http://127.0.0.1:${port}`);
    await expect.poll(() => listRoomUserIds(meet.id), { timeout: 10_000 }).toEqual([viewer.id]);
    await createBlock(host, viewer);

    await revalidateMeetRooms(context, host.id);

    await expect.poll(() => listRoomUserIds(meet.id), { timeout: 10_000 }).toEqual([]);
  });
});
