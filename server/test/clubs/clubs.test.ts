import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Club } from '../../src/modules/clubs/clubs.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { addClubMember, createClub, createClubRequester } from '../support/clubs.ts';
import { createPost } from '../support/posts.ts';
import { createBlock } from '../support/relationships.ts';

async function listClubNames(
  viewer: TestUser,
  path: string,
  query: object = {},
): Promise<string[]> {
  return (await viewer.get(path, query).expect(200)).body.items.map((club: Club) => club.name);
}

describe('a club', () => {
  it('starts with its creator as admin and only member', async () => {
    expect(await createClub()).toMatchObject({ membership: 'admin', memberCount: 1 });
  });

  it.each([0, 121])('cannot have a name of %i characters', async length => {
    const response = await (await createUser()).post('/clubs', { name: 'a'.repeat(length) });

    expect(response.status).toBe(422);
  });

  it('is created once by a repeated request', async () => {
    const [admin, id] = [await createUser(), randomUUID()];

    await Promise.all([createClub({ id }, admin), createClub({ id }, admin)]);

    expect(await listClubNames(admin, '/me/clubs')).toEqual(['Boxer Club']);
  });

  it("cannot be created with the id of another user's club", async () => {
    const { id } = await createClub();

    expect((await (await createUser()).post('/clubs', { id, name: 'Mine' })).status).toBe(403);
  });

  it('keeps the fields that an edit omits', async () => {
    const club = await createClub({ isPrivate: true, description: 'Flat fours' });

    const response = await club.admin.patch(`/clubs/${club.id}`, { name: 'Rumble' });

    expect(response.body).toMatchObject({
      name: 'Rumble',
      description: 'Flat fours',
      isPrivate: true,
    });
  });

  it.each(['patch', 'delete'] as const)('refuses a %s by a member', async method => {
    const club = await createClub();
    const member = await addClubMember(club);

    expect((await member[method](`/clubs/${club.id}`)).body.code).toBe('not_club_admin');
  });

  it('is deleted with its posts', async () => {
    const club = await createClub({ isPrivate: true });
    const post = await createPost(club.admin, { clubId: club.id });

    await club.admin.delete(`/clubs/${club.id}`).expect(204);

    expect((await club.admin.get(`/posts/${post.id}`)).status).toBe(404);
  });

  it("is among a requester's own clubs", async () => {
    const requester = await createClubRequester(await createClub({ isPrivate: true }));

    expect((await requester.get('/me/clubs')).body.items).toMatchObject([
      { membership: 'pending' },
    ]);
  });
});

describe('club search', () => {
  it('matches a part of the description in any case', async () => {
    await createClub({ name: 'Triangles', description: 'Rotary engines' });

    expect(await listClubNames(await createUser(), '/clubs', { search: 'ROTAR' })).toEqual([
      'Triangles',
    ]);
  });

  it('treats a wildcard as text', async () => {
    await createClub({ name: '100% Stock' });
    await createClub({ name: '1000 Horsepower' });

    expect(await listClubNames(await createUser(), '/clubs', { search: '100%' })).toEqual([
      '100% Stock',
    ]);
  });

  it('continues with the smaller club on the second page', async () => {
    await createClub({ name: 'Small wagons' });
    const viewer = await addClubMember(await createClub({ name: 'Large wagons' }));
    const query = { search: 'wagons', limit: 1 };
    const cursor = (await viewer.get('/clubs', query)).body.nextCursor;

    expect(await listClubNames(viewer, '/clubs', { ...query, cursor })).toEqual(['Small wagons']);
  });

  it('rejects a malformed cursor', async () => {
    expect((await (await createUser()).get('/clubs', { cursor: 'x_y' })).status).toBe(422);
  });

  it('omits a club whose admin blocked the viewer', async () => {
    const [club, viewer] = [await createClub({ name: 'Kei cars' }), await createUser()];
    await createBlock(club.admin, viewer);

    expect(await listClubNames(viewer, '/clubs', { search: 'kei' })).toEqual([]);
  });
});
