import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { selectFollowRequestCount } from './follows.queries.ts';
import {
  acceptFollowRequest,
  declineFollowRequest,
  endFollow,
  followUser,
} from './follows.service.ts';
import { followStatusSchema, personPageSchema, userParamsSchema } from './people.schemas.ts';
import { listFollows } from './people.service.ts';

const tags = ['People'];

/** A follow changes which of the followee's records the caller sees. */
const followTags = [...tags, 'Meets', 'Posts', 'Spots'];

export const followRoutes = [
  defineRoute({
    operationId: 'listFollowers',
    summary: "List a user's followers, newest first",
    tags,
    method: 'get',
    path: '/users/{userId}/followers',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: personPageSchema,
    handle: ({ userId, params, query }, context) =>
      listFollows(context, userId, { name: 'followers', ownerId: params.userId }, query),
  }),
  defineRoute({
    operationId: 'listFollowing',
    summary: 'List the users whom a user follows, newest first',
    tags,
    method: 'get',
    path: '/users/{userId}/following',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: personPageSchema,
    handle: ({ userId, params, query }, context) =>
      listFollows(context, userId, { name: 'following', ownerId: params.userId }, query),
  }),
  defineRoute({
    operationId: 'followUser',
    summary: 'Follow a public user, or ask to follow a private one',
    tags: followTags,
    method: 'put',
    path: '/users/{userId}/follow',
    params: userParamsSchema,
    response: z.object({ status: followStatusSchema }),
    handle: async ({ userId, params }, context) => ({
      status: await followUser(context, { followerId: userId, followeeId: params.userId }),
    }),
  }),
  defineRoute({
    operationId: 'unfollowUser',
    summary: 'Stop following a user, or cancel the request',
    tags: followTags,
    method: 'delete',
    path: '/users/{userId}/follow',
    params: userParamsSchema,
    handle: ({ userId, params }, context) =>
      endFollow(context, { followerId: userId, followeeId: params.userId }),
  }),
  defineRoute({
    operationId: 'removeFollower',
    summary: 'Remove a follower',
    tags,
    method: 'delete',
    path: '/me/followers/{userId}',
    params: userParamsSchema,
    handle: ({ userId, params }, context) =>
      endFollow(context, { followerId: params.userId, followeeId: userId }),
  }),
  defineRoute({
    operationId: 'listFollowRequests',
    summary: 'List the pending follow requests, newest first',
    tags,
    method: 'get',
    path: '/me/follow-requests',
    query: pageQuerySchema,
    response: personPageSchema,
    handle: ({ userId, query }, context) =>
      listFollows(context, userId, { name: 'requests', ownerId: userId }, query),
  }),
  defineRoute({
    operationId: 'getFollowRequestCount',
    summary: 'Count the pending follow requests',
    tags,
    method: 'get',
    path: '/me/follow-requests/count',
    response: z.object({ requestCount: z.int() }),
    handle: ({ userId }, { db }) => selectFollowRequestCount(db, userId),
  }),
  defineRoute({
    operationId: 'acceptFollowRequest',
    summary: 'Accept a follow request',
    tags: [...tags, 'Notifications'],
    method: 'post',
    path: '/me/follow-requests/{userId}/accept',
    params: userParamsSchema,
    handle: ({ userId, params }, context) =>
      acceptFollowRequest(context, { followerId: params.userId, followeeId: userId }),
  }),
  defineRoute({
    operationId: 'declineFollowRequest',
    summary: 'Decline a follow request',
    tags: [...tags, 'Notifications'],
    method: 'delete',
    path: '/me/follow-requests/{userId}',
    params: userParamsSchema,
    handle: ({ userId, params }, context) =>
      declineFollowRequest(context, { followerId: params.userId, followeeId: userId }),
  }),
];
