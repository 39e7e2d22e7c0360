import { tz } from '@date-fns/tz';
import { addHours, startOfISOWeek } from 'date-fns';
import type { AppContext } from '../../context.ts';
import { selectScore, selectTopEntries } from './leaderboard.queries.ts';
import type { Leaderboard, LeaderboardPeriod } from './spots.schemas.ts';

const ALL_TIME_START = '-infinity';
const WEEK_HOURS = 7 * 24;

/** Returns the latest Monday 00:00 UTC at or before `now`. */
export function getWeekStart(now: Date): Date {
  return new Date(startOfISOWeek(now, { in: tz('UTC') }).getTime());
}

export async function getLeaderboard(
  { db, clock }: AppContext,
  viewerId: string,
  period: LeaderboardPeriod,
): Promise<Leaderboard> {
  const weekStart = getWeekStart(clock.now());
  const periodStart = period === 'week' ? weekStart.toISOString() : ALL_TIME_START;
  return {
    items: await selectTopEntries(db, periodStart, viewerId),
    ownScore: await selectScore(db, periodStart, viewerId),
    endsAt: period === 'week' ? addHours(weekStart, WEEK_HOURS).toISOString() : null,
  };
}
