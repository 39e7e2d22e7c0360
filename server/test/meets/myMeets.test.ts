import { describe, expect, it } from 'vitest';
import type { Meet } from '../../src/modules/meets/meets.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { createGuest, createMeet, requestCheckIn } from '../support/meets.ts';
import { createBlock } from '../support/relationships.ts';
import { clock } from '../support/testServer.ts';

/** Reads every page, two meets at a time. */
async function listTitles(user: TestUser, list: string, cursor?: string): Promise<string[]> {
  const { body } = await user.get('/me/meets', { list, cursor, limit: 2 }).expect(200);
  const titles = body.items.map((meet: Meet) => meet.title);
  return body.nextCursor ? [...titles, ...(await listTitles(user, list, body.nextCursor))] : titles;
}

async function createHostOfThreeMeets(): Promise<TestUser> {
  const host = await createUser();
  for (const days of [2, 3, 1]) {
    const times = {
      startAt: clock.getInstantAfter({ days }),
      endAt: clock.getInstantAfter({ days, hours: 2 }),
    };
    await createMeet({ title: `Day ${days}`, ...times }, host);
  }
  return host;
}

async function advanceOneWeek(user: TestUser): Promise<void> {
  clock.advanceTime({ weeks: 1 });
  await user.renewSession();
}

describe('GET /me/meets', () => {
  it('pages hosted meets soonest first', async () => {
    expect(await listTitles(await createHostOfThreeMeets(), 'hosting')).toEqual([
      'Day 1',
      'Day 2',
      'Day 3',
    ]);
  });

  it('pages the history latest first', async () => {
    const host = await createHostOfThreeMeets();
    await advanceOneWeek(host);

    expect(await listTitles(host, 'history')).toEqual(['Day 3', 'Day 2', 'Day 1']);
  });

  it('lists an RSVP as going', async () => {
    expect(await listTitles(await createGuest(await createMeet()), 'going')).toEqual([
      'Cars & Coffee',
    ]);
  });

  it('keeps a check-in without an RSVP in the history', async () => {
    const user = await createUser();
    await requestCheckIn(user, await createMeet());
    await advanceOneWeek(user);

    expect(await listTitles(user, 'history')).toEqual(['Cars & Coffee']);
  });

  it('moves a cancelled meet from going to the history', async () => {
    const host = await createUser();
    const meet = await createMeet({}, host);
    const guest = await createGuest(meet);

    await host.post(`/meets/${meet.id}/cancel`);

    expect(await listTitles(guest, 'going')).toEqual([]);
    expect(await listTitles(guest, 'history')).toEqual(['Cars & Coffee']);
  });

  it('omits the meet of a host who blocked the user', async () => {
    const host = await createUser();
    const guest = await createGuest(await createMeet({}, host));
    await createBlock(host, guest);

    expect(await listTitles(guest, 'going')).toEqual([]);
  });
});
