import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import { buildMeetInput, createMeet } from '../support/meets.ts';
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
});
