import { describe, expect, it } from 'vitest';
import type { Meet } from '../../src/modules/meets/meets.schemas.ts';
import { createUser } from '../support/clients.ts';
import { createGuest, createMeet, fetchMeet, requestCheckIn } from '../support/meets.ts';
import { clock, db, runJob } from '../support/testServer.ts';

/** Runs the status job at `instant`, and returns the meet as it then is. */
async function endMeet(meet: Meet, instant = '2027-01-09T16:05:00Z'): Promise<Meet> {
  clock.setTime(instant);
  await runJob('update_meet_statuses');
  return fetchMeet(meet.id);
}

describe('a weekly meet that ends', () => {
  it('keeps its local time across a daylight saving change', async () => {
    const meet = await createMeet({
      repeatsWeekly: true,
      startAt: '2027-03-13T14:00:00Z',
      endAt: '2027-03-13T17:00:00Z',
    });
    await createGuest(meet);

    const { nextMeetId } = await endMeet(meet, '2027-03-13T17:05:00Z');

    expect(await fetchMeet(nextMeetId)).toMatchObject({
      startAt: '2027-03-20T13:00:00.000Z',
      endAt: '2027-03-20T16:00:00.000Z',
    });
  });

  it('continues after a check-in without an RSVP', async () => {
    const meet = await createMeet({ repeatsWeekly: true });
    await requestCheckIn(await createUser(), meet);

    const { nextMeetId } = await endMeet(meet);

    expect(await fetchMeet(nextMeetId)).toMatchObject({ repeatsWeekly: true, presentCount: 0 });
  });

  it('stops with no RSVP and no check-in', async () => {
    const meet = await createMeet({ repeatsWeekly: true });

    expect((await endMeet(meet)).nextMeetId).toBeNull();
  });

  it('skips the weeks in which the job did not run', async () => {
    const meet = await createMeet({ repeatsWeekly: true });
    await createGuest(meet);

    const { nextMeetId } = await endMeet(meet, '2027-01-25T00:00:00Z');

    expect((await fetchMeet(nextMeetId)).startAt).toBe('2027-01-30T13:00:00.000Z');
  });

  it('gets one next occurrence from concurrent job runs', async () => {
    const meet = await createMeet({ repeatsWeekly: true });
    await createGuest(meet);

    await Promise.all([endMeet(meet), endMeet(meet)]);

    expect((await db.query('SELECT FROM meets WHERE host_id = $1', [meet.hostId])).rowCount).toBe(
      2,
    );
  });
});

describe('cancelling a weekly meet', () => {
  async function cancelWeeklyMeet(scope: string): Promise<Meet> {
    const host = await createUser();
    const meet = await createMeet({ repeatsWeekly: true }, host);
    return (await host.post(`/meets/${meet.id}/cancel`, { scope }).expect(200)).body;
  }

  it('for this week creates the next occurrence at once', async () => {
    const { nextMeetId } = await cancelWeeklyMeet('occurrence');

    expect((await fetchMeet(nextMeetId)).startAt).toBe('2027-01-16T13:00:00.000Z');
  });

  it('for the series creates no next occurrence', async () => {
    const meet = await cancelWeeklyMeet('series');

    expect((await endMeet(meet)).nextMeetId).toBeNull();
  });
});
