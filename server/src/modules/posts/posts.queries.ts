import type { Queryable } from '../../db/pool.ts';
import { buildVisibilitySql } from '../../db/visibility.ts';
import { buildIsClubMemberSql } from '../clubs/clubMembers.queries.ts';
import { buildMeetSummaryColumnsSql, buildMeetVisibilitySql } from '../meets/meets.queries.ts';
import type { Post } from './posts.schemas.ts';

export type PostRow = Pick<Post, 'id' | 'authorId' | 'kind' | 'text'> &
  Partial<Pick<Post, 'clubId' | 'carId' | 'meetId'>>;

/** The visibility rule for the table `posts`: the author's rule and the club's both apply. */
export function buildPostVisibilitySql(viewerId: string): string {
  return `(${buildVisibilitySql({ viewerId, ownerId: 'posts.author_id' })}
    AND (posts.club_id IS NULL
      OR posts.author_id = ${viewerId}
      OR ${buildIsClubMemberSql(viewerId, 'posts.club_id')}
      OR (SELECT NOT is_private FROM clubs WHERE clubs.id = posts.club_id)))`;
}

function buildPostsSql(rowsSql: string): string {
  return `
    SELECT posts.id, posts.kind, posts.text, posts.created_at AS "createdAt",
           posts.like_count AS "likeCount", posts.comment_count AS "commentCount",
           posts.author_id AS "authorId",
           (SELECT summary FROM user_summaries WHERE id = posts.author_id) AS author,
           ARRAY(SELECT summary FROM post_media JOIN media_summaries USING (url)
                 WHERE post_id = posts.id ORDER BY position) AS media,
           clubs.id AS "clubId", clubs.name AS "clubName",
           car.id AS "carId", car.summary AS car,
           meet.id AS "meetId", to_json(meet) AS meet,
           EXISTS (SELECT FROM post_likes WHERE post_id = posts.id AND user_id = $1) AS "isLiked",
           ($1 IN (posts.author_id, clubs.admin_id)) IS TRUE AS "canDelete"
    FROM (${rowsSql}) posts
    LEFT JOIN clubs ON clubs.id = posts.club_id
    LEFT JOIN car_summaries car
      ON car.id = posts.car_id AND ${buildVisibilitySql({ viewerId: '$1', ownerId: 'car.owner_id' })}
    LEFT JOIN LATERAL (
      SELECT ${buildMeetSummaryColumnsSql('$2')} FROM meets
      WHERE meets.id = posts.meet_id AND ${buildMeetVisibilitySql('$1')}
    ) meet ON true
    ORDER BY posts.created_at DESC, posts.id DESC`;
}

/** Expands the rows that `rowsSql` selects from `posts` into Posts, for viewer $1 at time $2. */
export async function selectExpandedPosts(
  db: Queryable,
  rowsSql: string,
  parameters: [viewerId: string, now: Date, ...unknown[]],
): Promise<Post[]> {
  const { rows } = await db.query<Post>(buildPostsSql(rowsSql), parameters);
  return rows;
}

export async function selectVisiblePost(
  db: Queryable,
  viewerId: string,
  postId: string,
  now: Date,
): Promise<Post | undefined> {
  const rowsSql = `SELECT * FROM posts WHERE id = $3 AND ${buildPostVisibilitySql('$1')}`;
  const [post] = await selectExpandedPosts(db, rowsSql, [viewerId, now, postId]);
  return post;
}

/** Returns false if a post with this id exists. A car or meet that was just deleted is not linked. */
export async function insertPost(db: Queryable, post: PostRow, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO posts (id, author_id, kind, text, created_at, club_id, car_id, meet_id)
     VALUES ($1, $2, $3, $4, $5, $6,
             (SELECT id FROM cars WHERE id = $7 FOR KEY SHARE),
             (SELECT id FROM meets WHERE id = $8 FOR KEY SHARE))
     ON CONFLICT (id) DO NOTHING`,
    [post.id, post.authorId, post.kind, post.text, now, post.clubId, post.carId, post.meetId],
  );
  return rowCount === 1;
}

export async function insertPostMedia(
  db: Queryable,
  postId: string,
  urls: string[],
): Promise<void> {
  await db.query(
    `INSERT INTO post_media (post_id, url, position)
     SELECT $1, url, position FROM unnest($2::text[]) WITH ORDINALITY AS item (url, position)`,
    [postId, urls],
  );
}

export async function deletePost(db: Queryable, postId: string): Promise<void> {
  await db.query('DELETE FROM posts WHERE id = $1', [postId]);
}

export async function insertLike(
  db: Queryable,
  postId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO post_likes (post_id, user_id, created_at)
     SELECT id, $2, $3 FROM posts WHERE id = $1 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [postId, userId, now],
  );
}

export async function deleteLike(db: Queryable, postId: string, userId: string): Promise<void> {
  await db.query('DELETE FROM post_likes WHERE post_id = $1 AND user_id = $2', [postId, userId]);
}
