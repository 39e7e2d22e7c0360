import type { Queryable } from '../../db/pool.ts';
import { buildNotBlockedSql, buildVisibilitySql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildPostVisibilitySql, selectExpandedPosts } from './posts.queries.ts';
import type { Post } from './posts.schemas.ts';

// The parameters of each statement are $1 viewer id, $2 current time, $3 and $4 cursor, $5 row count.

export interface PostListQuery extends PageQuery {
  column: 'author_id' | 'club_id' | 'meet_id';
  id: string;
}

/** Selects `columns` of the newest posts that follow the cursor and satisfy `condition`. */
function buildNewestPostsSql(columns: string, condition: string, rowCount = '$5'): string {
  return `SELECT ${columns} FROM posts
    WHERE ${condition}
      AND ($3::timestamptz IS NULL OR (posts.created_at, posts.id) < ($3, $4::uuid))
    ORDER BY posts.created_at DESC, posts.id DESC
    LIMIT ${rowCount}`;
}

const SORT_COLUMNS = 'posts.created_at, posts.id';
const IS_BY_AUTHOR = 'posts.author_id = authors.id AND posts.club_id IS NULL';
const IS_IN_CLUB = `posts.club_id = club_members.club_id
  AND ${buildVisibilitySql({ viewerId: '$1', ownerId: 'posts.author_id' })}`;

/**
 * A page of N posts can come only from the N authors whose next post is newest. So this reads one
 * index entry per followed user, then N entries for each of those N authors and for each club,
 * whatever the size of the table and the depth of the page.
 */
const FEED_IDS_SQL = `
  WITH followed_authors AS (
    SELECT followee_id AS id FROM follows
    WHERE follower_id = $1 AND status = 'accepted' AND ${buildNotBlockedSql('$1', 'followee_id')}
    UNION ALL
    SELECT $1
  ), newest_authors AS (
    SELECT authors.id
    FROM followed_authors authors, LATERAL (${buildNewestPostsSql(SORT_COLUMNS, IS_BY_AUTHOR, '1')}) post
    ORDER BY post.created_at DESC, post.id DESC
    LIMIT $5
  ), candidates AS (
    SELECT post.*
    FROM newest_authors authors, LATERAL (${buildNewestPostsSql(SORT_COLUMNS, IS_BY_AUTHOR)}) post
    UNION ALL
    SELECT post.*
    FROM club_members, LATERAL (${buildNewestPostsSql(SORT_COLUMNS, IS_IN_CLUB)}) post
    WHERE club_members.user_id = $1 AND club_members.status = 'member'
  )
  SELECT id FROM candidates ORDER BY created_at DESC, id DESC LIMIT $5`;

function createPostPage(posts: Post[], query: PageQuery): Page<Post> {
  return createPage(posts, query, post => ({ at: post.createdAt, id: post.id }));
}

export async function selectFeed(
  db: Queryable,
  viewerId: string,
  query: PageQuery,
  now: Date,
): Promise<Page<Post>> {
  const rowsSql = `SELECT * FROM posts WHERE id = ANY (ARRAY(${FEED_IDS_SQL}))`;
  const posts = await selectExpandedPosts(db, rowsSql, [
    viewerId,
    now,
    ...getPageParameters(query),
  ]);
  return createPostPage(posts, query);
}

/** Returns the visible posts of one author, club or meet. */
export async function selectPosts(
  db: Queryable,
  viewerId: string,
  query: PostListQuery,
  now: Date,
): Promise<Page<Post>> {
  const condition = `posts.${query.column} = $6 AND ${buildPostVisibilitySql('$1')}`;
  const rowsSql = buildNewestPostsSql('*', condition);
  const posts = await selectExpandedPosts(db, rowsSql, [
    viewerId,
    now,
    ...getPageParameters(query),
    query.id,
  ]);
  return createPostPage(posts, query);
}
