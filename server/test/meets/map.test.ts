import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import { CHICAGO_VIEWPORT, createMeet, listMeetIds } from '../support/meets.ts';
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
