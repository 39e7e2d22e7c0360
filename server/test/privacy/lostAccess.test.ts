import { beforeEach, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { createActiveCruise, getCurrentCruise } from '../support/cruises.ts';
import { createMeet } from '../support/meets.ts';
import { createGroup, recordMessages, sendMessage } from '../support/messages.ts';
import { createFollow } from '../support/relationships.ts';
import { collectEvents, connectSocket } from '../support/sockets.ts';

let owner: TestUser;
let viewer: TestUser;

beforeEach(async () => {
  [owner, viewer] = [await createUser(), await createUser()];
  await createFollow(viewer, owner);
});

it.each([
  ['the host blocks it', 'public', () => owner.put(`/users/${viewer.id}/block`)],
  ['it blocks the host', 'public', () => viewer.put(`/users/${owner.id}/block`)],
  ['it unfollows the host', 'followers', () => viewer.delete(`/users/${owner.id}/follow`)],
  ['the host removes it', 'followers', () => owner.delete(`/me/followers/${viewer.id}`)],
] as const)(
  "an account's socket gets no meet event after %s",
  async (_cause, visibility, endAccess) => {
    const meet = await createMeet({ visibility }, owner);
    const sentinelMeet = await createMeet({}, viewer);
    const socket = await connectSocket(viewer);
    await socket.emitWithAck('meet:join', { meetId: meet.id });
    await socket.emitWithAck('meet:join', { meetId: sentinelMeet.id });
    const events = collectEvents(socket, 'meet:presence');

    await endAccess().expect(204);
    await owner.put(`/meets/${meet.id}/rsvp`).expect(200);
    await viewer.put(`/meets/${sentinelMeet.id}/rsvp`).expect(200);

    await expect.poll(() => events).toMatchObject([{ meetId: sentinelMeet.id }]);
  },
);

it("a blocked user's socket gets none of the blocker's group messages", async () => {
  const group = await createGroup(await createUser(), [owner, viewer]);
  const getReceivedMessages = await recordMessages(viewer);

  await owner.put(`/users/${viewer.id}/block`);
  await sendMessage(owner, group.id);

  expect(await getReceivedMessages()).toEqual([]);
});

it('a member whom the lead blocks is removed from the cruise', async () => {
  const { lead, member } = await createActiveCruise();

  await lead.put(`/users/${member.id}/block`);

  expect(await getCurrentCruise(member)).toBeNull();
});
