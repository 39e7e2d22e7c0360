import { beforeEach, expect, it } from 'vitest';
import type { Meet } from '../../src/modules/meets/meets.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { createGuest, createMeet, fetchMeet, requestCheckIn } from '../support/meets.ts';

let host: TestUser;
let guest: TestUser;
let meet: Meet;

beforeEach(async () => {
  host = await createUser();
  meet = await createMeet({}, host);
  guest = await createGuest(meet);
});

it('withdraws the RSVP of a guest whom the host blocks', async () => {
  await host.put(`/users/${guest.id}/block`).expect(204);

  expect((await fetchMeet(meet.id)).rsvpCount).toBe(0);
});

it('checks out a guest who blocks the host', async () => {
  await requestCheckIn(guest, meet).expect(200);

  await guest.put(`/users/${host.id}/block`).expect(204);

  expect((await fetchMeet(meet.id)).presentCount).toBe(0);
});

it('keeps the RSVPs of two guests after one blocks the other', async () => {
  const otherGuest = await createGuest(meet);

  await guest.put(`/users/${otherGuest.id}/block`).expect(204);

  expect((await fetchMeet(meet.id)).rsvpCount).toBe(2);
});
