import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import {
  buildCruiseInput,
  connectDriver,
  countStoredPositions,
  createActiveCruise,
  createCruise,
  createFormingCruise,
  getCurrentCruise,
  getRoutePoint,
} from '../support/cruises.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, runJob } from '../support/testServer.ts';

describe('creating a cruise', () => {
  it('makes the creator the lead of a forming cruise', async () => {
    const lead = await createUser();

    expect(await createCruise(lead)).toMatchObject({
      status: 'forming',
      leadId: lead.id,
      lengthMeters: 10_000,
      members: [{ userId: lead.id, role: 'lead' }],
    });
  });

  it('gives a six-character invite code without 0, O, 1 or I', async () => {
    expect((await createCruise(await createUser())).inviteCode).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  });

  it('returns the same cruise to a retry', async () => {
    const [lead, id] = [await createUser(), randomUUID()];
    const cruise = await createCruise(lead, { id });

    expect(await createCruise(lead, { id })).toEqual(cruise);
  });

  it("does not return another user's cruise for its id", async () => {
    const { id } = await createCruise(await createUser());

    await (await createUser()).post('/cruises', buildCruiseInput({ id })).expect(404);
  });

  it('is refused while the user is in another cruise', async () => {
    const lead = await createUser();
    await createCruise(lead);

    const response = await lead.post('/cruises', buildCruiseInput());

    expect([response.status, response.body.code]).toEqual([409, 'already_in_cruise']);
  });

  it.each([
    [1, 422],
    [500, 201],
    [501, 422],
  ])('with %i route points answers %i', async (length, expectedStatus) => {
    const route = Array.from({ length }, (_, index) => getRoutePoint(index * 100));

    await (await createUser()).post('/cruises', buildCruiseInput({ route })).expect(expectedStatus);
  });

  it('rejects a route whose points are all equal', async () => {
    const input = buildCruiseInput({ route: [getRoutePoint(0), getRoutePoint(0)] });

    expect((await (await createUser()).post('/cruises', input)).body.code).toBe('route_too_short');
  });
});

describe.each([
  ['start', 'active'],
  ['end', 'ended'],
])('POST /cruises/{id}/%s', (action, status) => {
  it(`tells the members that the cruise is ${status}`, async () => {
    const { cruise, path, lead, member } = await createFormingCruise();
    const event = waitForEvent(await connectSocket(member), 'cruise:status');

    await lead.post(`${path}/${action}`).expect(200);

    expect(await event).toEqual({ cruiseId: cruise.id, status });
  });

  it('changes nothing when it is repeated', async () => {
    const { path, lead } = await createFormingCruise();
    const firstResponse = await lead.post(`${path}/${action}`);
    clock.advanceTime({ minutes: 1 });

    expect((await lead.post(`${path}/${action}`)).body).toEqual(firstResponse.body);
  });

  it('is refused for a member who is not the lead', async () => {
    const { path, sweep } = await createFormingCruise();

    await sweep.post(`${path}/${action}`).expect(403);
  });

  it('answers 404 to a non-member', async () => {
    const { path } = await createFormingCruise();

    await (await createUser()).post(`${path}/${action}`).expect(404);
  });
});

describe('the end of a cruise', () => {
  it('leaves its members in no cruise', async () => {
    const { path, lead, member } = await createActiveCruise();

    await lead.post(`${path}/end`);

    expect(await getCurrentCruise(member)).toBeNull();
  });

  it('comes when the last member leaves', async () => {
    const { path, lead, member, sweep } = await createActiveCruise();

    await Promise.all([lead, member, sweep].map(user => user.post(`${path}/leave`).expect(204)));

    expect((await lead.get(path)).body.status).toBe('ended');
  });

  it.each([
    [719, 'active'],
    [720, 'ended'],
  ])('%i minutes after the start, the status is %s', async (minutes, expectedStatus) => {
    const { path, lead } = await createFormingCruise();
    clock.advanceTime({ minutes: 10 });
    await lead.post(`${path}/start`);
    clock.advanceTime({ minutes });

    await runJob('end_expired_cruises');

    await lead.renewSession();
    expect((await lead.get(path)).body.status).toBe(expectedStatus);
  });

  it('comes after 12 h for a cruise that never starts', async () => {
    const { lead } = await createFormingCruise();
    clock.advanceTime({ hours: 12 });

    await runJob('end_expired_cruises');

    await lead.renewSession();
    expect(await getCurrentCruise(lead)).toBeNull();
  });

  it.each([
    [23, 1],
    [24, 0],
  ])('after %i h leaves %i stored positions', async (hours, expectedCount) => {
    const { cruise, path, lead } = await createActiveCruise();
    await connectDriver(lead, cruise, 1000);
    await lead.post(`${path}/end`);
    clock.advanceTime({ hours });

    await runJob('delete_cruise_positions');

    expect(await countStoredPositions(cruise)).toBe(expectedCount);
  });
});
