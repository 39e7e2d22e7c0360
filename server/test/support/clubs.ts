import type { Club, ClubInput } from '../../src/modules/clubs/clubs.schemas.ts';
import { createUser, type TestUser } from './clients.ts';

export interface TestClub extends Club {
  admin: TestUser;
}

export async function createClub(
  overrides: Partial<ClubInput> = {},
  admin?: TestUser,
): Promise<TestClub> {
  const client = admin ?? (await createUser());
  const response = await client.post('/clubs', { name: 'Boxer Club', ...overrides }).expect(201);
  return { ...response.body, admin: client };
}

/** Makes `user`, or a new user, a member. The admin approves the request to a private club. */
export async function addClubMember(club: TestClub, user?: TestUser): Promise<TestUser> {
  const member = user ?? (await createUser());
  await member.put(`/clubs/${club.id}/membership`).expect(200);
  if (club.isPrivate) {
    await club.admin.post(`/clubs/${club.id}/requests/${member.id}/accept`).expect(204);
  }
  return member;
}

/** Returns a new user whose request to join the private `club` is pending. */
export async function createClubRequester(club: Club): Promise<TestUser> {
  const requester = await createUser();
  await requester.put(`/clubs/${club.id}/membership`).expect(200);
  return requester;
}

export async function getClub(viewer: TestUser, clubId: string): Promise<Club> {
  return (await viewer.get(`/clubs/${clubId}`).expect(200)).body;
}
