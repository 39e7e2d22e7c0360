import type { Profile } from '../../src/modules/people/people.schemas.ts';
import type { TestUser } from './clients.ts';

export async function getProfile(viewer: TestUser, user: TestUser): Promise<Profile> {
  return (await viewer.get(`/users/${user.id}`).expect(200)).body;
}

/** Returns the ids on the first page of a list endpoint. */
export async function listIds(viewer: TestUser, path: string, query?: object): Promise<string[]> {
  const { body } = await viewer.get(path, query).expect(200);
  return body.items.map((item: { id: string }) => item.id);
}
