import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { JsonText } from '../../http/route.ts';
import { buildMeetSummaryColumnsSql, buildMeetVisibilitySql } from './meets.queries.ts';
import type { ViewportQuery } from './meets.schemas.ts';

const MAX_VIEWPORT_MEET_COUNT = 200;
const CITY_SCALE_DEGREES = 2;

/** Returns ViewportMeets as text, because parsing and serializing 200 rows would dominate the request. */
export async function selectViewportMeets(
  db: Queryable,
  viewerId: string,
  viewport: ViewportQuery,
  now: Date,
): Promise<JsonText> {
  const crossesAntimeridian = viewport.west > viewport.east;
  const isCityScale = !crossesAntimeridian && viewport.north - viewport.south <= CITY_SCALE_DEGREES;
  const result = await db.query<{ body: string }>({
    // A prepared statement's generic plan uses the index on (lat, lng), which is slow for a wide viewport.
    name: isCityScale ? 'select_city_meets' : undefined,
    text: `WITH soonest AS (
             SELECT * FROM meets
             WHERE status <> 'ended' AND end_at >= $2
               AND lat BETWEEN $3 AND $4
               AND (lng >= $5 ${crossesAntimeridian ? 'OR' : 'AND'} lng <= $6)
               AND ($7::text IS NULL OR type = $7)
               AND ($8::timestamptz IS NULL OR end_at > $8)
               AND ($9::timestamptz IS NULL OR start_at < $9)
               AND ${buildMeetVisibilitySql('$1')}
             ORDER BY start_at, id
             LIMIT $10 + 1
           )
           SELECT json_build_object(
                    'items', coalesce(array_agg(summary), '{}'),
                    'isTruncated', (SELECT count(*) FROM soonest) > $10
                  )::text AS body
           FROM (SELECT ${buildMeetSummaryColumnsSql('$2')}
                 FROM soonest meets ORDER BY start_at, id LIMIT $10) summary`,
    values: [
      viewerId,
      now,
      viewport.south,
      viewport.north,
      viewport.west,
      viewport.east,
      viewport.type,
      viewport.endsAfter,
      viewport.startsBefore,
      MAX_VIEWPORT_MEET_COUNT,
    ],
  });
  return new JsonText(getOnlyRow(result).body);
}
