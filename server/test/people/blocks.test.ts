import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { getProfile, listIds } from '../support/people.ts';
import { createFollow } from '../support/relationships.ts';

let blocker: TestUser;
let blocked: TestUser;

function requestBlock() {
  return blocker.put(`/users/${blocked.id}/block`).expect(204);
}

beforeEach(async () => {
  [blocker, blocked] = [await createUser(), await createUser()];
});

it('lists the block for the blocker only', async () => {
  await requestBlock();

  expect(await listIds(blocker, '/me/blocks')).toEqual([blocked.id]);
  expect(await listIds(blocked, '/me/blocks')).toEqual([]);
});

it('removes the follows in both directions', async () => {
  await createFollow(blocker, blocked);
  await createFollow(blocked, blocker);

  await requestBlock();

  expect(await getProfile(blocker, blocker)).toMatchObject({ followerCount: 0, followingCount: 0 });
});

it("answers 404 to the blocked user's follow", async () => {
  await requestBlock();

  expect((await blocked.put(`/users/${blocker.id}/follow`)).status).toBe(404);
});

it('leaves no follow after a concurrent follow and block', async () => {
  await Promise.all([requestBlock(), blocked.put(`/users/${blocker.id}/follow`)]);

  expect((await getProfile(blocker, blocker)).followerCount).toBe(0);
});

it("hides the blocker in a third user's followers", async () => {
  const thirdUser = await createUser();
  await createFollow(blocker, thirdUser);

  await requestBlock();

  expect(await listIds(blocked, `/users/${thirdUser.id}/followers`)).toEqual([]);
});

it('shows the profile again after an unblock', async () => {
  await requestBlock();

  await blocker.delete(`/users/${blocked.id}/block`).expect(204);

  expect((await blocked.get(`/users/${blocker.id}`)).status).toBe(200);
});

it('cannot be lifted by the blocked user', async () => {
  await requestBlock();

  await blocked.delete(`/users/${blocker.id}/block`);

  expect((await blocked.get(`/users/${blocker.id}`)).status).toBe(404);
});

it('answers 404 for an unknown user', async () => {
  expect((await blocker.put(`/users/${randomUUID()}/block`)).status).toBe(404);
});

it("answers 422 for the caller's own account", async () => {
  expect((await blocker.put(`/users/${blocker.id}/block`)).status).toBe(422);
});
