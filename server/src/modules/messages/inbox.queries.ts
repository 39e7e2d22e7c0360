import { buildInstantSql } from '../../db/instants.ts';
import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { escapeLikePattern } from '../../db/search.ts';
import { buildNotBlockedSql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { buildAdminIdSql } from './members.queries.ts';
import { buildVisibleThreadsSql } from './threads.queries.ts';
import type { Thread, ThreadPageQuery, ThreadSummary } from './threads.schemas.ts';

/** A badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;

// In these fragments $1 is the viewer, and `thread` is a row of buildVisibleThreadsSql.
const UNREAD_MESSAGES_SQL = `SELECT FROM messages
  WHERE thread_id = thread.id AND sequence > thread.read_sequence
    AND sender_id <> $1 AND ${buildNotBlockedSql('$1', 'sender_id')}
  ORDER BY sequence
  LIMIT ${MAX_UNREAD_COUNT}`;

const LAST_MESSAGE_SQL = `SELECT json_build_object(
    'id', id, 'text', text, 'hasMeet', has_meet,
    'sender', (SELECT summary FROM user_summaries WHERE id = sender_id),
    'mediaType', (SELECT type FROM media WHERE url = media_url),
    'sentAt', ${buildInstantSql('sent_at')})
  FROM messages
  WHERE thread_id = thread.id AND ${buildNotBlockedSql('$1', 'sender_id')}
  ORDER BY sequence DESC
  LIMIT 1`;

const MEMBER_IDS_SQL = `SELECT user_id FROM thread_members
  WHERE thread_id = thread.id AND ${buildNotBlockedSql('$1', 'user_id')}
  ORDER BY join_order
  LIMIT ${LIMITS.groupMemberCount}`;

const NAME_SQL = `coalesce(thread.name, (SELECT name FROM clubs WHERE id = thread.club_id),
  (SELECT display_name FROM users WHERE id = other_user_id))`;

/** Joining counts as activity, so that a thread the viewer was just added to is listed first. */
const ACTIVE_AT_SQL = 'greatest(thread.active_at, thread.joined_at)';

const SUMMARY_COLUMNS_SQL = `id, kind, club_id AS "clubId", member_count AS "memberCount",
  is_muted AS "isMuted", read_sequence AS "readSequence", ${ACTIVE_AT_SQL} AS "activeAt",
  ${NAME_SQL} AS name,
  (SELECT summary FROM user_summaries WHERE id = other_user_id) AS "otherUser",
  to_json(ARRAY(${MEMBER_IDS_SQL})) AS "memberIds",
  (SELECT count(*) FROM (${UNREAD_MESSAGES_SQL}) unread) AS "unreadCount",
  (${LAST_MESSAGE_SQL}) AS "lastMessage"`;

/** A direct thread is listed from its first message on, so that merely opening one shows nothing. */
export async function selectThreads(
  db: Queryable,
  viewerId: string,
  query: ThreadPageQuery,
): Promise<Page<ThreadSummary>> {
  const { rows } = await db.query<ThreadSummary>(
    `SELECT ${SUMMARY_COLUMNS_SQL}
     FROM (${buildVisibleThreadsSql('$1')}) thread
     WHERE (kind <> 'dm' OR last_sequence > 0)
       AND ($2::timestamptz IS NULL OR (${ACTIVE_AT_SQL}, id) < ($2, $3::uuid))
       AND ($5 = '' OR ${NAME_SQL} ILIKE '%' || $5 || '%')
     ORDER BY "activeAt" DESC, id DESC
     LIMIT $4`,
    [viewerId, ...getPageParameters(query), escapeLikePattern(query.search ?? '')],
  );
  return createPage(rows, query, ({ activeAt, id }) => ({ at: activeAt, id }));
}

export async function selectVisibleThread(
  db: Queryable,
  viewerId: string,
  threadId: string,
): Promise<Thread | undefined> {
  const { rows } = await db.query<Thread>(
    `SELECT ${SUMMARY_COLUMNS_SQL},
            to_json(ARRAY(SELECT (SELECT summary FROM user_summaries WHERE id = user_id)
                          FROM (${MEMBER_IDS_SQL}) member)) AS members,
            (SELECT user_id FROM (${buildAdminIdSql('thread.id')}) admin
             WHERE kind = 'group' AND ${buildNotBlockedSql('$1', 'user_id')}) AS "adminId"
     FROM (${buildVisibleThreadsSql('$1')}) thread
     WHERE id = $2`,
    [viewerId, threadId],
  );
  return rows[0];
}

/** Counts the unread messages of the threads that are not muted. */
export async function selectUnreadMessageCount(
  db: Queryable,
  viewerId: string,
): Promise<{ unreadCount: number }> {
  const result = await db.query<{ unreadCount: number }>(
    `SELECT count(*) AS "unreadCount"
     FROM (SELECT FROM (${buildVisibleThreadsSql('$1')}) thread, LATERAL (${UNREAD_MESSAGES_SQL}) message
           WHERE NOT is_muted AND last_sequence > read_sequence
           LIMIT ${MAX_UNREAD_COUNT}) unread`,
    [viewerId],
  );
  return getOnlyRow(result);
}
