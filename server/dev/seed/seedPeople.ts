import { subHours, subMinutes } from 'date-fns';
import {
  updateNotificationsAsRead,
  upsertNotifications,
} from '../../src/modules/notifications/notifications.queries.ts';
import { upsertBlock } from '../../src/modules/people/blocks.queries.ts';
import { buildFollowNotification } from '../../src/modules/people/followNotifications.service.ts';
import { selectMe } from '../../src/modules/me/me.queries.ts';
import { insertFollow } from '../../src/modules/people/follows.queries.ts';
import type { FollowStatus } from '../../src/modules/people/people.schemas.ts';
import { MAIN_HANDLE } from './members.ts';
import { getSeedUserId, type SeedContext } from './seedContext.ts';
import { seedImage } from './seedImage.ts';

const AVATAR_IMAGE_NAMES = {
  mei_huracan: 'supercar-lime-lakefront',
  zoe_supra: 'coupe-purple-night',
  lena_evo: 'sedan-blue-wheel',
  theo_wagon: 'wagon-green-garage',
};

const FOLLOWS: [followerHandle: string, followeeHandle: string, status: FollowStatus][] = [
  [MAIN_HANDLE, 'nina_r34', 'accepted'],
  [MAIN_HANDLE, 'elise_k', 'pending'],
  ['maya_964', 'nina_r34', 'accepted'],
  ['maya_964', 'quiet_v12', 'accepted'],
  ['marcus_gt3', 'quiet_v12', 'accepted'],
  ['kenji_86', 'nina_r34', 'pending'],
  ['zoe_supra', 'nina_r34', 'pending'],
  ['omar_z', 'nina_r34', 'pending'],
];

const NOTIFICATIONS = [
  { to: MAIN_HANDLE, from: 'dana_rs6', event: 'followed', ageMinutes: 5800, isRead: true },
  { to: MAIN_HANDLE, from: 'theo_wagon', event: 'followed', ageMinutes: 2900, isRead: true },
  { to: MAIN_HANDLE, from: 'apex_jo', event: 'followed', ageMinutes: 1500, isRead: true },
  { to: MAIN_HANDLE, from: 'nina_r34', event: 'accepted', ageMinutes: 190, isRead: false },
  { to: MAIN_HANDLE, from: 'mei_huracan', event: 'followed', ageMinutes: 25, isRead: false },
  { to: 'nina_r34', from: 'omar_z', event: 'requested', ageMinutes: 600, isRead: false },
  { to: 'nina_r34', from: 'zoe_supra', event: 'requested', ageMinutes: 130, isRead: false },
  { to: 'nina_r34', from: 'kenji_86', event: 'requested', ageMinutes: 12, isRead: false },
] as const;

async function seedAvatars(context: SeedContext): Promise<void> {
  for (const [handle, imageName] of Object.entries(AVATAR_IMAGE_NAMES)) {
    const userId = getSeedUserId(handle);
    const url = await seedImage(context, imageName, { uploaderId: userId, recordId: userId });
    await context.db.query('UPDATE users SET avatar_url = $2 WHERE id = $1', [userId, url]);
  }
}

async function seedPrivateFollows({ db, now }: SeedContext): Promise<void> {
  for (const [index, [followerHandle, followeeHandle, status]] of FOLLOWS.entries()) {
    await insertFollow(db, {
      followerId: getSeedUserId(followerHandle),
      followeeId: getSeedUserId(followeeHandle),
      status,
      createdAt: subHours(now, index + 1),
    });
  }
}

async function seedNotifications({ db, now }: SeedContext): Promise<void> {
  for (const { to, from, event, ageMinutes, isRead } of NOTIFICATIONS) {
    const actor = await selectMe(db, getSeedUserId(from));
    const content = buildFollowNotification(event, actor);
    await upsertNotifications(
      db,
      { ...content, actorId: actor.id, recipientIds: [getSeedUserId(to)] },
      subMinutes(now, ageMinutes),
    );
    if (isRead) {
      await updateNotificationsAsRead(db, getSeedUserId(to), content.path);
    }
  }
}

/** The blocked user is not one of MEMBERS, so that the block hides no other seeded record. */
async function seedBlockedUser({ db, now }: SeedContext): Promise<void> {
  const blockedId = getSeedUserId('cheap_rims_4u');
  await db.query(
    `INSERT INTO users (id, handle, display_name, created_at)
     VALUES ($1, 'cheap_rims_4u', 'Wheel Deals', $2)`,
    [blockedId, now],
  );
  await upsertBlock(db, { blockerId: getSeedUserId(MAIN_HANDLE), blockedId }, now);
}

export async function seedPeople(context: SeedContext): Promise<void> {
  await seedAvatars(context);
  await seedPrivateFollows(context);
  await seedNotifications(context);
  await seedBlockedUser(context);
}
