import type { AppContext } from '../../context.ts';
import { HttpError, NotFoundError } from '../../http/errors.ts';
import { selectVisibleMeet } from './meets.queries.ts';
import type { Meet } from './meets.schemas.ts';

export function assertNotEnded(meet: Meet): void {
  if (meet.isCancelled) {
    throw new HttpError(422, 'meet_cancelled', `meet ${meet.id} is cancelled`);
  }
  if (meet.status === 'ended') {
    throw new HttpError(422, 'meet_ended', `meet ${meet.id} ended at ${meet.endAt}`);
  }
}

export async function getMeet(
  { db, clock }: AppContext,
  viewerId: string,
  meetId: string,
): Promise<Meet> {
  const meet = await selectVisibleMeet(db, viewerId, meetId, clock.now());
  if (!meet) {
    throw new NotFoundError('meet', meetId);
  }
  return meet;
}
