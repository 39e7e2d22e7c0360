import type { MeetSummary } from '../../services/api/generated/endpoints';
import type { AppThunk } from '../store';
import { resolveDirectThreadId } from './directThreads';
import { queueMessage } from './outgoingMessages';

interface MeetShare {
  meet: MeetSummary;
  note: string;
  threadIds: string[];
  userIds: string[];
}

/** Queues one card for each chosen thread and user, and returns the number of threads. */
export function shareMeet({
  meet,
  note,
  threadIds,
  userIds,
}: MeetShare): AppThunk<Promise<number>> {
  return async dispatch => {
    const directThreadIds = await Promise.all(
      userIds.map(userId => dispatch(resolveDirectThreadId(userId))),
    );
    const distinctThreadIds = new Set([...threadIds, ...directThreadIds]);
    const text = note.trim() || undefined;
    distinctThreadIds.forEach(threadId => dispatch(queueMessage(threadId, { meet, text })));
    return distinctThreadIds.size;
  };
}
