import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { PostInput } from '../../src/modules/posts/posts.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { addClubMember, createClub } from '../support/clubs.ts';
import { createCar } from '../support/garage.ts';
import { isMediaFileKept, uploadImage, uploadVideo } from '../support/media.ts';
import { createMeet } from '../support/meets.ts';
import { createPost, listTexts } from '../support/posts.ts';
import { clock } from '../support/testServer.ts';

async function uploadPhotos(user: TestUser, photoCount: number): Promise<PostInput['media']> {
  const urls = await Promise.all(Array.from({ length: photoCount }, () => uploadImage(user)));
  return urls.map(url => ({ url, type: 'image' }));
}

describe('creating a post', () => {
  it('rejects blank text without media', async () => {
    const response = await (await createUser()).post('/posts', { text: '  ' });

    expect(response.body.fieldErrors).toEqual({
      text: 'must not be empty in a post without media',
    });
  });

  it.each([
    { length: 5000, status: 201 },
    { length: 5001, status: 422 },
  ])('answers $status to $length characters', async ({ length, status }) => {
    const response = await (await createUser()).post('/posts', { text: 'a'.repeat(length) });

    expect(response.status).toBe(status);
  });

  it('stores a repeated request once', async () => {
    const author = await createUser();
    const input = { id: randomUUID(), text: 'Once', media: await uploadPhotos(author, 1) };

    await Promise.all([createPost(author, input), createPost(author, input)]);

    expect(await listTexts(author, '/feed')).toEqual(['Once']);
  });

  it("rejects the id of another user's post", async () => {
    const { id } = await createPost(await createUser());

    const response = await (await createUser()).post('/posts', { id, text: 'Mine' });

    expect(response.body.code).toBe('post_id_taken');
  });
});

describe("a post's media", () => {
  it('keeps 10 photos in their order', async () => {
    const author = await createUser();
    const media = await uploadPhotos(author, 10);

    expect((await createPost(author, { text: '', media })).media).toMatchObject(media);
  });

  it('cannot be 11 photos', async () => {
    const author = await createUser();

    const response = await author.post('/posts', { media: await uploadPhotos(author, 11) });

    expect(response.status).toBe(422);
  });

  it('can be one video', async () => {
    const author = await createUser();

    const post = await createPost(author, {
      media: [{ url: await uploadVideo(author), type: 'video' }],
    });

    expect(post.media).toMatchObject([{ type: 'video', durationSeconds: 2 }]);
  });

  it.each([
    { declaredType: 'video', code: 'validation_failed' },
    { declaredType: 'image', code: 'media_not_attachable' },
  ])('cannot be a photo and a video declared as $declaredType', async ({ declaredType, code }) => {
    const author = await createUser();
    const video = { url: await uploadVideo(author), type: declaredType };

    const response = await author.post('/posts', {
      media: [...(await uploadPhotos(author, 1)), video],
    });

    expect(response.body.code).toBe(code);
  });

  it("leaves no post if it is another user's upload", async () => {
    const author = await createUser();

    await author.post('/posts', { media: await uploadPhotos(await createUser(), 1) }).expect(422);

    expect(await listTexts(author, '/feed')).toEqual([]);
  });

  it('is deleted with the post', async () => {
    const author = await createUser();
    const url = await uploadImage(author);
    const post = await createPost(author, { media: [{ url, type: 'image' }] });

    await author.delete(`/posts/${post.id}`);

    expect(await isMediaFileKept(url)).toBe(false);
  });
});

describe("a post's links", () => {
  it('make it a build update with a car', async () => {
    const author = await createUser();

    const post = await createPost(author, { carId: (await createCar(author)).id });

    expect(post).toMatchObject({ kind: 'build_update', car: { model: 'WRX STI' } });
  });

  it('make it a recap with a meet that has started', async () => {
    const post = await createPost(await createUser(), { meetId: (await createMeet()).id });

    expect(post).toMatchObject({
      kind: 'meet_recap',
      meet: { startAt: '2027-01-09T13:00:00.000Z' },
    });
  });

  it('do not make it a recap with an upcoming meet', async () => {
    const meet = await createMeet({ startAt: clock.getInstantAfter({ hours: 1 }) });

    expect((await createPost(await createUser(), { meetId: meet.id })).kind).toBe('general');
  });

  it("cannot name another user's car", async () => {
    const car = await createCar(await createUser());

    const response = await (await createUser()).post('/posts', { text: 'Mine', carId: car.id });

    expect(response.body.code).toBe('car_not_owned');
  });

  it('cannot name a meet that the author may not see', async () => {
    const meet = await createMeet({ visibility: 'followers' });

    const response = await (await createUser()).post('/posts', { text: 'Recap', meetId: meet.id });

    expect(response.body.code).toBe('meet_not_linkable');
  });

  it('omit a meet that the viewer may not see', async () => {
    const author = await createUser();
    const meet = await createMeet({ visibility: 'followers' }, author);
    const post = await createPost(author, { meetId: meet.id });

    const response = await (await createUser()).get(`/posts/${post.id}`);

    expect(response.body).toMatchObject({ meet: null, meetId: null });
  });

  it('omit a deleted car', async () => {
    const author = await createUser();
    const car = await createCar(author);
    const post = await createPost(author, { carId: car.id });

    await author.delete(`/cars/${car.id}`, { deletedAt: clock.getInstantAfter({ seconds: 1 }) });

    expect((await author.get(`/posts/${post.id}`)).body).toMatchObject({ car: null, carId: null });
  });
});

describe('a post to a club', () => {
  it('is refused from a non-member', async () => {
    const club = await createClub();

    const response = await (await createUser()).post('/posts', { text: 'Hello', clubId: club.id });

    expect(response.status).toBe(403);
  });

  it('is refused from a member if allowsMemberPosts is false', async () => {
    const club = await createClub({ allowsMemberPosts: false });

    const response = await (
      await addClubMember(club)
    ).post('/posts', { text: 'Hello', clubId: club.id });

    expect(response.status).toBe(403);
  });

  it('is accepted from the admin if allowsMemberPosts is false', async () => {
    const club = await createClub({ allowsMemberPosts: false });

    expect((await createPost(club.admin, { clubId: club.id })).clubName).toBe('Boxer Club');
  });

  it('can be deleted by the admin', async () => {
    const club = await createClub();
    const post = await createPost(await addClubMember(club), { clubId: club.id });

    await club.admin.delete(`/posts/${post.id}`);

    expect(await listTexts(club.admin, `/clubs/${club.id}/posts`)).toEqual([]);
  });

  it('can be deleted by its author after leaving a private club', async () => {
    const club = await createClub({ isPrivate: true });
    const author = await addClubMember(club);
    const post = await createPost(author, { clubId: club.id });
    await author.delete(`/clubs/${club.id}/membership`);

    expect((await author.delete(`/posts/${post.id}`)).status).toBe(204);
  });

  it('cannot be deleted by another member', async () => {
    const club = await createClub();
    const post = await createPost(club.admin, { clubId: club.id });

    expect((await (await addClubMember(club)).delete(`/posts/${post.id}`)).status).toBe(403);
  });
});

describe('a like', () => {
  it('counts once when repeated', async () => {
    const [post, user] = [await createPost(await createUser()), await createUser()];

    await Promise.all([user.put(`/posts/${post.id}/like`), user.put(`/posts/${post.id}/like`)]);

    expect((await user.get(`/posts/${post.id}`)).body).toMatchObject({
      isLiked: true,
      likeCount: 1,
    });
  });

  it('can be withdrawn', async () => {
    const [post, user] = [await createPost(await createUser()), await createUser()];
    await user.put(`/posts/${post.id}/like`);

    await user.delete(`/posts/${post.id}/like`);

    expect((await user.get(`/posts/${post.id}`)).body).toMatchObject({
      isLiked: false,
      likeCount: 0,
    });
  });
});
