import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { buildNotBlockedSql } from '../../db/visibility.ts';
import type { Page } from '../../http/pagination.ts';
import { buildMeetVisibilitySql } from '../meets/meets.queries.ts';
import type { Message, MessageInput, MessagePageQuery, MessageParams } from './messages.schemas.ts';

/** A message whose meet is not yet resolved for a viewer. */
export interface MessageRow extends Omit<Message, 'meet'> {
  meetId: string | null;
}

const MESSAGE_COLUMNS_SQL = `id, thread_id AS "threadId", sequence, sender_id AS "senderId", text,
  media_url AS "mediaUrl", has_meet AS "hasMeet", meet_id AS "meetId", sent_at AS "sentAt",
  (SELECT summary FROM user_summaries WHERE id = sender_id) AS sender,
  (SELECT type FROM media WHERE url = media_url) AS "mediaType",
  (SELECT summary FROM media_summaries WHERE url = media_url) AS media`;

/** Appends a message. `sent_at` never decreases in a thread, even if the servers' clocks differ. */
export async function insertMessage(
  db: Queryable,
  senderId: string,
  input: MessageInput,
  now: Date,
): Promise<MessageRow> {
  const result = await db.query<MessageRow>(
    `WITH thread AS (
       UPDATE threads SET last_sequence = last_sequence + 1, active_at = greatest(active_at, $7)
       WHERE id = $2
       RETURNING last_sequence, active_at
     )
     INSERT INTO messages (id, thread_id, sender_id, text, media_url, meet_id, has_meet, sequence, sent_at)
     SELECT $1, $2, $3, nullif($4, ''), $5, $6::uuid, $6 IS NOT NULL, last_sequence, active_at
     FROM thread
     RETURNING ${MESSAGE_COLUMNS_SQL}`,
    [input.id, input.threadId, senderId, input.text, input.mediaUrl, input.meetId, now],
  );
  return getOnlyRow(result);
}

export async function selectOwnMessage(
  db: Queryable,
  senderId: string,
  { threadId, messageId }: MessageParams,
): Promise<MessageRow | undefined> {
  const { rows } = await db.query<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS_SQL} FROM messages WHERE id = $1 AND thread_id = $2 AND sender_id = $3`,
    [messageId, threadId, senderId],
  );
  return rows[0];
}

/** Returns false if the sender has no such message. */
export async function deleteOwnMessage(
  db: Queryable,
  senderId: string,
  { threadId, messageId }: MessageParams,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM messages WHERE id = $1 AND thread_id = $2 AND sender_id = $3',
    [messageId, threadId, senderId],
  );
  return rowCount === 1;
}

export async function selectMessages(
  db: Queryable,
  viewerId: string,
  threadId: string,
  { cursor, limit }: MessagePageQuery,
): Promise<Page<MessageRow>> {
  const { rows } = await db.query<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS_SQL}
     FROM messages
     WHERE thread_id = $2 AND ($3::bigint IS NULL OR sequence < $3)
       AND ${buildNotBlockedSql('$1', 'sender_id')}
     ORDER BY sequence DESC
     LIMIT $4`,
    [viewerId, threadId, cursor, limit + 1],
  );
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.sequence) : null };
}

export interface Recipient {
  userId: string;
  isMuted: boolean;
  canSeeMeet: boolean;
}

/** Returns the members who may see the message, including its sender. */
export async function selectRecipients(db: Queryable, message: MessageRow): Promise<Recipient[]> {
  const { rows } = await db.query<Recipient>(
    `SELECT user_id AS "userId", is_muted AS "isMuted",
            EXISTS (SELECT FROM meets
                    WHERE meets.id = $3 AND ${buildMeetVisibilitySql('member.user_id')}) AS "canSeeMeet"
     FROM thread_members member
     WHERE thread_id = $1 AND ${buildNotBlockedSql('$2', 'member.user_id')}`,
    [message.threadId, message.senderId, message.meetId],
  );
  return rows;
}
