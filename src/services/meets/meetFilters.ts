import { addDays, setHours, startOfDay, startOfISOWeek } from 'date-fns';
import { getDistanceMeters, type Coordinates } from '../../utils/geo';
import type { ListMeetsApiArg, MeetSummary, MeetType } from '../api/generated/endpoints';

export type MeetDay = 'all' | 'today' | 'weekend';
export type MeetOrder = 'time' | 'distance';

export interface MeetFilters {
  type: MeetType | undefined;
  day: MeetDay;
}

export const NO_FILTERS: MeetFilters = { type: undefined, day: 'all' };

type FilterParams = Pick<ListMeetsApiArg, 'type' | 'endsAfter' | 'startsBefore'>;

/** Friday's night meets belong to the weekend. */
const WEEKEND_START_HOUR = 17;

function getDayRange(day: Exclude<MeetDay, 'all'>, nowMs: number): [Date, Date] {
  if (day === 'today') {
    return [startOfDay(nowMs), addDays(startOfDay(nowMs), 1)];
  }
  const monday = startOfISOWeek(nowMs);
  return [setHours(addDays(monday, 4), WEEKEND_START_HOUR), addDays(monday, 7)];
}

/** Days follow the phone's calendar. */
export function getFilterParams({ type, day }: MeetFilters, nowMs: number): FilterParams {
  if (day === 'all') {
    return { type };
  }
  const [start, end] = getDayRange(day, nowMs);
  return { type, endsAfter: start.toISOString(), startsBefore: end.toISOString() };
}

export function hasActiveFilter({ type, day }: MeetFilters): boolean {
  return type !== undefined || day !== 'all';
}

/** Repeats the server's filter, so that a new filter applies at once and offline. */
export function matchesFilterParams(
  meet: MeetSummary,
  { type, endsAfter, startsBefore }: FilterParams,
): boolean {
  return (
    (!type || meet.type === type) &&
    (!endsAfter || meet.endAt > endsAfter) &&
    (!startsBefore || meet.startAt < startsBefore)
  );
}

export function sortMeets(
  meets: MeetSummary[],
  order: MeetOrder,
  origin: Coordinates,
): MeetSummary[] {
  return meets
    .map(meet => ({
      meet,
      sortKey: order === 'time' ? Date.parse(meet.startAt) : getDistanceMeters(origin, meet),
    }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ meet }) => meet);
}
