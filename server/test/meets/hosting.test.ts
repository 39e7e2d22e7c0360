import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import {
  buildMeetInput,
  createGuest,
  createMeet,
  listMeetIds,
  requestCheckIn,
} from '../support/meets.ts';
import { listNotifications } from '../support/notifications.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { db } from '../support/testServer.ts';

describe('POST /meets', () => {
  it("stores the time zone of the meet's place", async () => {
    const meet = await createMeet({ lat: 35.68, lng: 139.69 });

    expect(meet.timeZone).toBe('Asia/Tokyo');
  });

  it('accepts a duration of exactly 24 hours', async () => {
    const meet = await createMeet({
      startAt: '2027-02-01T08:00:00Z',
      endAt: '2027-02-02T08:00:00Z',
    });

    expect(meet.endAt).toBe('2027-02-02T08:00:00.000Z');
  });

  it.each([
    ['2027-02-01T08:00:00Z', 'meet_end_before_start'],
    ['2027-02-02T08:00:01Z', 'meet_too_long'],
    ['2027-02-30T08:00:00Z', 'validation_failed'],
  ])('rejects endAt %s with %s', async (endAt, expectedCode) => {
    const host = await createUser();

    const response = await host.post(
      '/meets',
      buildMeetInput({ startAt: '2027-02-01T08:00:00Z', endAt }),
    );

    expect(response.body).toMatchObject({
      code: expectedCode,
      fieldErrors: { endAt: expect.any(String) },
    });
  });

  it("defaults a private host's meet to followers", async () => {
    const meet = await createMeet({}, await createUser({ isPrivate: true }));

    expect(meet.visibility).toBe('followers');
  });

  it('creates one meet when the request is retried', async () => {
    const host = await createUser();
    const id = randomUUID();

    await createMeet({ id }, host);
    await createMeet({ id }, host);

    expect((await db.query('SELECT FROM meets WHERE host_id = $1', [host.id])).rowCount).toBe(1);
  });
});

describe('PATCH /meets/{meetId}', () => {
  it('keeps the fields that are not sent', async () => {
    const host = await createUser();
    const meet = await createMeet({ description: 'All makes' }, host);

    const response = await host.patch(`/meets/${meet.id}`, { title: 'Renamed' });

    expect(response.body).toMatchObject({ title: 'Renamed', description: 'All makes' });
  });

  it('rejects a user who is not the host', async () => {
    const meet = await createMeet();
    const user = await createUser();

    expect((await user.patch(`/meets/${meet.id}`, { title: 'Renamed' })).status).toBe(403);
  });

  it("emits meet:updated to the meet's room", async () => {
    const host = await createUser();
    const meet = await createMeet({}, host);
    const socket = await connectSocket(await createUser());
    await socket.emitWithAck('meet:join', { meetId: meet.id });
    const update = waitForEvent(socket, 'meet:updated');

    await host.patch(`/meets/${meet.id}`, { title: 'Renamed' });

    expect(await update).toEqual({ meetId: meet.id });
  });

  it.each([
    [{ startAt: '2027-01-09T15:00:00Z' }, ['New time: Sat, Jan 9, 9:00 AM – 10:00 AM.']],
    [{ lat: 41.9, placeName: 'North lot' }, ['New place: North lot.']],
    [{ title: 'Renamed' }, []],
    [{ placeName: 'Secret lot', visibility: 'followers' }, []],
  ])('after the change %o, tells a non-follower who RSVPed %o', async (changes, expectedBodies) => {
    const host = await createUser();
    const meet = await createMeet({}, host);
    const guest = await createGuest(meet);

    await host.patch(`/meets/${meet.id}`, changes).expect(200);

    expect((await listNotifications(guest)).map(({ body }) => body)).toEqual(expectedBodies);
  });

  it.each([
    [{ lat: 41.881 }, 1],
    [{ lat: 41.9 }, 0],
    [{ startAt: '2027-01-09T15:00:00Z' }, 0],
  ])('after the change %o, leaves %i checked in', async (changes, expectedCount) => {
    const host = await createUser();
    const meet = await createMeet({}, host);
    await requestCheckIn(await createUser(), meet);

    expect((await host.patch(`/meets/${meet.id}`, changes)).body.presentCount).toBe(expectedCount);
  });
});

describe('POST /meets/{meetId}/cancel', () => {
  async function createCancelledMeet() {
    const host = await createUser();
    const meet = await createMeet({}, host);
    const guest = await createGuest(meet);
    await host.post(`/meets/${meet.id}/cancel`).expect(200);
    return { host, meet, guest };
  }

  it('removes the meet from the map', async () => {
    const { meet, guest } = await createCancelledMeet();

    expect(await listMeetIds(guest)).not.toContain(meet.id);
  });

  it('tells people who RSVPed', async () => {
    const { meet, guest } = await createCancelledMeet();

    expect(await listNotifications(guest)).toMatchObject([
      { body: 'This meet was cancelled.', path: `meets/${meet.id}` },
    ]);
  });

  it('closes check-in', async () => {
    const { meet, guest } = await createCancelledMeet();

    expect((await requestCheckIn(guest, meet)).body.code).toBe('meet_cancelled');
  });

  it('accepts a retry', async () => {
    const { host, meet } = await createCancelledMeet();

    expect((await host.post(`/meets/${meet.id}/cancel`)).body.isCancelled).toBe(true);
  });

  it('rejects a user who is not the host', async () => {
    const [meet, user] = [await createMeet(), await createUser()];

    expect((await user.post(`/meets/${meet.id}/cancel`)).status).toBe(403);
  });
});
