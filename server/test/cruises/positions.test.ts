import { describe, expect, it } from 'vitest';
import { updateMemberDeparture } from '../../src/modules/cruises/members.queries.ts';
import { createUser } from '../support/clients.ts';
import {
  connectDriver,
  countStoredPositions,
  createActiveCruise,
  createFormingCruise,
  getRoutePoint,
  type TestCruise,
  type TestDriver,
} from '../support/cruises.ts';
import { collectEvents, connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, db } from '../support/testServer.ts';

/** The lead is at 3,000 m, the member at 500 m and the sweep at 100 m. */
async function createConvoy() {
  const testCruise = await createActiveCruise();
  const { cruise, lead, member, sweep } = testCruise;
  return {
    ...testCruise,
    leadDriver: await connectDriver(lead, cruise, 3000),
    memberDriver: await connectDriver(member, cruise, 500),
    sweepDriver: await connectDriver(sweep, cruise, 100),
  };
}

async function listGaps(driver: TestDriver): Promise<string[]> {
  return (await driver.getConvoy()).map(({ role, gapMeters }) => `${role} ${gapMeters}`);
}

describe('the convoy', () => {
  it('is broadcast with the gap to each car ahead', async () => {
    const { cruise, lead, member, sweep, sweepDriver } = await createConvoy();

    const snapshots = collectEvents(sweepDriver.socket, 'cruise:members');

    await expect
      .poll(() => snapshots.at(-1), { timeout: 10_000 })
      .toMatchObject({
        cruiseId: cruise.id,
        members: [
          { userId: lead.id, gapMeters: null },
          { userId: member.id, gapMeters: 2500 },
          { userId: sweep.id, gapMeters: 400 },
        ],
      });
  });

  it('changes order but not roles when a member overtakes the lead', async () => {
    const { memberDriver } = await createConvoy();

    await memberDriver.moveTo(getRoutePoint(3200));

    expect(await listGaps(memberDriver)).toEqual(['member null', 'lead 200', 'sweep 2900']);
  });

  it('puts a car on the return leg ahead of an outbound car at the same point', async () => {
    const route = [0, 10_000, 0].map(getRoutePoint);
    const { cruise, lead, member } = await createActiveCruise({ route });
    const leadDriver = await connectDriver(lead, cruise, 10_000);
    await connectDriver(member, cruise, 9000);

    await leadDriver.moveTo(getRoutePoint(9000));

    expect(await listGaps(leadDriver)).toEqual(['lead null', 'member 2000', 'sweep null']);
  });

  it('labels a car that is off the route', async () => {
    const { memberDriver } = await createConvoy();

    await memberDriver.moveTo({ ...getRoutePoint(500), lng: -87.66 });

    expect(await memberDriver.getOwnPosition()).toMatchObject({
      isOffRoute: true,
      gapMeters: 2500,
    });
  });

  it.each([
    [60, ['lead null', 'member 2500', 'sweep 400']],
    [61, ['lead null', 'member null', 'sweep null']],
  ])('with a %i s old position in the middle has the gaps %j', async (seconds, expectedGaps) => {
    const { leadDriver, sweepDriver } = await createConvoy();
    clock.advanceTime({ seconds });

    await leadDriver.moveTo(getRoutePoint(3000));
    await sweepDriver.moveTo(getRoutePoint(100));

    expect(await listGaps(leadDriver)).toEqual(expectedGaps);
  });
});

describe('a position', () => {
  it("from a phone with a wrong clock gets the server's time", async () => {
    const { leadDriver } = await createConvoy();

    await leadDriver.moveTo(getRoutePoint(4000), '2020-01-01T00:00:00Z');

    expect((await leadDriver.getOwnPosition())?.lastAt).toBe('2027-01-09T14:00:00.000Z');
  });

  it('replaces one that was dated next year', async () => {
    const { leadDriver } = await createConvoy();
    await leadDriver.moveTo(getRoutePoint(4000), '2028-01-09T14:00:00Z');

    await leadDriver.moveTo(getRoutePoint(4100));

    expect((await leadDriver.getOwnPosition())?.progressMeters).toBe(4100);
  });

  it('with a latitude of 91 is refused', async () => {
    const { leadDriver } = await createConvoy();

    expect(await leadDriver.sendPosition({ lat: 91, lng: 0 })).toMatchObject({
      error: { status: 422 },
    });
  });

  it('is dropped before the cruise starts', async () => {
    const { cruise, lead } = await createFormingCruise();

    await (await connectDriver(lead, cruise)).sendPosition(getRoutePoint(0));

    expect(await countStoredPositions(cruise)).toBe(0);
  });

  it("is dropped if it names a cruise that is not the sender's", async () => {
    const [own, other] = [await createActiveCruise(), await createActiveCruise()];

    await (await connectDriver(own.lead, other.cruise)).sendPosition(getRoutePoint(0));

    expect(await Promise.all([own.cruise, other.cruise].map(countStoredPositions))).toEqual([0, 0]);
  });

  it('is deleted when its member leaves', async () => {
    const { cruise, path, member } = await createConvoy();

    await member.post(`${path}/leave`);

    expect(await countStoredPositions(cruise)).toBe(2);
  });
});

describe('pausing', () => {
  it('takes the member out of the order', async () => {
    const { path, member, leadDriver } = await createConvoy();

    await member.put(`${path}/sharing`, { isPaused: true }).expect(200);

    expect(await listGaps(leadDriver)).toEqual(['lead null', 'sweep 2900', 'member null']);
  });

  it('drops a position that arrives afterwards', async () => {
    const { path, member, memberDriver } = await createConvoy();
    await member.put(`${path}/sharing`, { isPaused: true });

    await memberDriver.sendPosition(getRoutePoint(600));

    expect((await memberDriver.getOwnPosition())?.lastLat).toBeNull();
  });

  it('and resuming keeps a car on the return leg', async () => {
    const { cruise, path, lead } = await createActiveCruise({
      route: [0, 10_000, 0].map(getRoutePoint),
    });
    const driver = await connectDriver(lead, cruise, 10_000);
    await lead.put(`${path}/sharing`, { isPaused: true });
    await lead.put(`${path}/sharing`, { isPaused: false });

    await driver.moveTo(getRoutePoint(7000));

    expect((await driver.getOwnPosition())?.progressMeters).toBe(13_000);
  });
});

describe("the cruise's room", () => {
  const departures: Record<string, (testCruise: TestCruise) => Promise<unknown>> = {
    left: ({ path, member }) => member.post(`${path}/leave`),
    'was removed': ({ path, lead, member }) => lead.delete(`${path}/members/${member.id}`),
    'left through another process': ({ cruise, member }) =>
      updateMemberDeparture(db, { cruiseId: cruise.id, userId: member.id }, 'former', clock.now()),
  };

  it.each(Object.entries(departures))(
    'sends nothing to a member who %s',
    async (_title, depart) => {
      const convoy = await createConvoy();
      await depart(convoy);
      // A broadcast may have read its rows before the departure.
      await waitForEvent(convoy.leadDriver.socket, 'cruise:members');
      await convoy.memberDriver.getConvoy();
      const snapshots = collectEvents(convoy.memberDriver.socket, 'cruise:members');

      await waitForEvent(convoy.leadDriver.socket, 'cruise:members');
      await convoy.memberDriver.getConvoy();

      expect(snapshots).toEqual([]);
    },
  );

  it('refuses a non-member', async () => {
    const { cruise } = await createActiveCruise();
    const socket = await connectSocket(await createUser());

    const { error } = await socket.emitWithAck('cruise:join', { cruiseId: cruise.id });

    expect(error.code).toBe('cruise_not_found');
  });
});
