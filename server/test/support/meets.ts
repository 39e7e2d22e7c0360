import { computeDestinationPoint } from 'geolib';
import type { Test } from 'supertest';
import type { Coordinates } from '../../src/http/fields.ts';
import type { Meet, MeetInput } from '../../src/modules/meets/meets.schemas.ts';
import { createUser, type TestUser } from './clients.ts';
import { clock } from './testServer.ts';

const EARTH_RADIUS_METERS = 6_378_137;

export const CHICAGO_VIEWPORT = { west: -88, south: 41.5, east: -87.5, north: 42 };

export function buildMeetInput(overrides: Partial<MeetInput> = {}): MeetInput {
  return {
    title: 'Cars & Coffee',
    type: 'coffee',
    lat: 41.88,
    lng: -87.62,
    placeName: 'South lot',
    startAt: clock.getInstantAfter({ hours: -1 }),
    endAt: clock.getInstantAfter({ hours: 2 }),
    ...overrides,
  };
}

/** Creates a meet in Chicago that is live unless `overrides` gives other times. */
export async function createMeet(
  overrides: Partial<MeetInput> = {},
  host?: TestUser,
): Promise<Meet> {
  const client = host ?? (await createUser());
  return (await client.post('/meets', buildMeetInput(overrides)).expect(201)).body;
}

export function offsetCoordinatesNorth(
  { lat, lng }: Coordinates,
  distanceMeters: number,
): Coordinates {
  const point = computeDestinationPoint({ lat, lng }, distanceMeters, 0, EARTH_RADIUS_METERS);
  return { lat: point.latitude, lng: point.longitude };
}

export async function listMeetIds(
  viewer: TestUser,
  query: object = CHICAGO_VIEWPORT,
): Promise<string[]> {
  const response = await viewer.get('/meets', query).expect(200);
  return response.body.items.map((meet: Meet) => meet.id);
}

export function requestCheckIn(user: TestUser, meet: Meet, overrides: object = {}): Test {
  return user.post(`/meets/${meet.id}/check-in`, { lat: meet.lat, lng: meet.lng, ...overrides });
}

/** Returns a new user who has RSVPed to `meet`. */
export async function createGuest(meet: Meet): Promise<TestUser> {
  const guest = await createUser();
  await guest.put(`/meets/${meet.id}/rsvp`).expect(200);
  return guest;
}

/** Reads a public meet as a new user, whose token is valid at the current time. */
export async function fetchMeet(meetId: string | null): Promise<Meet> {
  const viewer = await createUser();
  return (await viewer.get(`/meets/${meetId}`).expect(200)).body;
}
