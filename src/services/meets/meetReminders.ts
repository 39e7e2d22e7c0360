import type { Notifier } from '../../platform/notifications';
import { formatMeetTime } from '../../utils/meetTime';
import { HOUR_MS } from '../../utils/time';
import type { MeetSummary } from '../api/generated/endpoints';

const REMINDER_ID_PREFIX = 'meet-reminder:';
const REMINDER_LEAD_MS = HOUR_MS;

function getReminderTimeMs(meet: MeetSummary): number {
  return Date.parse(meet.startAt) - REMINDER_LEAD_MS;
}

/** Schedules one reminder for each of `meets` and cancels the reminders of all other meets. */
export async function reconcileReminders(notifier: Notifier, meets: MeetSummary[]): Promise<void> {
  const meetsByReminderId = new Map(
    meets
      .filter(meet => getReminderTimeMs(meet) > Date.now())
      .map(meet => [REMINDER_ID_PREFIX + meet.id, meet]),
  );
  for (const id of await notifier.getScheduledIds()) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !meetsByReminderId.has(id)) {
      await notifier.cancelNotification(id);
    }
  }
  for (const [id, meet] of meetsByReminderId) {
    const body = `Starts at ${formatMeetTime(meet.startAt, meet.timeZone)} · ${meet.placeName}`;
    await notifier.scheduleNotification(
      { id, title: meet.title, body, path: `meets/${meet.id}` },
      getReminderTimeMs(meet),
    );
  }
}
