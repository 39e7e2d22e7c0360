import type { Socket } from 'socket.io-client';
import { expect } from 'vitest';
import type { Coordinates } from '../../src/http/fields.ts';
import type {
  Cruise,
  CruiseInput,
  MemberPosition,
} from '../../src/modules/cruises/cruises.schemas.ts';
import { createUser, type TestUser } from './clients.ts';
import { offsetCoordinatesNorth } from './meets.ts';
import { connectSocket } from './sockets.ts';
import { clock, context, db } from './testServer.ts';

export interface TestCruise {
  cruise: Cruise;
  /** The cruise's resource, such as `/cruises/<id>`. */
  path: string;
  lead: TestUser;
  /** Joined before the sweep. */
  member: TestUser;
  sweep: TestUser;
}

/** A point of the default route, which runs 10 km due north. */
export function getRoutePoint(progressMeters: number): Coordinates {
  return offsetCoordinatesNorth({ lat: 41.8, lng: -87.62 }, progressMeters);
}

export function buildCruiseInput(overrides: Partial<CruiseInput> = {}): CruiseInput {
  return { name: 'Lake Shore Run', route: [getRoutePoint(0), getRoutePoint(10_000)], ...overrides };
}

export async function createCruise(
  lead: TestUser,
  overrides: Partial<CruiseInput> = {},
): Promise<Cruise> {
  return (await lead.post('/cruises', buildCruiseInput(overrides)).expect(201)).body;
}

export async function joinCruise(user: TestUser, { inviteCode }: Cruise): Promise<Cruise> {
  return (await user.post('/cruises/join', { inviteCode }).expect(200)).body;
}

export async function getCurrentCruise(user: TestUser): Promise<Cruise | null> {
  return (await user.get('/me/cruise').expect(200)).body.cruise;
}

export async function createFormingCruise(
  overrides: Partial<CruiseInput> = {},
): Promise<TestCruise> {
  const [lead, member, sweep] = [await createUser(), await createUser(), await createUser()];
  const cruise = await createCruise(lead, overrides);
  const path = `/cruises/${cruise.id}`;
  await joinCruise(member, cruise);
  await joinCruise(sweep, cruise);
  await lead.put(`${path}/sweep`, { userId: sweep.id }).expect(200);
  return { cruise, path, lead, member, sweep };
}

export async function createActiveCruise(
  overrides: Partial<CruiseInput> = {},
): Promise<TestCruise> {
  const testCruise = await createFormingCruise(overrides);
  await testCruise.lead.post(`${testCruise.path}/start`).expect(200);
  return testCruise;
}

export async function countStoredPositions({ id }: Cruise): Promise<number> {
  const { rows } = await db.query(
    'SELECT count(last_lat) FROM cruise_members WHERE cruise_id = $1',
    [id],
  );
  return rows[0].count;
}

/** One user's socket, for one cruise. */
export class TestDriver {
  constructor(
    readonly socket: Socket,
    private readonly userId: string,
    private readonly cruiseId: string,
  ) {}

  /** Also joins the cruise's room. */
  async getConvoy(): Promise<MemberPosition[]> {
    return (await this.socket.emitWithAck('cruise:join', { cruiseId: this.cruiseId })).members;
  }

  async getOwnPosition(): Promise<MemberPosition | undefined> {
    return (await this.getConvoy()).find(member => member.userId === this.userId);
  }

  /** Resolves to the acknowledgement. The server may still drop the position. */
  async sendPosition(coordinates: Coordinates, at = clock.now().toISOString()): Promise<unknown> {
    const position = { cruiseId: this.cruiseId, ...coordinates, speed: 20, at };
    const acknowledgement = await this.socket.emitWithAck('cruise:position', position);
    await context.positionBuffer.flushPositions();
    return acknowledgement;
  }

  /** Sends a position and waits until it is stored. */
  async moveTo(coordinates: Coordinates, at?: string): Promise<void> {
    await this.sendPosition(coordinates, at);
    await expect
      .poll(() => this.getOwnPosition(), { timeout: 10_000 })
      .toMatchObject({
        lastLat: coordinates.lat,
        lastLng: coordinates.lng,
        lastAt: clock.now().toISOString(),
      });
  }
}

/** With `progressMeters`, the driver starts at that point of the default route. */
export async function connectDriver(
  user: TestUser,
  cruise: Cruise,
  progressMeters?: number,
): Promise<TestDriver> {
  const driver = new TestDriver(await connectSocket(user), user.id, cruise.id);
  if (progressMeters !== undefined) {
    await driver.moveTo(getRoutePoint(progressMeters));
  }
  return driver;
}
