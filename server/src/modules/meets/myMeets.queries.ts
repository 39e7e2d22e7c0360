import type { Queryable } from '../../db/pool.ts';
import { createPage, getPageParameters, type Page } from '../../http/pagination.ts';
import { buildMeetSummaryColumnsSql, buildMeetVisibilitySql } from './meets.queries.ts';
import type { MeetSummary, MyMeetsQuery } from './meets.schemas.ts';

const JOINED_IDS = `SELECT meet_id FROM rsvps WHERE user_id = $1
                    UNION ALL SELECT meet_id FROM check_ins WHERE user_id = $1`;

const LIST_CONDITIONS: Record<MyMeetsQuery['list'], string> = {
  going: `id = ANY (ARRAY(${JOINED_IDS}))`,
  hosting: 'host_id = $1',
  history: `(host_id = $1 OR id = ANY (ARRAY(${JOINED_IDS})))`,
};

/** The bounds on status and start_at repeat the one on end_at, so that an index can skip past meets. */
const IS_CURRENT = `end_at >= $2 AND status <> 'ended' AND start_at >= $2::timestamptz - interval '24 hours'`;
const IS_PAST = '(is_cancelled OR end_at < $2)';

export async function selectMyMeets(
  db: Queryable,
  userId: string,
  query: MyMeetsQuery,
  now: Date,
): Promise<Page<MeetSummary>> {
  const isHistory = query.list === 'history';
  const [comparison, direction] = isHistory ? ['<', 'DESC'] : ['>', 'ASC'];
  const { rows } = await db.query<MeetSummary>(
    `SELECT ${buildMeetSummaryColumnsSql('$2')}
     FROM (SELECT * FROM meets
           WHERE ${LIST_CONDITIONS[query.list]}
             AND ${isHistory ? IS_PAST : IS_CURRENT}
             AND ${buildMeetVisibilitySql('$1')}
             AND ($3::timestamptz IS NULL OR (start_at, id) ${comparison} ($3, $4::uuid))
           ORDER BY start_at ${direction}, id ${direction}
           LIMIT $5) meets
     ORDER BY start_at ${direction}, id ${direction}`,
    [userId, now, ...getPageParameters(query)],
  );
  return createPage(rows, query, ({ startAt, id }) => ({ at: startAt, id }));
}

/** Returns the host's meets that have not ended. */
export async function selectHostedMeetIds(
  db: Queryable,
  hostId: string,
  now: Date,
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT id FROM meets WHERE host_id = $1 AND status <> 'ended' AND end_at >= $2`,
    [hostId, now],
  );
  return rows.map(row => row.id);
}
