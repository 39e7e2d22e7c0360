import type { AppContext } from '../../context.ts';
import { selectCruiseState } from './cruises.queries.ts';
import { selectCurrentCruiseId } from './members.queries.ts';
import { leaveCruise, removeMember } from './members.service.ts';

// Each function opens its own transaction, so call it outside any other.

/** Call it after the block's commit. A lead who blocks removes the member; anyone else leaves. */
export async function separateBlockedUsers(
  context: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const cruiseId = await selectCurrentCruiseId(context.db, blockerId);
  const cruise = cruiseId ? await selectCruiseState(context.db, cruiseId) : undefined;
  if (!cruise?.memberIds.includes(blockedId)) {
    return;
  }
  if (cruise.leadId === blockerId) {
    await removeMember(context, blockerId, { cruiseId: cruise.id, userId: blockedId });
  } else {
    await leaveCruise(context, { cruiseId: cruise.id, userId: blockerId });
  }
}

/** Call it when an account is deleted or suspended, so that the lead passes on. */
export async function leaveCurrentCruise(context: AppContext, userId: string): Promise<void> {
  const cruiseId = await selectCurrentCruiseId(context.db, userId);
  if (cruiseId) {
    await leaveCruise(context, { cruiseId, userId });
  }
}
