import { beforeEach, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import { connectDriver, createActiveCruise, getRoutePoint } from '../support/cruises.ts';
import { createMeet } from '../support/meets.ts';
import { createDirectFixture, sendMessage } from '../support/messages.ts';
import { startSecondProcess } from '../support/processes.ts';
import { collectEvents, connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock } from '../support/testServer.ts';

// Each test acts through the test server, and observes a socket on the second process.
let secondUrl: string;

beforeEach(async () => {
  secondUrl = (await startSecondProcess()).url;
  clock.setTime(new Date().toISOString());
});

it('shares a check-in', async () => {
  const [meet, attendee] = [await createMeet(), await createUser()];
  const socket = await connectSocket(await createUser(), secondUrl);
  await socket.emitWithAck('meet:join', { meetId: meet.id });
  const presence = waitForEvent(socket, 'meet:presence');

  await attendee.post(`/meets/${meet.id}/check-in`, { lat: meet.lat, lng: meet.lng });

  expect(await presence).toMatchObject({ presentCount: 1 });
});

it('shares a message that exceeds the size of a PostgreSQL notification', async () => {
  const { sender, recipient, threadId } = await createDirectFixture();
  const message = waitForEvent(await connectSocket(recipient, secondUrl), 'message:new');
  const text = '車'.repeat(5000);

  await sendMessage(sender, threadId, { text });

  expect(await message).toMatchObject({ text });
});

it('shares a cruise position', async () => {
  const { cruise, lead, member } = await createActiveCruise();
  const socket = await connectSocket(member, secondUrl);
  await socket.emitWithAck('cruise:join', { cruiseId: cruise.id });
  const convoys = collectEvents(socket, 'cruise:members');

  await connectDriver(lead, cruise, 1000);

  const leadPosition = expect.objectContaining({
    userId: lead.id,
    lastLat: getRoutePoint(1000).lat,
  });
  await expect
    .poll(() => convoys.at(-1))
    .toMatchObject({ members: expect.arrayContaining([leadPosition]) });
});

it('closes a socket on sign-out', async () => {
  const user = await createUser();
  const disconnection = waitForEvent(await connectSocket(user, secondUrl), 'disconnect');

  await user.post('/auth/logout');

  expect(await disconnection).toBe('io server disconnect');
});

it("stops sending a host's events to a user whom the host blocks", async () => {
  const [host, viewer] = [await createUser(), await createUser()];
  const [hostMeet, otherMeet] = [await createMeet({}, host), await createMeet()];
  const socket = await connectSocket(viewer, secondUrl);
  await socket.emitWithAck('meet:join', { meetId: hostMeet.id });
  await socket.emitWithAck('meet:join', { meetId: otherMeet.id });
  const firstPresence = waitForEvent(socket, 'meet:presence');

  await host.put(`/users/${viewer.id}/block`);
  await host.put(`/meets/${hostMeet.id}/rsvp`);
  await host.put(`/meets/${otherMeet.id}/rsvp`);

  expect(await firstPresence).toMatchObject({ meetId: otherMeet.id });
});
