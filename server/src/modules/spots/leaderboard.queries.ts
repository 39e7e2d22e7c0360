import type { Queryable } from '../../db/pool.ts';
import { buildVisibilitySql } from '../../db/visibility.ts';
import type { LeaderboardEntry, Score } from './spots.schemas.ts';

const ENTRY_COUNT = 100;

/** The scores that have a rank in the period that starts at $1. */
const RANKED_SCORES_SQL = `
  SELECT user_id, points FROM leaderboard_scores
  WHERE period_start = $1 AND points > 0
    AND user_id NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)`;

export async function selectTopEntries(
  db: Queryable,
  periodStart: string,
  viewerId: string,
): Promise<LeaderboardEntry[]> {
  const isVisibleSql = buildVisibilitySql({ viewerId: '$2', ownerId: 'top_scores.user_id' });
  const { rows } = await db.query<LeaderboardEntry>(
    `SELECT rank() OVER (ORDER BY points DESC) AS rank, points,
            CASE WHEN ${isVisibleSql}
                 THEN (SELECT summary FROM user_summaries WHERE id = user_id) END AS "user"
     FROM (${RANKED_SCORES_SQL} ORDER BY points DESC, user_id LIMIT $3) top_scores
     ORDER BY points DESC, user_id`,
    [periodStart, viewerId, ENTRY_COUNT],
  );
  return rows;
}

export async function selectScore(
  db: Queryable,
  periodStart: string,
  userId: string,
): Promise<Score> {
  const { rows } = await db.query<Score>(
    `SELECT points,
            (SELECT count(*) + 1 FROM (${RANKED_SCORES_SQL}) other
             WHERE other.points > own.points) AS rank
     FROM (${RANKED_SCORES_SQL}) own
     WHERE user_id = $2`,
    [periodStart, userId],
  );
  return rows[0] ?? { rank: null, points: 0 };
}
