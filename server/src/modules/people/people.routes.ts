import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteBlock, selectBlockedPeople } from './blocks.queries.ts';
import { blockUser } from './blocks.service.ts';
import {
  personPageSchema,
  profileSchema,
  userParamsSchema,
  userSearchQuerySchema,
} from './people.schemas.ts';
import { getProfile, searchPeople } from './people.service.ts';

const tags = ['People'];

/** A block changes every list that can contain the other user. */
const blockTags = [
  ...tags,
  'Meets',
  'Notifications',
  'Inbox',
  'Threads',
  'Cruises',
  'Posts',
  'Comments',
  'Clubs',
  'Spots',
];

export const peopleRoutes = [
  defineRoute({
    operationId: 'searchUsers',
    summary: 'Get one page of the best matches for `search`; without it, list suggested builders',
    tags,
    method: 'get',
    path: '/users',
    query: userSearchQuerySchema,
    response: personPageSchema,
    handle: ({ userId, query }, context) => searchPeople(context, userId, query),
  }),
  defineRoute({
    operationId: 'getUser',
    summary: "Get a user's profile; a private one is locked for non-followers",
    tags,
    method: 'get',
    path: '/users/{userId}',
    params: userParamsSchema,
    response: profileSchema,
    handle: ({ userId, params }, context) => getProfile(context, userId, params.userId),
  }),
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the blocked users, newest first',
    tags,
    method: 'get',
    path: '/me/blocks',
    query: pageQuerySchema,
    response: personPageSchema,
    handle: ({ userId, query }, { db }) => selectBlockedPeople(db, userId, query),
  }),
  defineRoute({
    operationId: 'blockUser',
    summary: 'Block a user, which hides each from the other',
    tags: blockTags,
    method: 'put',
    path: '/users/{userId}/block',
    params: userParamsSchema,
    handle: ({ userId, params }, context) =>
      blockUser(context, { blockerId: userId, blockedId: params.userId }),
  }),
  defineRoute({
    operationId: 'unblockUser',
    summary: 'Unblock a user',
    tags: blockTags,
    method: 'delete',
    path: '/users/{userId}/block',
    params: userParamsSchema,
    handle: ({ userId, params }, { db }) =>
      deleteBlock(db, { blockerId: userId, blockedId: params.userId }),
  }),
];
