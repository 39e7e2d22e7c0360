import { beforeAll, describe, expect, it } from 'vitest';
import type { Post } from '../../src/modules/posts/posts.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { addClubMember, createClub, type TestClub } from '../support/clubs.ts';
import { createMeet } from '../support/meets.ts';
import { createPost } from '../support/posts.ts';
import { createBlock, createFollow } from '../support/relationships.ts';

interface Participants {
  viewer: TestUser;
  author: TestUser;
  club: TestClub;
}

const RELATIONS = {
  stranger: async () => {},
  follower: ({ viewer, author }) => createFollow(viewer, author),
  'pending follower': ({ viewer, author }) => createFollow(viewer, author, 'pending'),
  blocked: ({ viewer, author }) => createBlock(author, viewer),
  blocker: ({ viewer, author }) => createBlock(viewer, author),
  member: ({ viewer, club }) => addClubMember(club, viewer),
  'pending member': ({ viewer, club }) => viewer.put(`/clubs/${club.id}/membership`),
  removed: ({ viewer, club }) => club.admin.delete(`/clubs/${club.id}/members/${viewer.id}`),
} satisfies Record<string, (participants: Participants) => Promise<unknown>>;

type Scenario = [
  profile: 'public' | 'private',
  audience: 'followers' | 'a public club' | 'a private club',
  relations: (keyof typeof RELATIONS)[],
  expected: 'in feed' | 'visible' | 'hidden',
];

const SCENARIOS: Scenario[] = [
  ['public', 'followers', ['stranger'], 'visible'],
  ['public', 'followers', ['follower'], 'in feed'],
  ['public', 'followers', ['follower', 'blocked'], 'hidden'],
  ['public', 'followers', ['blocker'], 'hidden'],
  ['private', 'followers', ['stranger'], 'hidden'],
  ['private', 'followers', ['pending follower'], 'hidden'],
  ['private', 'followers', ['follower'], 'in feed'],
  ['public', 'a public club', ['stranger'], 'visible'],
  ['public', 'a public club', ['member'], 'in feed'],
  ['public', 'a public club', ['member', 'blocked'], 'hidden'],
  ['private', 'a public club', ['member'], 'hidden'],
  ['private', 'a public club', ['member', 'follower'], 'in feed'],
  ['public', 'a private club', ['follower'], 'hidden'],
  ['public', 'a private club', ['pending member'], 'hidden'],
  ['public', 'a private club', ['member'], 'in feed'],
  ['public', 'a private club', ['member', 'removed'], 'hidden'],
];

describe.each(SCENARIOS)(
  "a %s user's post to %s, for %j, is %s",
  (profile, audience, relations, expected) => {
    const isVisible = expected !== 'hidden';
    let viewer: TestUser;
    let post: Post;

    async function isPostListed(path: string): Promise<boolean> {
      const response = await viewer.get(path);
      expect(response.status).toBeLessThan(500);
      return response.ok && response.body.items.some((item: Post) => item.id === post.id);
    }

    beforeAll(async () => {
      viewer = await createUser();
      const club = await createClub({ isPrivate: audience === 'a private club' });
      const author = await addClubMember(
        club,
        await createUser({ isPrivate: profile === 'private' }),
      );
      post = await createPost(author, {
        clubId: audience === 'followers' ? null : club.id,
        meetId: (await createMeet()).id,
      });
      for (const relation of relations) {
        await RELATIONS[relation]({ viewer, author, club });
      }
    });

    it('by its id', async () => {
      expect((await viewer.get(`/posts/${post.id}`)).status).toBe(isVisible ? 200 : 404);
    });

    it('in the feed', async () => {
      expect(await isPostListed('/feed')).toBe(expected === 'in feed');
    });

    it('on the profile', async () => {
      expect(await isPostListed(`/users/${post.authorId}/posts`)).toBe(isVisible);
    });

    it('on the meet', async () => {
      expect(await isPostListed(`/meets/${post.meetId}/posts`)).toBe(isVisible);
    });

    if (audience !== 'followers') {
      it('in the club', async () => {
        expect(await isPostListed(`/clubs/${post.clubId}/posts`)).toBe(isVisible);
      });
    }

    it('when listing its comments', async () => {
      expect((await viewer.get(`/posts/${post.id}/comments`)).status).toBe(isVisible ? 200 : 404);
    });

    it('when commenting', async () => {
      const response = await viewer.post(`/posts/${post.id}/comments`, { text: 'Nice' });

      expect(response.status).toBe(isVisible ? 201 : 404);
    });

    it('when liking', async () => {
      expect((await viewer.put(`/posts/${post.id}/like`)).status).toBe(isVisible ? 204 : 404);
    });
  },
);
