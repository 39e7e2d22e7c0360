import { describe, expect, it } from 'vitest';
import { revalidateMeetRooms } from '../../src/modules/meets/meetAccess.service.ts';
import { getMeetRoom } from '../../src/realtime/rooms.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { createMeet } from '../support/meets.ts';
import { createBlock, createFollow } from '../support/relationships.ts';
import { connectSocket } from '../support/sockets.ts';
import { context } from '../support/testServer.ts';

async function joinRoom(user: TestUser, meetId: string): Promise<unknown> {
  const socket = await connectSocket(user);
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

    await expect.poll(() => listRoomUserIds(meet.id)).toEqual([follower.id]);
  });

  it('drops only the blocked user after a block', async () => {
    const [host, blockedUser, viewer] = [
      await createUser(),
      await createUser(),
      await createUser(),
    ];
    const meet = await createMeet({}, host);
    await joinRoom(blockedUser, meet.id);
    await joinRoom(viewer, meet.id);
    await createBlock(host, blockedUser);

    await revalidateMeetRooms(context, host.id);

    await expect.poll(() => listRoomUserIds(meet.id)).toEqual([viewer.id]);
  });
});
