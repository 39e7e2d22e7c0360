import type { Queryable } from '../../db/pool.ts';
import type { Media } from './media.schemas.ts';

export interface MediaAttachment {
  url: string;
  uploaderId: string;
  recordId: string;
  /** Set where the record accepts only one type. */
  type?: Media['type'];
}

export async function insertMedia(
  db: Queryable,
  media: Media,
  uploaderId: string,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO media (url, type, width, height, duration_seconds, uploader_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [media.url, media.type, media.width, media.height, media.durationSeconds, uploaderId, now],
  );
}

export async function updateMediaRecordId(
  db: Queryable,
  attachment: MediaAttachment,
): Promise<Media | undefined> {
  const { rows } = await db.query<Media>(
    `UPDATE media SET record_id = $3
     WHERE url = $1 AND uploader_id = $2 AND coalesce(record_id, $3) = $3
       AND type = coalesce($4, type)
     RETURNING url, type, width, height, duration_seconds AS "durationSeconds"`,
    [attachment.url, attachment.uploaderId, attachment.recordId, attachment.type],
  );
  return rows[0];
}

export async function deleteUnattachedMediaBefore(db: Queryable, cutoff: Date): Promise<void> {
  await db.query('DELETE FROM media WHERE record_id IS NULL AND created_at < $1', [cutoff]);
}

export async function selectQueuedDeletions(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ url: string }>('SELECT url FROM deleted_media');
  return rows.map(row => row.url);
}

export async function deleteQueuedDeletions(db: Queryable, urls: string[]): Promise<void> {
  await db.query('DELETE FROM deleted_media WHERE url = ANY ($1)', [urls]);
}
