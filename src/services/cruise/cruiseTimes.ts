import { isThisYear } from 'date-fns';
import { formatDate } from '../../utils/locale';
import { formatDuration } from '../../utils/time';

export function formatCruiseDate(startedAt: string): string {
  return isThisYear(startedAt)
    ? formatDate(startedAt, { weekday: 'short', month: 'short', day: 'numeric' })
    : formatDate(startedAt, { month: 'short', day: 'numeric', year: 'numeric' });
}

export function formatCruiseDuration(startedAt: string, endedAt: string): string {
  return formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
}
