import type { AppContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/results.ts';
import { runTransaction } from '../../db/transaction.ts';
import { roundCoordinates } from '../../geo.ts';
import { FieldError } from '../../http/errors.ts';
import { lockUser, selectMe, updateHandle, updateProfile } from './me.queries.ts';
import type { HandleClaim, Me, ProfileChanges } from './me.schemas.ts';

export async function claimHandle(
  { db }: AppContext,
  userId: string,
  claim: HandleClaim,
): Promise<Me> {
  try {
    await updateHandle(db, userId, claim);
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
  return selectMe(db, userId);
}

export function editProfile(
  { db }: AppContext,
  userId: string,
  changes: ProfileChanges,
): Promise<Me> {
  return runTransaction(db, async transaction => {
    await lockUser(transaction, userId);
    const merged = { ...(await selectMe(transaction, userId)), ...changes };
    const me = {
      ...merged,
      homeLocation: merged.homeLocation && roundCoordinates(merged.homeLocation),
    };
    await updateProfile(transaction, me);
    return me;
  });
}
