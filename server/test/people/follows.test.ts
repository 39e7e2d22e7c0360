import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { listNotifications } from '../support/notifications.ts';
import { getProfile, listIds } from '../support/people.ts';
import { createFollow } from '../support/relationships.ts';
import { clock } from '../support/testServer.ts';

let owner: TestUser;
let follower: TestUser;

async function getFollowStatus(): Promise<string> {
  return (await getProfile(follower, owner)).followStatus;
}

describe('following a public user', () => {
  beforeEach(async () => {
    [owner, follower] = [await createUser(), await createUser()];
    await follower.put(`/users/${owner.id}/follow`).expect(200, { status: 'accepted' });
  });

  it('appears in both lists', async () => {
    expect(await listIds(owner, `/users/${owner.id}/followers`)).toEqual([follower.id]);
    expect(await listIds(owner, `/users/${follower.id}/following`)).toEqual([owner.id]);
  });

  it('notifies that user', async () => {
    expect(await listNotifications(owner)).toMatchObject([
      { body: 'Started following you.', path: `users/${follower.id}` },
    ]);
  });

  it('does not notify again on a retry', async () => {
    await owner.post('/me/notifications/read');

    await follower.put(`/users/${owner.id}/follow`).expect(200);

    expect(await listNotifications(owner)).toMatchObject([{ isRead: true }]);
  });

  it('ends when the follower unfollows', async () => {
    await follower.delete(`/users/${owner.id}/follow`).expect(204);

    expect(await getFollowStatus()).toBe('none');
  });

  it('ends when the user removes the follower', async () => {
    await owner.delete(`/me/followers/${follower.id}`).expect(204);

    expect(await getFollowStatus()).toBe('none');
  });

  it('continues when the user goes private', async () => {
    await owner.patch('/me', { isPrivate: true });

    expect(await getFollowStatus()).toBe('accepted');
  });

  it('is listed on a later page than a newer follow', async () => {
    clock.advanceTime({ minutes: 1 });
    await createFollow(await createUser(), owner);
    const path = `/users/${owner.id}/followers`;

    const { body: firstPage } = await owner.get(path, { limit: 1 });

    expect(await listIds(owner, path, { cursor: firstPage.nextCursor })).toEqual([follower.id]);
  });
});

describe('a request to follow a private user', () => {
  beforeEach(async () => {
    [owner, follower] = [await createUser({ isPrivate: true }), await createUser()];
    await follower.put(`/users/${owner.id}/follow`).expect(200, { status: 'pending' });
  });

  it('is listed and counted for that user', async () => {
    expect(await listIds(owner, '/me/follow-requests')).toEqual([follower.id]);
    expect((await owner.get('/me/follow-requests/count')).body).toEqual({ requestCount: 1 });
  });

  it('notifies that user', async () => {
    expect(await listNotifications(owner)).toMatchObject([
      { body: 'Asked to follow you.', path: 'follow-requests' },
    ]);
  });

  it('becomes a follow when accepted', async () => {
    await owner.post(`/me/follow-requests/${follower.id}/accept`).expect(204);

    expect(await getFollowStatus()).toBe('accepted');
  });

  it('notifies the requester when accepted', async () => {
    await owner.post(`/me/follow-requests/${follower.id}/accept`);

    expect(await listNotifications(follower)).toMatchObject([
      { body: 'Accepted your follow request.', path: `users/${owner.id}` },
    ]);
  });

  it('cannot be accepted by the requester', async () => {
    await follower.post(`/me/follow-requests/${owner.id}/accept`).expect(404);

    expect(await getFollowStatus()).toBe('pending');
  });

  it('is deleted when declined', async () => {
    await owner.delete(`/me/follow-requests/${follower.id}`).expect(204);

    expect(await getFollowStatus()).toBe('none');
  });

  it('cannot be accepted after it was cancelled', async () => {
    await follower.delete(`/users/${owner.id}/follow`);

    expect((await owner.post(`/me/follow-requests/${follower.id}/accept`)).status).toBe(404);
  });

  it('leaves the inbox when cancelled', async () => {
    await follower.delete(`/users/${owner.id}/follow`);

    expect(await listNotifications(owner)).toEqual([]);
  });

  it('is accepted when the user goes public', async () => {
    await owner.patch('/me', { isPrivate: false });

    expect(await getFollowStatus()).toBe('accepted');
  });
});

it("rejects a follow of the caller's own account", async () => {
  const user = await createUser();

  expect((await user.put(`/users/${user.id}/follow`)).status).toBe(422);
});
