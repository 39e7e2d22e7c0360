import { differenceInCalendarDays } from 'date-fns';
import { toZonedTime } from 'date-fns-tz';
import type { MeetSummary } from '../services/api/generated/endpoints';
import { formatDate } from './locale';
import { formatDuration, formatTime } from './time';

export type MeetSchedule = Pick<MeetSummary, 'startAt' | 'endAt' | 'timeZone'>;

export function getMeetStatus(
  { startAt, endAt }: MeetSchedule,
  nowMs: number,
): MeetSummary['status'] {
  if (nowMs > Date.parse(endAt)) {
    return 'ended';
  }
  return nowMs >= Date.parse(startAt) ? 'live' : 'upcoming';
}

/** Formats a time in the meet's zone, and names the zone if the phone's clock reads differently. */
export function formatMeetTime(instant: string | number, timeZone: string): string {
  const time = formatTime(instant, timeZone);
  return time === formatTime(instant)
    ? time
    : formatDate(instant, { hour: 'numeric', minute: '2-digit', timeZone, timeZoneName: 'short' });
}

export function formatMeetDay({ startAt, timeZone }: MeetSchedule, nowMs: number): string {
  const dayOffset = differenceInCalendarDays(
    toZonedTime(startAt, timeZone),
    toZonedTime(nowMs, timeZone),
  );
  return (
    ['Today', 'Tomorrow'][dayOffset] ??
    formatDate(startAt, { weekday: 'short', month: 'short', day: 'numeric', timeZone })
  );
}

export function formatMeetSchedule(meet: MeetSchedule, nowMs: number): string {
  return `${formatMeetDay(meet, nowMs)}, ${formatTime(meet.startAt, meet.timeZone)} – ${formatMeetTime(meet.endAt, meet.timeZone)}`;
}

export function formatMeetCountdown(meet: MeetSchedule, nowMs: number): string {
  switch (getMeetStatus(meet, nowMs)) {
    case 'upcoming':
      return `Starts in ${formatDuration(Date.parse(meet.startAt) - nowMs)}`;
    case 'live':
      return `Ends in ${formatDuration(Date.parse(meet.endAt) - nowMs)}`;
    case 'ended':
      return 'This meet has ended';
  }
}
