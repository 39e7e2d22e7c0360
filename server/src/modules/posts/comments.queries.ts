import type { Queryable } from '../../db/pool.ts';
import { buildNotBlockedSql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildPostVisibilitySql } from './posts.queries.ts';
import type { CommentKey, PostComment } from './posts.schemas.ts';

/** Bounds the notifications that one comment on a busy post causes. */
const RECENT_COMMENT_COUNT = 10;

export interface CommentRow extends CommentKey {
  authorId: string;
  text: string;
}

/** The comments on post $2 that viewer $1 may see. Callers check the post's visibility. */
const VISIBLE_COMMENTS_SQL = `
  SELECT id, text, created_at AS "createdAt",
         (SELECT summary FROM user_summaries WHERE id = author_id) AS author
  FROM comments
  WHERE post_id = $2 AND ${buildNotBlockedSql('$1', 'author_id')}`;

export async function selectComments(
  db: Queryable,
  viewerId: string,
  postId: string,
  query: PageQuery,
): Promise<Page<PostComment>> {
  const { rows } = await db.query<PostComment>(
    `${VISIBLE_COMMENTS_SQL}
       AND ($3::timestamptz IS NULL OR (created_at, id) > ($3, $4::uuid))
     ORDER BY created_at, id
     LIMIT $5`,
    [viewerId, postId, ...getPageParameters(query)],
  );
  return createPage(rows, query, comment => ({ at: comment.createdAt, id: comment.id }));
}

export async function selectComment(
  db: Queryable,
  viewerId: string,
  { postId, commentId }: CommentKey,
): Promise<PostComment | undefined> {
  const { rows } = await db.query<PostComment>(`${VISIBLE_COMMENTS_SQL} AND id = $3`, [
    viewerId,
    postId,
    commentId,
  ]);
  return rows[0];
}

/** Returns the authors of a post's latest comments who may still see it, without the post's author. */
export async function selectRecentCommenterIds(db: Queryable, postId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT DISTINCT recent.author_id AS id
     FROM posts,
          (SELECT author_id FROM comments WHERE post_id = $1 ORDER BY created_at DESC LIMIT $2) recent
     WHERE posts.id = $1 AND recent.author_id <> posts.author_id
       AND ${buildPostVisibilitySql('recent.author_id')}`,
    [postId, RECENT_COMMENT_COUNT],
  );
  return rows.map(row => row.id);
}

/** Returns false if a comment with this id exists, or if the post was just deleted. */
export async function insertComment(
  db: Queryable,
  comment: CommentRow,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO comments (id, post_id, author_id, text, created_at)
     SELECT $1, id, $3, $4, $5 FROM posts WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (id) DO NOTHING`,
    [comment.commentId, comment.postId, comment.authorId, comment.text, now],
  );
  return rowCount === 1;
}

export async function deleteComment(db: Queryable, commentId: string): Promise<void> {
  await db.query('DELETE FROM comments WHERE id = $1', [commentId]);
}
