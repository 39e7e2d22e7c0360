import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CHICAGO_VIEWPORT } from '../support/meets.ts';
import { createHttpProbe, createSocketProbe, type Probe } from './probes.ts';
import { createScenario, type Scenario } from './scenario.ts';

const OWNER = ['owner'];
const FOLLOWERS = ['owner', 'follower'];
const MEMBERS = ['owner', 'follower', 'pendingFollower', 'stranger'];
const OTHER_MEMBERS = ['follower', 'pendingFollower', 'stranger'];

interface VisibilityRule {
  /** The viewers who see the records, by the owner's profile setting. All others must not. */
  expectedViewers: { private: string[]; public: string[] };
  records: Record<string, (scenario: Scenario) => Probe>;
}

const RULES: VisibilityRule[] = [
  {
    expectedViewers: { private: FOLLOWERS, public: MEMBERS },
    records: {
      'home city': ({ owner }) => createHttpProbe(`/users/${owner.id}`, 'Evanston'),
      followers: ({ owner, host }) => createHttpProbe(`/users/${owner.id}/followers`, host.id),
      following: ({ owner, host }) => createHttpProbe(`/users/${owner.id}/following`, host.id),
      car: ({ car }) => createHttpProbe(`/cars/${car.id}`, car.id),
      'car list': ({ owner, car }) => createHttpProbe(`/users/${owner.id}/cars`, car.id),
      meet: ({ meet }) => createHttpProbe(`/meets/${meet.id}`, meet.id),
      'map pin': ({ meet }) => createHttpProbe('/meets', meet.id, CHICAGO_VIEWPORT),
      'meet room': ({ meet }) => createSocketProbe('meet:join', { meetId: meet.id }),
      RSVP: ({ hostMeet, owner }) => createHttpProbe(`/meets/${hostMeet.id}/rsvps`, owner.id),
      'check-in': ({ hostMeet, owner }) =>
        createHttpProbe(`/meets/${hostMeet.id}/check-ins`, owner.id),
      post: ({ post }) => createHttpProbe(`/posts/${post.id}`, post.id),
      'post list': ({ owner, post }) => createHttpProbe(`/users/${owner.id}/posts`, post.id),
      comments: ({ post, comment }) => createHttpProbe(`/posts/${post.id}/comments`, comment.id),
      recap: ({ hostMeet, recap }) => createHttpProbe(`/meets/${hostMeet.id}/posts`, recap.id),
      'club post': ({ club, clubPost }) => createHttpProbe(`/clubs/${club.id}/posts`, clubPost.id),
      'spot list': ({ owner, spot }) => createHttpProbe(`/users/${owner.id}/spots`, spot.id),
      collection: ({ owner, spot }) =>
        createHttpProbe(`/users/${owner.id}/collection`, spot.photoUrl),
      'leaderboard name': ({ owner }) =>
        createHttpProbe('/leaderboard', owner.id, { period: 'all' }),
    },
  },
  {
    expectedViewers: { private: MEMBERS, public: MEMBERS },
    records: {
      profile: ({ owner }) => createHttpProbe(`/users/${owner.id}`, owner.handle),
      'public meet': ({ publicMeet }) => createHttpProbe(`/meets/${publicMeet.id}`, publicMeet.id),
      'public meet room': ({ publicMeet }) =>
        createSocketProbe('meet:join', { meetId: publicMeet.id }),
      'group message': ({ groupMessage }) =>
        createHttpProbe(`/threads/${groupMessage.threadId}/messages`, groupMessage.id),
    },
  },
  {
    expectedViewers: { private: OTHER_MEMBERS, public: OTHER_MEMBERS },
    records: {
      'search result': ({ owner }) => createHttpProbe('/users', owner.id, { search: owner.handle }),
    },
  },
  {
    expectedViewers: { private: FOLLOWERS, public: FOLLOWERS },
    records: {
      'feed entry': ({ post }) => createHttpProbe('/feed', post.id),
      'followers meet': ({ followersMeet }) =>
        createHttpProbe(`/meets/${followersMeet.id}`, followersMeet.id),
      'followers meet room': ({ followersMeet }) =>
        createSocketProbe('meet:join', { meetId: followersMeet.id }),
    },
  },
  {
    expectedViewers: { private: OWNER, public: OWNER },
    records: {
      'mod price': ({ car }) => createHttpProbe(`/cars/${car.id}`, '987654321'),
      'exact spot location': ({ owner, spot }) =>
        createHttpProbe(`/users/${owner.id}/spots`, String(spot.lat)),
      'assistant history': ({ car }) => createHttpProbe(`/cars/${car.id}/assistant`, 'items'),
      cruise: ({ cruise }) => createHttpProbe(`/cruises/${cruise.id}`, cruise.id),
      'cruise positions': ({ cruise }) => createSocketProbe('cruise:join', { cruiseId: cruise.id }),
      'direct message': ({ directMessage }) =>
        createHttpProbe(`/threads/${directMessage.threadId}/messages`, directMessage.id),
      'direct thread': ({ directMessage: { threadId } }) =>
        createSocketProbe('message:send', { id: randomUUID(), threadId, text: 'Hello' }),
    },
  },
];

async function listViewersWithAccess({ viewers }: Scenario, probe: Probe): Promise<string[]> {
  const results = await Promise.all(Object.values(viewers).map(probe));
  return Object.keys(viewers).filter((_name, index) => results[index]);
}

describe.each(['private', 'public'] as const)('a %s user', setting => {
  // Created inside the first test, because the sockets that it opens close when a test ends.
  let scenario: Scenario | undefined;

  for (const { expectedViewers, records } of RULES) {
    const expected = expectedViewers[setting];
    it.each(Object.entries(records))(`%s: ${expected.join(', ')}`, async (_name, createProbe) => {
      scenario ??= await createScenario(setting === 'private');

      expect(await listViewersWithAccess(scenario, createProbe(scenario))).toEqual(expected);
    });
  }
});
