import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { addWeeks } from 'date-fns';
import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { runTransaction } from '../../db/transaction.ts';
import { insertMeet, updateMeetStatuses, updateNextMeetId, type MeetRow } from './meets.queries.ts';

/** The same local start time in the first later week that is still ahead at `now`. */
function getNextStartMs({ startAt, timeZone }: MeetRow, now: Date): number {
  let start = addWeeks(new TZDate(startAt, timeZone), 1);
  while (start < now) {
    start = addWeeks(start, 1);
  }
  return start.getTime();
}

export async function createNextOccurrence(db: Queryable, meet: MeetRow, now: Date): Promise<void> {
  const id = randomUUID();
  const startMs = getNextStartMs(meet, now);
  const durationMs = Date.parse(meet.endAt) - Date.parse(meet.startAt);
  await insertMeet(db, {
    ...meet,
    id,
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + durationMs).toISOString(),
  });
  await updateNextMeetId(db, meet.id, id);
}

/** Uses one transaction, so that a weekly meet never ends without its next occurrence. */
export async function advanceMeets({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await runTransaction(db, async transaction => {
    for (const meet of await updateMeetStatuses(transaction, now)) {
      await createNextOccurrence(transaction, meet, now);
    }
  });
}
