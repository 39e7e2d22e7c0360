import { differenceInCalendarDays, isSameYear } from 'date-fns';
import { formatDate } from './locale';
import { joinDetails } from './text';
import { formatTime } from './time';

function formatMessageDay(instant: string, nowMs: number, weekday: 'long' | 'short'): string {
  const ageDays = Math.max(0, differenceInCalendarDays(nowMs, instant));
  if (ageDays < 7) {
    return ['Today', 'Yesterday'][ageDays] ?? formatDate(instant, { weekday });
  }
  const year = isSameYear(instant, nowMs) ? undefined : 'numeric';
  return formatDate(instant, { month: 'short', day: 'numeric', year });
}

/** As in "Yesterday · 8:05 PM". */
export function formatMessageTime(instant: string, nowMs: number): string {
  return joinDetails(formatMessageDay(instant, nowMs, 'long'), formatTime(instant));
}

/** The time for today, and otherwise the day. */
export function formatThreadTime(instant: string, nowMs: number): string {
  return differenceInCalendarDays(nowMs, instant) > 0
    ? formatMessageDay(instant, nowMs, 'short')
    : formatTime(instant);
}
