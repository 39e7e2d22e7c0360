import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { clubParamsSchema } from '../clubs/clubs.schemas.ts';
import { meetParamsSchema } from '../meets/meets.schemas.ts';
import { userParamsSchema } from '../people/people.schemas.ts';
import { selectFeed } from './postLists.queries.ts';
import { listClubPosts, listMeetPosts, listUserPosts } from './postLists.service.ts';
import { postPageSchema } from './posts.schemas.ts';

const postListOptions = {
  tags: ['Posts'],
  method: 'get' as const,
  query: pageQuerySchema,
  response: postPageSchema,
};

export const postListRoutes = [
  defineRoute({
    ...postListOptions,
    operationId: 'listFeedPosts',
    summary: "List the caller's posts and those of followed users and joined clubs, newest first",
    path: '/feed',
    handle: ({ userId, query }, { db, clock }) => selectFeed(db, userId, query, clock.now()),
  }),
  defineRoute({
    ...postListOptions,
    operationId: 'listUserPosts',
    summary: "List a user's posts, newest first",
    path: '/users/{userId}/posts',
    params: userParamsSchema,
    handle: ({ userId, params, query }, context) =>
      listUserPosts(context, userId, params.userId, query),
  }),
  defineRoute({
    ...postListOptions,
    operationId: 'listClubPosts',
    summary: "List a club's posts, newest first",
    path: '/clubs/{clubId}/posts',
    params: clubParamsSchema,
    handle: ({ userId, params, query }, context) =>
      listClubPosts(context, userId, params.clubId, query),
  }),
  defineRoute({
    ...postListOptions,
    operationId: 'listMeetPosts',
    summary: 'List the posts that link a meet, newest first',
    path: '/meets/{meetId}/posts',
    params: meetParamsSchema,
    handle: ({ userId, params, query }, context) =>
      listMeetPosts(context, userId, params.meetId, query),
  }),
];
