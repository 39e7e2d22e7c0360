import type { AppContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/results.ts';
import { runTransaction } from '../../db/transaction.ts';
import { roundCoordinates } from '../../geo.ts';
import { FieldError } from '../../http/errors.ts';
import { attachMedia } from '../media/media.service.ts';
import { acceptAllFollowRequests } from '../people/follows.service.ts';
import { lockUser, selectMe, updateHandle, updateProfile } from './me.queries.ts';
import type { HandleClaim, Me, ProfileChanges } from './me.schemas.ts';

export async function claimHandle(
  context: AppContext,
  userId: string,
  claim: HandleClaim,
): Promise<Me> {
  try {
    await updateHandle(context.db, userId, claim);
  } catch (error) {
    if (isConstraintViolation(error, 'users_handle_key')) {
      throw new FieldError(
        'handle',
        'handle_taken',
        `handle ${claim.handle} belongs to another user`,
        409,
      );
    }
    throw error;
  }
  if (claim.isPrivate === false) {
    await acceptAllFollowRequests(context, userId);
  }
  return selectMe(context.db, userId);
}

export async function editProfile(
  context: AppContext,
  userId: string,
  changes: ProfileChanges,
): Promise<Me> {
  await runTransaction(context.db, async transaction => {
    await lockUser(transaction, userId);
    if (changes.avatarUrl) {
      await attachMedia(transaction, {
        url: changes.avatarUrl,
        uploaderId: userId,
        recordId: userId,
        type: 'image',
      });
    }
    const me = { ...(await selectMe(transaction, userId)), ...changes };
    await updateProfile(transaction, {
      ...me,
      homeLocation: me.homeLocation && roundCoordinates(me.homeLocation),
    });
  });
  if (changes.isPrivate === false) {
    await acceptAllFollowRequests(context, userId);
  }
  return selectMe(context.db, userId);
}
