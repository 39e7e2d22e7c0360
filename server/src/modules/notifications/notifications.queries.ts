import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { buildNotBlockedSql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import type {
  InboxNotification,
  NotificationContent,
  NotificationOptions,
} from './notifications.schemas.ts';

/** The badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;

export interface NewNotification extends NotificationContent {
  actorId: string;
  recipientIds: string[];
}

/** Returns the notified users: not the actor, nobody blocked, and nobody who muted the kind. */
export async function upsertNotifications(
  db: Queryable,
  notification: NewNotification,
  now: Date,
): Promise<string[]> {
  const { rows } = await db.query<{ userId: string }>(
    `INSERT INTO notifications (user_id, actor_id, kind, title, body, path, created_at)
     SELECT id, $1, $3, $4, $5, $6, $7
     FROM users
     WHERE id = ANY ($2) AND id <> $1 AND $3 <> ALL (muted_notification_kinds)
       AND ${buildNotBlockedSql('$1', 'users.id')}
     ORDER BY id FOR KEY SHARE
     ON CONFLICT (user_id, path, kind, actor_id)
       DO UPDATE SET title = $4, body = $5, created_at = $7, is_read = false
     RETURNING user_id AS "userId"`,
    [
      notification.actorId,
      notification.recipientIds,
      notification.kind,
      notification.title,
      notification.body,
      notification.path,
      now,
    ],
  );
  return rows.map(row => row.userId);
}

export async function selectNotifications(
  db: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<InboxNotification>> {
  const { rows } = await db.query<InboxNotification>(
    `SELECT id, kind, title, body, path, is_read AS "isRead", created_at AS "createdAt",
            (SELECT summary FROM user_summaries WHERE id = actor_id) AS actor
     FROM notifications
     WHERE user_id = $1 AND ${buildNotBlockedSql('$1', 'actor_id')}
       AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [userId, ...getPageParameters(query)],
  );
  return createPage(rows, query, ({ createdAt, id }) => ({ at: createdAt, id }));
}

export async function selectUnreadCount(
  db: Queryable,
  userId: string,
): Promise<{ unreadCount: number }> {
  const result = await db.query<{ unreadCount: number }>(
    `SELECT count(*) AS "unreadCount"
     FROM (SELECT FROM notifications
           WHERE user_id = $1 AND NOT is_read AND ${buildNotBlockedSql('$1', 'actor_id')}
           ORDER BY created_at DESC
           LIMIT $2) unread`,
    [userId, MAX_UNREAD_COUNT],
  );
  return getOnlyRow(result);
}

/** Marks the notifications about `path` as read, or all of them without it. */
export async function updateNotificationsAsRead(
  db: Queryable,
  userId: string,
  path?: string,
): Promise<void> {
  await db.query(
    `UPDATE notifications SET is_read = true
     WHERE user_id = $1 AND NOT is_read AND ($2::text IS NULL OR path = $2)`,
    [userId, path],
  );
}

/** Deletes a user's notifications about `path`: those of `actorId`, or all of them without it. */
export async function deleteNotifications(
  db: Queryable,
  filter: { userId: string; path: string; actorId?: string },
): Promise<void> {
  await db.query(
    `DELETE FROM notifications
     WHERE user_id = $1 AND path = $2 AND ($3::uuid IS NULL OR actor_id = $3)`,
    [filter.userId, filter.path, filter.actorId],
  );
}

export async function selectNotificationOptions(
  db: Queryable,
  userId: string,
): Promise<NotificationOptions> {
  return getOnlyRow(
    await db.query<NotificationOptions>(
      'SELECT muted_notification_kinds AS "mutedKinds" FROM users WHERE id = $1',
      [userId],
    ),
  );
}

export async function updateNotificationOptions(
  db: Queryable,
  userId: string,
  options: NotificationOptions,
): Promise<void> {
  await db.query('UPDATE users SET muted_notification_kinds = $2 WHERE id = $1', [
    userId,
    options.mutedKinds,
  ]);
}
