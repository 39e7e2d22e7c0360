import { describe, expect, it } from 'vitest';
import {
  leaveCurrentCruise,
  separateBlockedUsers,
} from '../../src/modules/cruises/cruiseAccess.service.ts';
import { createUser } from '../support/clients.ts';
import { createActiveCruise, getCurrentCruise, joinCruise } from '../support/cruises.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { context } from '../support/testServer.ts';

describe('the lead', () => {
  it('passes to the sweep when the lead leaves', async () => {
    const { cruise, path, lead, member, sweep } = await createActiveCruise();
    const event = waitForEvent(await connectSocket(member), 'cruise:role');

    await lead.post(`${path}/leave`);

    expect(await event).toEqual({ cruiseId: cruise.id, leadId: sweep.id, sweepId: null });
  });

  it('passes to the earliest joiner when the lead and the sweep leave together', async () => {
    const { cruise, path, lead, member, sweep } = await createActiveCruise();
    await joinCruise(await createUser(), cruise);

    await Promise.all([lead.post(`${path}/leave`), sweep.post(`${path}/leave`)]);

    expect(await getCurrentCruise(member)).toMatchObject({ leadId: member.id, sweepId: null });
  });

  it('does not pass to an early joiner who left and rejoined', async () => {
    const { cruise, path, lead, member, sweep: laterJoiner } = await createActiveCruise();
    await lead.put(`${path}/sweep`, { userId: null });
    await member.post(`${path}/leave`);
    await joinCruise(member, cruise);

    await lead.post(`${path}/leave`);

    expect(await getCurrentCruise(member)).toMatchObject({ leadId: laterJoiner.id });
  });

  it("passes on before the lead's account is deleted", async () => {
    const { lead, sweep } = await createActiveCruise();

    await leaveCurrentCruise(context, lead.id);

    expect(await getCurrentCruise(sweep)).toMatchObject({ leadId: sweep.id });
  });
});

describe('the sweep', () => {
  it('can be assigned only by the lead', async () => {
    const { path, member } = await createActiveCruise();

    await member.put(`${path}/sweep`, { userId: member.id }).expect(403);
  });

  it('cannot be the lead', async () => {
    const { path, lead } = await createActiveCruise();

    await lead.put(`${path}/sweep`, { userId: lead.id }).expect(422);
  });

  it('cannot be a non-member', async () => {
    const { path, lead } = await createActiveCruise();

    await lead.put(`${path}/sweep`, { userId: (await createUser()).id }).expect(422);
  });

  it('is cleared when that member is removed', async () => {
    const { path, lead, sweep } = await createActiveCruise();

    await lead.delete(`${path}/members/${sweep.id}`);

    expect(await getCurrentCruise(lead)).toMatchObject({ leadId: lead.id, sweepId: null });
  });
});

describe('removing a member', () => {
  it('tells that member', async () => {
    const { cruise, path, lead, member } = await createActiveCruise();
    const event = waitForEvent(await connectSocket(member), 'cruise:removed');

    await lead.delete(`${path}/members/${member.id}`).expect(204);

    expect(await event).toEqual({ cruiseId: cruise.id });
  });

  it('prevents rejoining, also after a request to leave', async () => {
    const { cruise, path, lead, member } = await createActiveCruise();
    await lead.delete(`${path}/members/${member.id}`);
    await member.post(`${path}/leave`);

    const response = await member.post('/cruises/join', { inviteCode: cruise.inviteCode });

    expect([response.status, response.body.code]).toEqual([403, 'removed_from_cruise']);
  });

  it('is refused for a member who is not the lead', async () => {
    const { path, member, sweep } = await createActiveCruise();

    await sweep.delete(`${path}/members/${member.id}`).expect(403);
  });

  it('is refused if that member is the lead', async () => {
    const { path, lead } = await createActiveCruise();

    await lead.delete(`${path}/members/${lead.id}`).expect(422);
  });
});

describe('a block', () => {
  it('by the lead removes the blocked member', async () => {
    const { lead, member } = await createActiveCruise();

    await separateBlockedUsers(context, lead.id, member.id);

    expect(await getCurrentCruise(member)).toBeNull();
  });

  it('by another member makes the blocker leave', async () => {
    const { lead, member } = await createActiveCruise();

    await separateBlockedUsers(context, member.id, lead.id);

    expect(await getCurrentCruise(member)).toBeNull();
  });

  it('of a non-member changes nothing', async () => {
    const { member } = await createActiveCruise();

    await separateBlockedUsers(context, member.id, (await createUser()).id);

    expect((await getCurrentCruise(member))?.members).toHaveLength(3);
  });
});
