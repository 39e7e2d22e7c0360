import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertMeet } from '../../src/modules/meets/meets.queries.ts';
import { createUser } from '../support/clients.ts';
import { buildMeetInput, CHICAGO_VIEWPORT, createMeet, listMeetIds } from '../support/meets.ts';
import { createBlock, createFollow } from '../support/relationships.ts';
import { clock, db, runJob } from '../support/testServer.ts';

describe('GET /meets', () => {
  it('includes a meet inside the viewport', async () => {
    const meet = await createMeet();

    expect(await listMeetIds(await createUser())).toContain(meet.id);
  });

  it('omits a meet outside the viewport', async () => {
    const meet = await createMeet({ lat: 43, lng: -87.9 });

    expect(await listMeetIds(await createUser())).not.toContain(meet.id);
  });

  it('omits an ended meet before the job has marked it', async () => {
    const meet = await createMeet({ endAt: clock.getInstantAfter({ minutes: 1 }) });
    clock.advanceTime({ minutes: 2 });

    expect(await listMeetIds(await createUser())).not.toContain(meet.id);
  });

  it('includes both sides of the antimeridian', async () => {
    const eastMeet = await createMeet({ lat: -17, lng: 175 });
    const westMeet = await createMeet({ lat: -17, lng: -175 });
    await createMeet({ lat: -17, lng: 0 });

    const ids = await listMeetIds(await createUser(), {
      west: 170,
      east: -170,
      south: -20,
      north: -10,
    });

    expect(new Set(ids)).toEqual(new Set([eastMeet.id, westMeet.id]));
  });

  it('filters by a time range that the meet overlaps', async () => {
    await createMeet({ startAt: '2027-02-05T10:00:00Z', endAt: '2027-02-05T12:00:00Z' });
    const overnightMeet = await createMeet({
      startAt: '2027-02-05T23:00:00Z',
      endAt: '2027-02-06T01:00:00Z',
    });
    await createMeet({ startAt: '2027-02-07T00:00:00Z', endAt: '2027-02-07T02:00:00Z' });
    const range = { endsAfter: '2027-02-06T00:00:00Z', startsBefore: '2027-02-07T00:00:00Z' };

    expect(await listMeetIds(await createUser(), { ...CHICAGO_VIEWPORT, ...range })).toEqual([
      overnightMeet.id,
    ]);
  });

  it.each([
    [200, 10, false],
    [201, 20, true],
  ])(
    'returns 200 of %i meets at latitude %i with isTruncated %s',
    async (meetCount, lat, isTruncated) => {
      const host = await createUser();
      for (let index = 0; index < meetCount; index += 1) {
        const fields = { id: randomUUID(), hostId: host.id, timeZone: 'UTC', description: '' };
        await insertMeet(db, {
          ...buildMeetInput({ lat, lng: 0 }),
          ...fields,
          visibility: 'public',
        });
      }

      const { body } = await host.get('/meets', {
        west: -1,
        east: 1,
        south: lat - 1,
        north: lat + 1,
      });

      expect(body.items).toHaveLength(200);
      expect(body.isTruncated).toBe(isTruncated);
    },
  );

  it.each([{ north: 91 }, { west: 'abc' }, { type: 'drag' }, { startsBefore: 'today' }])(
    'rejects %o',
    async invalidQuery => {
      const viewer = await createUser();

      expect((await viewer.get('/meets', { ...CHICAGO_VIEWPORT, ...invalidQuery })).status).toBe(
        422,
      );
    },
  );

  it('filters by type', async () => {
    await createMeet({ type: 'night' });
    const trackDay = await createMeet({ type: 'track' });

    expect(await listMeetIds(await createUser(), { ...CHICAGO_VIEWPORT, type: 'track' })).toEqual([
      trackDay.id,
    ]);
  });

  it.each([
    ['accepted', true],
    ['pending', false],
  ])(
    'lists a followers-only meet for a follow that is %s: %s',
    async (status, expectedVisibility) => {
      const [host, viewer] = [await createUser(), await createUser()];
      const meet = await createMeet({ visibility: 'followers' }, host);
      await createFollow(viewer, host, status);

      expect((await listMeetIds(viewer)).includes(meet.id)).toBe(expectedVisibility);
    },
  );

  it('omits the meet of a host who blocked the viewer', async () => {
    const [host, viewer] = [await createUser(), await createUser()];
    const meet = await createMeet({}, host);
    await createBlock(host, viewer);

    expect(await listMeetIds(viewer)).not.toContain(meet.id);
  });
});

describe('update_meet_statuses job', () => {
  it.each([
    [1, 'live'],
    [3, 'ended'],
  ])('after %i h, marks a meet with 2 h left as %s', async (hours, expectedStatus) => {
    const meet = await createMeet();
    clock.advanceTime({ hours });

    await runJob('update_meet_statuses');

    const { rows } = await db.query('SELECT status FROM meets WHERE id = $1', [meet.id]);
    expect(rows).toEqual([{ status: expectedStatus }]);
  });
});
