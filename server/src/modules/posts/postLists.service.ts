import type { AppContext } from '../../context.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { getReadableClub } from '../clubs/clubAccess.service.ts';
import { getMeet } from '../meets/meets.service.ts';
import { getProfileAccess } from '../people/people.service.ts';
import { selectPosts } from './postLists.queries.ts';
import type { Post } from './posts.schemas.ts';

export async function listUserPosts(
  { db, clock }: AppContext,
  viewerId: string,
  authorId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const { isLocked } = await getProfileAccess(db, viewerId, authorId);
  if (isLocked) {
    return { items: [], nextCursor: null };
  }
  return selectPosts(db, viewerId, { ...query, column: 'author_id', id: authorId }, clock.now());
}

export async function listClubPosts(
  { db, clock }: AppContext,
  viewerId: string,
  clubId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const club = await getReadableClub(db, viewerId, clubId);
  return selectPosts(db, viewerId, { ...query, column: 'club_id', id: club.id }, clock.now());
}

export async function listMeetPosts(
  context: AppContext,
  viewerId: string,
  meetId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const { db, clock } = context;
  const meet = await getMeet(context, viewerId, meetId);
  return selectPosts(db, viewerId, { ...query, column: 'meet_id', id: meet.id }, clock.now());
}
