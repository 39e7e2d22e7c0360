import { differenceInCalendarDays } from 'date-fns';
import type { MeetSummary } from '../services/api/generated/endpoints';
import { formatDate } from './locale';
import { formatDuration, formatTime } from './time';
import { convertToWallClock } from './timeZone';

export type MeetSchedule = Pick<MeetSummary, 'startAt' | 'endAt' | 'timeZone'>;

export function getMeetStatus(
  { startAt, endAt, isCancelled }: MeetSchedule & { isCancelled?: boolean },
  nowMs: number,
): MeetSummary['status'] {
  if (isCancelled || nowMs > Date.parse(endAt)) {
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

/** The number of calendar days from `nowMs` to the start, in the meet's zone. */
export function getMeetDayOffset({ startAt, timeZone }: MeetSchedule, nowMs: number): number {
  return differenceInCalendarDays(
    convertToWallClock(startAt, timeZone),
    convertToWallClock(nowMs, timeZone),
  );
}

export function formatMeetDay(meet: MeetSchedule, nowMs: number): string {
  const { startAt, timeZone } = meet;
  return (
    ['Yesterday', 'Today', 'Tomorrow'][getMeetDayOffset(meet, nowMs) + 1] ??
    formatDate(startAt, { weekday: 'short', month: 'short', day: 'numeric', timeZone })
  );
}

export function formatMeetStart(meet: MeetSchedule, nowMs: number): string {
  return `${formatMeetDay(meet, nowMs)}, ${formatMeetTime(meet.startAt, meet.timeZone)}`;
}

/** As in "Today, 8:00 – 11:00 AM". */
export function formatMeetSchedule(meet: MeetSchedule, nowMs: number): string {
  const start = formatTime(meet.startAt, meet.timeZone);
  const end = formatMeetTime(meet.endAt, meet.timeZone);
  const dayPeriod = /\s[AP]M$/.exec(start)?.[0] ?? '';
  const isSameDay = getMeetDayOffset(meet, Date.parse(meet.endAt)) === 0;
  const shortStart = isSameDay && end.includes(dayPeriod) ? start.replace(dayPeriod, '') : start;
  return `${formatMeetDay(meet, nowMs)}, ${shortStart} – ${end}`;
}

export function formatMeetCountdown(
  meet: MeetSchedule & { isCancelled?: boolean },
  nowMs: number,
): string {
  switch (getMeetStatus(meet, nowMs)) {
    case 'upcoming':
      return `Starts in ${formatDuration(Date.parse(meet.startAt) - nowMs)}`;
    case 'live':
      return `Ends in ${formatDuration(Date.parse(meet.endAt) - nowMs)}`;
    case 'ended':
      return meet.isCancelled ? 'Cancelled by the host' : 'This meet has ended';
  }
}

export function formatWeeklyRepeat(start: Date | string, timeZone?: string): string {
  return `Every ${formatDate(start, { weekday: 'long', timeZone })}`;
}
