import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { endUserSessions } from '../auth/sessions.service.ts';
import { transferAdminRoles } from '../clubs/clubs.queries.ts';
import { leaveCurrentCruise } from '../cruises/cruiseAccess.service.ts';
import { purgeDeletedMedia } from '../media/media.service.ts';
import { cancelHostedMeets } from '../meets/hosting.service.ts';
import { deleteUser, updateSuspendedAt } from './account.queries.ts';

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  const { db, io, clock, logger, appleIdentity } = context;
  await leaveCurrentCruise(context, userId);
  await cancelHostedMeets(context, userId);
  const deletedUser = await runTransaction(db, async transaction => {
    await transferAdminRoles(transaction, userId);
    return deleteUser(transaction, userId);
  });
  io.in(getUserRoom(userId)).disconnectSockets(true);

  if (deletedUser?.appleRefreshToken) {
    await appleIdentity
      .revokeRefreshToken(deletedUser.appleRefreshToken, clock.now())
      .catch(error => logger.warn({ err: error }, 'Apple token revocation failed'));
  }
  await purgeDeletedMedia(context);
}

export async function suspendAccount(context: AppContext, handle: string): Promise<void> {
  const userId = await updateSuspendedAt(context.db, handle, context.clock.now());
  if (!userId) {
    throw new NotFoundError('user', handle);
  }
  await endUserSessions(context, userId);
  await leaveCurrentCruise(context, userId);
}

export async function unsuspendAccount({ db }: AppContext, handle: string): Promise<void> {
  if (!(await updateSuspendedAt(db, handle, null))) {
    throw new NotFoundError('user', handle);
  }
}
