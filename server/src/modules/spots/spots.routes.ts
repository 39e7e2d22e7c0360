import { defineRoute } from '../../http/route.ts';
import { userParamsSchema } from '../people/people.schemas.ts';
import { getCatalog } from './catalog.service.ts';
import { getCollection, listSpots } from './collection.service.ts';
import { getLeaderboard } from './leaderboard.service.ts';
import {
  catalogSchema,
  collectionSchema,
  leaderboardQuerySchema,
  leaderboardSchema,
  spotInputSchema,
  spotListQuerySchema,
  spotPageSchema,
  spotParamsSchema,
  spotSchema,
} from './spots.schemas.ts';
import { createSpot, removeSpot } from './spots.service.ts';

const tags = ['Spots'];
/** Profiles show the points. */
const mutationTags = [...tags, 'Me', 'People'];

export const spotRoutes = [
  defineRoute({
    operationId: 'getCatalog',
    summary: 'List every model that can be spotted',
    tags: ['Catalog'],
    method: 'get',
    path: '/catalog',
    response: catalogSchema,
    handle: (_input, { db }) => getCatalog(db),
  }),
  defineRoute({
    operationId: 'createSpot',
    summary: 'Log a spot. A retry with the same id returns the stored spot',
    tags: mutationTags,
    method: 'post',
    path: '/spots',
    body: spotInputSchema,
    response: spotSchema,
    status: 201,
    handle: ({ userId, body }, context) => createSpot(context, userId, body),
  }),
  defineRoute({
    operationId: 'deleteSpot',
    summary: "Delete one of the caller's spots, with its points and photo",
    tags: mutationTags,
    method: 'delete',
    path: '/spots/{spotId}',
    params: spotParamsSchema,
    handle: ({ userId, params }, context) => removeSpot(context, userId, params.spotId),
  }),
  defineRoute({
    operationId: 'getCollection',
    summary: "Get a user's points, weekly rank and spotted models",
    tags,
    method: 'get',
    path: '/users/{userId}/collection',
    params: userParamsSchema,
    response: collectionSchema,
    handle: ({ userId, params }, context) => getCollection(context, userId, params.userId),
  }),
  defineRoute({
    operationId: 'listSpots',
    summary: "List a user's spots, newest first. Only the spotter gets exact coordinates",
    tags,
    method: 'get',
    path: '/users/{userId}/spots',
    params: userParamsSchema,
    query: spotListQuerySchema,
    response: spotPageSchema,
    handle: ({ userId, params, query }, context) =>
      listSpots(context, userId, params.userId, query),
  }),
  defineRoute({
    operationId: 'getLeaderboard',
    summary: "Get the top 100 of this week or of all time, and the caller's rank",
    tags,
    method: 'get',
    path: '/leaderboard',
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
    handle: ({ userId, query }, context) => getLeaderboard(context, userId, query.period),
  }),
];
