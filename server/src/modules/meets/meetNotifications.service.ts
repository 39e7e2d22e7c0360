import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import type { AppContext } from '../../context.ts';
import { notifyUsers } from '../notifications/notifications.service.ts';
import { selectRsvpUserIds } from './attendance.queries.ts';
import type { Meet } from './meets.schemas.ts';

async function notifyRsvps(context: AppContext, meet: Meet, body: string): Promise<void> {
  await notifyUsers(context, {
    actorId: meet.hostId,
    recipientIds: await selectRsvpUserIds(context.db, meet.id),
    kind: 'meets',
    title: meet.title,
    body,
    path: `meets/${meet.id}`,
  });
}

function formatSchedule({ startAt, endAt, timeZone }: Meet): string {
  const start = format(new TZDate(startAt, timeZone), 'EEE, MMM d, h:mm a');
  return `${start} – ${format(new TZDate(endAt, timeZone), 'h:mm a')}`;
}

/** Sends nothing unless the time or the place differs. */
export async function notifyOfEdit(context: AppContext, stored: Meet, edited: Meet): Promise<void> {
  const hasChanged = (field: keyof Meet): boolean => stored[field] !== edited[field];
  const sentences: string[] = [];
  if (hasChanged('startAt') || hasChanged('endAt')) {
    sentences.push(`New time: ${formatSchedule(edited)}.`);
  }
  if (hasChanged('lat') || hasChanged('lng') || hasChanged('placeName')) {
    sentences.push(`New place: ${edited.placeName}.`);
  }
  if (sentences.length > 0) {
    await notifyRsvps(context, edited, sentences.join(' '));
  }
}

export async function notifyOfCancellation(context: AppContext, meet: Meet): Promise<void> {
  const body = meet.nextMeetId
    ? "Cancelled this week. It's back on the week after."
    : 'This meet was cancelled.';
  await notifyRsvps(context, meet, body);
}
