import { expect, it } from 'vitest';
import type { PastCruise } from '../../src/modules/cruises/cruises.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import {
  createActiveCruise,
  createCruise,
  createFormingCruise,
  type TestCruise,
} from '../support/cruises.ts';
import { createBlock } from '../support/relationships.ts';
import { clock, db } from '../support/testServer.ts';

async function listPastCruises(user: TestUser): Promise<PastCruise[]> {
  return (await user.get('/me/past-cruises').expect(200)).body.items;
}

async function createEndedCruise(): Promise<TestCruise> {
  const testCruise = await createActiveCruise();
  clock.advanceTime({ minutes: 10 });
  await testCruise.lead.post(`${testCruise.path}/end`).expect(200);
  return testCruise;
}

async function deleteUsers(...users: TestUser[]): Promise<void> {
  await db.query('DELETE FROM users WHERE id = ANY ($1)', [users.map(user => user.id)]);
}

it('lists an ended cruise with its route, times and members', async () => {
  const { cruise, lead, member, sweep } = await createEndedCruise();

  expect(await listPastCruises(member)).toMatchObject([
    {
      name: 'Lake Shore Run',
      route: cruise.route,
      startedAt: '2027-01-09T14:00:00.000Z',
      endedAt: '2027-01-09T14:10:00.000Z',
      memberCount: 3,
      firstMembers: [{ id: lead.id }, { id: member.id }, { id: sweep.id }],
    },
  ]);
});

it('lists a cruise for a member who left on the way', async () => {
  const { path, lead, member } = await createActiveCruise();
  await member.post(`${path}/leave`);
  await lead.post(`${path}/end`);

  expect(await listPastCruises(member)).toHaveLength(1);
});

it('hides a running cruise from a member who left', async () => {
  const { path, member } = await createActiveCruise();
  await member.post(`${path}/leave`);

  await member.get(path).expect(404);
});

it('omits a cruise for a member who left before the start', async () => {
  const { path, lead, member } = await createFormingCruise();
  await member.post(`${path}/leave`);
  await lead.post(`${path}/start`);
  await lead.post(`${path}/end`);

  expect(await listPastCruises(member)).toEqual([]);
});

it('omits a cruise that never started', async () => {
  const { path, lead } = await createFormingCruise();
  await lead.post(`${path}/end`);

  expect(await listPastCruises(lead)).toEqual([]);
});

it('omits a blocked member', async () => {
  const { lead, member, sweep } = await createEndedCruise();
  await createBlock(sweep, member);

  expect(await listPastCruises(member)).toMatchObject([
    { firstMembers: [{ id: lead.id }, { id: member.id }] },
  ]);
});

it('continues with the older cruise on the next page', async () => {
  const lead = await createUser();
  for (const name of ['Older', 'Newer']) {
    const { id } = await createCruise(lead, { name });
    await lead.post(`/cruises/${id}/start`);
    await lead.post(`/cruises/${id}/end`);
    clock.advanceTime({ minutes: 1 });
  }
  const { nextCursor } = (await lead.get('/me/past-cruises', { limit: 1 })).body;

  const response = await lead.get('/me/past-cruises', { limit: 1, cursor: nextCursor });

  expect(response.body).toMatchObject({ items: [{ name: 'Older' }], nextCursor: null });
});

it("keeps a cruise after its lead's account is deleted", async () => {
  const { lead, member } = await createEndedCruise();

  await deleteUsers(lead);

  expect(await listPastCruises(member)).toMatchObject([{ memberCount: 2 }]);
});

it("deletes a cruise with its last member's account", async () => {
  const { cruise, lead, member, sweep } = await createEndedCruise();

  await deleteUsers(lead, member, sweep);

  expect((await db.query('SELECT FROM cruises WHERE id = $1', [cruise.id])).rowCount).toBe(0);
});
