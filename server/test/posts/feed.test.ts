import { describe, expect, it, vi } from 'vitest';
import type { Page } from '../../src/http/pagination.ts';
import type { Post } from '../../src/modules/posts/posts.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { addClubMember, createClub } from '../support/clubs.ts';
import { createMeet } from '../support/meets.ts';
import { createPost, listTexts } from '../support/posts.ts';
import { createFollow } from '../support/relationships.ts';
import { clock, db } from '../support/testServer.ts';

async function createFollowee(follower: TestUser): Promise<TestUser> {
  const followee = await createUser();
  await createFollow(follower, followee);
  return followee;
}

async function listAllFeedTexts(viewer: TestUser, limit: number): Promise<string[]> {
  const texts: string[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Post> = (await viewer.get('/feed', { limit, cursor }).expect(200)).body;
    texts.push(...page.items.map(post => post.text));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return texts;
}

async function countFeedStatements(viewer: TestUser, limit: number): Promise<number> {
  const querySpy = vi.spyOn(db, 'query');
  await viewer.get('/feed', { limit }).expect(200);
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return statementCount;
}

describe('the feed', () => {
  it.each([1, 2, 30])(
    'merges own, followed and club posts newest first in pages of %i',
    async limit => {
      const [viewer, club] = [await createUser(), await createClub()];
      await addClubMember(club, viewer);
      const frequentAuthor = await createFollowee(viewer);
      const sources = [
        { author: frequentAuthor },
        { author: await createFollowee(viewer) },
        { author: club.admin, clubId: club.id },
        { author: await createFollowee(viewer) },
        { author: viewer },
        { author: frequentAuthor },
        { author: frequentAuthor },
        { author: await createFollowee(viewer) },
      ];
      for (const [index, { author, clubId }] of sources.entries()) {
        clock.advanceTime({ seconds: 1 });
        await createPost(author, { text: String(index), clubId });
      }

      expect(await listAllFeedTexts(viewer, limit)).toEqual([
        '7',
        '6',
        '5',
        '4',
        '3',
        '2',
        '1',
        '0',
      ]);
    },
  );

  it('pages through posts of the same instant without a gap or a repeat', async () => {
    const viewer = await createUser();
    for (const text of ['a', 'b', 'c', 'd']) {
      await createPost(await createFollowee(viewer), { text });
    }

    expect((await listAllFeedTexts(viewer, 1)).toSorted()).toEqual(['a', 'b', 'c', 'd']);
  });

  it("lists a followed user's post to a joined club once", async () => {
    const club = await createClub();
    const viewer = await addClubMember(club);
    await createFollow(viewer, club.admin);
    await createPost(club.admin, { text: 'Once', clubId: club.id });

    expect(await listTexts(viewer, '/feed')).toEqual(['Once']);
  });

  it("drops a club's posts when the viewer leaves it", async () => {
    const club = await createClub();
    const viewer = await addClubMember(club);
    await createPost(club.admin, { clubId: club.id });

    await viewer.delete(`/clubs/${club.id}/membership`);

    expect(await listTexts(viewer, '/feed')).toEqual([]);
  });

  it.each([1, 10])(
    'takes 2 SQL statements, with the session check, for a page of %i',
    async limit => {
      const viewer = await createUser();
      await Promise.all(Array.from({ length: limit }, () => createPost(viewer)));

      expect(await countFeedStatements(viewer, limit)).toBe(2);
    },
  );
});

it('lists a post whose linked meet starts after the year 2999 in UTC', async () => {
  const author = await createUser();
  const meet = await createMeet({
    startAt: '2999-12-31T20:00:00-10:00',
    endAt: '2999-12-31T22:00:00-10:00',
  });
  await author.post('/posts', { text: 'Save the date.', meetId: meet.id });

  expect(await listTexts(author, '/feed')).toEqual(['Save the date.']);
});
