import { anonymousClient, createUser, type TestUser } from '../support/clients.ts';
import { addClubMember, createClub } from '../support/clubs.ts';
import { createCruise } from '../support/cruises.ts';
import { createCar, createMod } from '../support/garage.ts';
import { createMeet } from '../support/meets.ts';
import { createDirectThread, createGroup, sendMessage } from '../support/messages.ts';
import { createComment, createPost } from '../support/posts.ts';
import { createFollow } from '../support/relationships.ts';
import { createSpot } from '../support/spots.ts';

async function createOwnRecords(owner: TestUser) {
  const car = await createCar(owner);
  await createMod(owner, car.id, { priceCents: 987654321 });
  await owner.patch('/me', { homeCity: 'Evanston' }).expect(200);
  const post = await createPost(owner);
  return {
    car,
    post,
    comment: await createComment(owner, post.id),
    meet: await createMeet({}, owner),
    followersMeet: await createMeet({ visibility: 'followers' }, owner),
    publicMeet: await createMeet({ visibility: 'public' }, owner),
    cruise: await createCruise(owner),
    spot: await createSpot(owner),
  };
}

/** The owner's records in the meet, club and chats of `host`, which `members` can open too. */
async function createSharedRecords(owner: TestUser, host: TestUser, members: TestUser[]) {
  const hostMeet = await createMeet({}, host);
  await owner.put(`/meets/${hostMeet.id}/rsvp`).expect(200);
  await owner
    .post(`/meets/${hostMeet.id}/check-in`, { lat: hostMeet.lat, lng: hostMeet.lng })
    .expect(200);

  const club = await createClub({}, host);
  for (const member of [owner, ...members]) {
    await addClubMember(club, member);
  }
  const group = await createGroup(host, [owner, ...members]);
  return {
    hostMeet,
    club,
    recap: await createPost(owner, { meetId: hostMeet.id }),
    clubPost: await createPost(owner, { clubId: club.id }),
    groupMessage: await sendMessage(owner, group.id),
    directMessage: await sendMessage(owner, (await createDirectThread(owner, host)).id),
  };
}

/** One owner with a record of each kind, and a viewer in each relationship to the owner. */
export async function createScenario(isPrivate: boolean) {
  const owner = await createUser({ isPrivate });
  const [host, follower, pendingFollower, stranger, blocked] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
    createUser(),
    createUser(),
  ]);
  const records = {
    ...(await createOwnRecords(owner)),
    ...(await createSharedRecords(owner, host, [follower, pendingFollower, stranger, blocked])),
  };
  await createFollow(owner, host);
  await createFollow(host, owner);
  await createFollow(follower, owner);
  await createFollow(pendingFollower, owner, 'pending');
  await createFollow(blocked, owner);
  await owner.put(`/users/${blocked.id}/block`).expect(204);

  const viewers = {
    owner,
    follower,
    pendingFollower,
    stranger,
    blocked,
    signedOut: anonymousClient,
  };
  return { ...records, owner, host, viewers };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
