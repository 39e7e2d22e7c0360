import { describe, expect, it } from 'vitest';
import { upsertMember } from '../../src/modules/cruises/members.queries.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import {
  createActiveCruise,
  createCruise,
  createFormingCruise,
  getCurrentCruise,
  joinCruise,
} from '../support/cruises.ts';
import { createCar } from '../support/garage.ts';
import { createBlock } from '../support/relationships.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, db } from '../support/testServer.ts';

function requestJoin(user: TestUser, inviteCode: string) {
  return user.post('/cruises/join', { inviteCode });
}

describe('the preview', () => {
  it('shows the name, the lead and the member count', async () => {
    const { cruise, lead } = await createFormingCruise();

    const response = await (
      await createUser()
    ).post('/cruises/preview', { inviteCode: cruise.inviteCode });

    expect(response.body).toMatchObject({
      name: 'Lake Shore Run',
      lead: { id: lead.id },
      memberCount: 3,
    });
  });

  it('does not join the cruise', async () => {
    const [{ inviteCode }, user] = [await createCruise(await createUser()), await createUser()];

    await user.post('/cruises/preview', { inviteCode }).expect(200);

    expect(await getCurrentCruise(user)).toBeNull();
  });
});

describe('an invite code', () => {
  it('is read without case, spaces and hyphens', async () => {
    const code = (await createCruise(await createUser())).inviteCode.toLowerCase();

    await requestJoin(await createUser(), ` ${code.slice(0, 3)} - ${code.slice(3)}`).expect(200);
  });

  it('expires when the lead ends the cruise', async () => {
    const { cruise, path, lead } = await createActiveCruise();
    await lead.post(`${path}/end`);

    await requestJoin(await createUser(), cruise.inviteCode).expect(404);
  });

  it('expires after 12 h, before the job has ended the cruise', async () => {
    const { inviteCode } = await createCruise(await createUser());
    clock.advanceTime({ hours: 12 });

    await requestJoin(await createUser(), inviteCode).expect(404);
  });

  it('is refused after 10 wrong codes', async () => {
    const [{ inviteCode }, user] = [await createCruise(await createUser()), await createUser()];
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await requestJoin(user, '000000').expect(404);
    }

    await requestJoin(user, inviteCode).expect(429);
  });

  it('is accepted after 10 correct codes', async () => {
    const [{ inviteCode }, user] = [await createCruise(await createUser()), await createUser()];
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await user.post('/cruises/preview', { inviteCode });
    }

    await requestJoin(user, inviteCode).expect(200);
  });
});

describe('joining', () => {
  it('works in an active cruise', async () => {
    const { cruise } = await createActiveCruise();

    expect((await joinCruise(await createUser(), cruise)).members).toHaveLength(4);
  });

  it('counts a repeated request once', async () => {
    const { cruise, member } = await createFormingCruise();

    expect((await joinCruise(member, cruise)).members).toHaveLength(3);
  });

  it('is announced to the members', async () => {
    const lead = await createUser();
    const cruise = await createCruise(lead);
    const event = waitForEvent(await connectSocket(lead), 'cruise:updated');

    await joinCruise(await createUser(), cruise);

    expect(await event).toEqual({ cruiseId: cruise.id });
  });

  it('admits a user to only one of two cruises at once', async () => {
    const cruises = [
      await createCruise(await createUser()),
      await createCruise(await createUser()),
    ];
    const user = await createUser();

    const responses = await Promise.all(
      cruises.map(cruise => requestJoin(user, cruise.inviteCode)),
    );

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 409]);
  });

  it('admits only one of two users as the 100th member', async () => {
    const cruise = await createCruise(await createUser());
    const users = await Promise.all(Array.from({ length: 100 }, () => createUser()));
    await Promise.all(
      users.slice(2).map(user => upsertMember(db, { cruiseId: cruise.id, userId: user.id })),
    );

    const responses = await Promise.all(
      users.slice(0, 2).map(user => requestJoin(user, cruise.inviteCode)),
    );

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 422]);
  });

  it('is refused to a user whom a member has blocked', async () => {
    const [{ cruise, member }, user] = [await createFormingCruise(), await createUser()];
    await createBlock(member, user);

    expect((await requestJoin(user, cruise.inviteCode)).body.code).toBe('invite_not_found');
  });
});

describe('the roster', () => {
  it('is hidden from a non-member', async () => {
    const { path } = await createFormingCruise();

    await (await createUser()).get(path).expect(404);
  });

  it.each([
    [false, 'Subaru'],
    [true, undefined],
  ])('for isPrivate %s shows a non-follower the make %s', async (isPrivate, expectedMake) => {
    const lead = await createUser({ isPrivate });
    await createCar(lead);

    const { members } = await joinCruise(await createUser(), await createCruise(lead));

    expect(members[0]?.car?.make).toBe(expectedMake);
  });
});
