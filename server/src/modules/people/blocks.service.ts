import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { endBlockedMemberships } from '../clubs/clubMembers.service.ts';
import { separateBlockedUsers } from '../cruises/cruiseAccess.service.ts';
import { withdrawAttendanceBetween } from '../meets/attendance.queries.ts';
import { revalidateMeetRooms } from '../meets/meetAccess.service.ts';
import { upsertBlock, type BlockKey } from './blocks.queries.ts';
import { deleteRequestNotifications } from './followNotifications.service.ts';
import { deleteFollow } from './follows.queries.ts';
import { lockUserPair } from './people.queries.ts';
import { assertDifferentUsers } from './people.service.ts';

export async function blockUser(context: AppContext, key: BlockKey): Promise<void> {
  const { blockerId, blockedId } = key;
  assertDifferentUsers(blockerId, blockedId);

  await runTransaction(context.db, async transaction => {
    await lockUserPair(transaction, [blockerId, blockedId]);
    if (!(await upsertBlock(transaction, key, context.clock.now()))) {
      throw new NotFoundError('user', blockedId);
    }
    const followKeys = [
      { followerId: blockerId, followeeId: blockedId },
      { followerId: blockedId, followeeId: blockerId },
    ];
    for (const followKey of followKeys) {
      await deleteFollow(transaction, followKey);
      await deleteRequestNotifications(transaction, followKey);
    }
    // The block hides the meet, so its attendee could no longer withdraw or check out.
    await withdrawAttendanceBetween(transaction, [blockerId, blockedId], context.clock.now());
  });

  await revalidateMeetRooms(context, blockerId);
  await revalidateMeetRooms(context, blockedId);
  await endBlockedMemberships(context, [blockerId, blockedId]);
  await separateBlockedUsers(context, blockerId, blockedId);
}
