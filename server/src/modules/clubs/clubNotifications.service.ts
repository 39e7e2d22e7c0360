import type { AppContext } from '../../context.ts';
import { selectMe } from '../me/me.queries.ts';
import { notifyUsers } from '../notifications/notifications.service.ts';
import type { Club } from './clubs.schemas.ts';

export async function notifyAdminOfRequest(
  context: AppContext,
  club: Club,
  requesterId: string,
): Promise<void> {
  const requester = await selectMe(context.db, requesterId);
  await notifyUsers(context, {
    kind: 'clubs',
    actorId: requesterId,
    recipientIds: [club.adminId],
    title: club.name,
    body: `${requester.displayName} asked to join.`,
    path: `clubs/${club.id}/members`,
  });
}

/** Tells a member of a decision that `club.adminId` made. */
export async function notifyClubMember(
  context: AppContext,
  club: Club,
  memberId: string,
  body: string,
): Promise<void> {
  await notifyUsers(context, {
    kind: 'clubs',
    actorId: club.adminId,
    recipientIds: [memberId],
    title: club.name,
    body,
    path: `clubs/${club.id}`,
  });
}
