import { hash as hashPassword } from '@node-rs/argon2';
import { addYears, subDays, subHours } from 'date-fns';
import { insertFollow } from '../../src/modules/people/follows.queries.ts';
import { MAIN_HANDLE, MEMBERS, PRIVATE_HANDLES, TEST_PASSWORD } from './members.ts';
import { getSeedUserId, type SeedContext } from './seedContext.ts';

export async function seedMembers({ db, now }: SeedContext): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const [index, { handle, displayName, bio }] of MEMBERS.entries()) {
    await db.query(
      `INSERT INTO users (id, email, password_hash, handle, display_name, bio, is_private,
                          premium_until, created_at, home_city, home_lat, home_lng)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'Chicago', 41.9, -87.6)`,
      [
        getSeedUserId(handle),
        `${handle}@hoodpin.test`,
        passwordHash,
        handle,
        displayName,
        bio,
        PRIVATE_HANDLES.includes(handle),
        handle === MAIN_HANDLE ? addYears(now, 1) : null,
        subDays(now, 600 - index * 15),
      ],
    );
  }

  const publicMembers = MEMBERS.filter(member => !PRIVATE_HANDLES.includes(member.handle));
  for (const [followerIndex, follower] of MEMBERS.entries()) {
    const followees = publicMembers.filter(
      (member, index) => member !== follower && (index < 6 || (index + followerIndex) % 2 === 0),
    );
    for (const [index, followee] of followees.entries()) {
      await insertFollow(db, {
        followerId: getSeedUserId(follower.handle),
        followeeId: getSeedUserId(followee.handle),
        status: 'accepted',
        createdAt: subHours(now, 30 * followerIndex + index),
      });
    }
  }
}
