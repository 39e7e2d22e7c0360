import { format, parseISO } from 'date-fns';
import { formatDate } from './locale';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the phone's calendar date at `date`, as YYYY-MM-DD. */
export function getCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats a YYYY-MM-DD date. The result is the same day in every time zone. */
export function formatCalendarDate(
  calendarDate: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatDate(parseISO(`${calendarDate}T12:00:00Z`), { ...options, timeZone: 'UTC' });
}

export function formatTime(instant: Date | string | number, timeZone?: string): string {
  return formatDate(instant, { hour: 'numeric', minute: '2-digit', timeZone });
}

export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 48) {
    return `${Math.round(hours / 24)} days`;
  }
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Describes how long ago `instant` was, as in "5 min" or "2 d". */
export function formatAge(instant: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(instant);
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h`;
  }
  if (ageMs < 7 * DAY_MS) {
    return `${Math.floor(ageMs / DAY_MS)} d`;
  }
  return formatDate(instant, {
    month: 'short',
    day: 'numeric',
    year: ageMs > 300 * DAY_MS ? 'numeric' : undefined,
  });
}
