import { isThisYear } from 'date-fns';
import { formatDate } from '../../utils/locale';
import { formatDuration } from '../../utils/time';

export function formatCruiseDate(startedAt: string): string {
  const year = isThisYear(startedAt) ? undefined : 'numeric';
  return formatDate(startedAt, { weekday: 'short', month: 'short', day: 'numeric', year });
}

export function formatCruiseDuration(startedAt: string, endedAt: string): string {
  return formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
}
