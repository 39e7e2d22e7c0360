import type { TestUser } from './clients.ts';
import { clock, db } from './testServer.ts';

export async function createFollow(
  follower: TestUser,
  followee: TestUser,
  status = 'accepted',
): Promise<void> {
  await db.query(
    'INSERT INTO follows (follower_id, followee_id, status, created_at) VALUES ($1, $2, $3, $4)',
    [follower.id, followee.id, status, clock.now()],
  );
}

export async function createBlock(blocker: TestUser, blocked: TestUser): Promise<void> {
  await db.query('INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)', [
    blocker.id,
    blocked.id,
    clock.now(),
  ]);
}
