import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import { isMediaFileKept, uploadImage, uploadVideo } from '../support/media.ts';
import { getProfile } from '../support/people.ts';
import { createFollow } from '../support/relationships.ts';
import { db } from '../support/testServer.ts';

describe('GET /users/{userId}', () => {
  it('locks a private profile for a stranger', async () => {
    const owner = await createUser({ isPrivate: true });
    await owner.patch('/me', { homeCity: 'Chicago' });

    expect(await getProfile(await createUser(), owner)).toMatchObject({
      isLocked: true,
      homeCity: null,
      meetCount: null,
      points: null,
    });
  });

  it('omits the email and the home location', async () => {
    const profile = await getProfile(await createUser(), await createUser());

    expect(profile).not.toHaveProperty('email');
    expect(profile).not.toHaveProperty('homeLocation');
  });

  it('does not count a pending request as a follower', async () => {
    const owner = await createUser({ isPrivate: true });
    await createFollow(await createUser(), owner);
    await createFollow(await createUser(), owner, 'pending');

    expect((await getProfile(owner, owner)).followerCount).toBe(1);
  });

  it.each([
    { isPremium: true, expectedLiveryId: 'heritage' },
    { isPremium: false, expectedLiveryId: null },
  ])('returns liveryId $expectedLiveryId if isPremium is $isPremium', async testCase => {
    const owner = await createUser({ isPremium: testCase.isPremium });
    await db.query(`UPDATE users SET livery_id = 'heritage' WHERE id = $1`, [owner.id]);

    expect((await getProfile(owner, owner)).liveryId).toBe(testCase.expectedLiveryId);
  });
});

describe('PATCH /me', () => {
  it('rejects a bio of 301 characters', async () => {
    const response = await (await createUser()).patch('/me', { bio: 'x'.repeat(301) });

    expect(response.body.fieldErrors).toHaveProperty('bio');
  });

  it('keeps the avatar when another field changes', async () => {
    const user = await createUser();
    const avatarUrl = await uploadImage(user);
    await user.patch('/me', { avatarUrl });

    await user.patch('/me', { bio: 'Late apexes.' });

    expect((await getProfile(user, user)).avatarUrl).toBe(avatarUrl);
    expect(await isMediaFileKept(avatarUrl)).toBe(true);
  });

  it('deletes the file of a removed avatar', async () => {
    const user = await createUser();
    const avatarUrl = await uploadImage(user);
    await user.patch('/me', { avatarUrl });

    await user.patch('/me', { avatarUrl: null });

    expect(await isMediaFileKept(avatarUrl)).toBe(false);
  });

  it("rejects another user's upload as the avatar", async () => {
    const avatarUrl = await uploadImage(await createUser());

    expect((await (await createUser()).patch('/me', { avatarUrl })).status).toBe(422);
  });

  it('rejects a video as the avatar', async () => {
    const user = await createUser();

    expect((await user.patch('/me', { avatarUrl: await uploadVideo(user) })).status).toBe(422);
  });
});
