import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getClub } from './clubAccess.service.ts';
import { MEMBERSHIP_TAGS } from './clubMembers.routes.ts';
import { selectMatchingClubs, selectOwnClubs } from './clubs.queries.ts';
import {
  clubChangesSchema,
  clubInputSchema,
  clubPageSchema,
  clubParamsSchema,
  clubSchema,
  clubSearchSchema,
} from './clubs.schemas.ts';
import { createClub, editClub, removeClub } from './clubs.service.ts';

const tags = ['Clubs'];

export const clubRoutes = [
  defineRoute({
    operationId: 'listClubs',
    summary: 'Search clubs by name and description, largest first',
    tags,
    method: 'get',
    path: '/clubs',
    query: clubSearchSchema,
    response: clubPageSchema,
    handle: ({ userId, query }, { db }) => selectMatchingClubs(db, userId, query),
  }),
  defineRoute({
    operationId: 'listMyClubs',
    summary: 'List the clubs that the caller has joined or asked to join',
    tags,
    method: 'get',
    path: '/me/clubs',
    query: pageQuerySchema,
    response: clubPageSchema,
    handle: ({ userId, query }, { db }) => selectOwnClubs(db, userId, query),
  }),
  defineRoute({
    operationId: 'createClub',
    summary: 'Create a club and its chat',
    tags: MEMBERSHIP_TAGS,
    method: 'post',
    path: '/clubs',
    body: clubInputSchema,
    response: clubSchema,
    status: 201,
    handle: ({ userId, body }, context) => createClub(context, userId, body),
  }),
  defineRoute({
    operationId: 'getClub',
    summary: 'Get a club',
    tags,
    method: 'get',
    path: '/clubs/{clubId}',
    params: clubParamsSchema,
    response: clubSchema,
    handle: ({ userId, params }, { db }) => getClub(db, userId, params.clubId),
  }),
  defineRoute({
    operationId: 'updateClub',
    summary: 'Edit a club, as its admin',
    tags: MEMBERSHIP_TAGS,
    method: 'patch',
    path: '/clubs/{clubId}',
    params: clubParamsSchema,
    body: clubChangesSchema,
    response: clubSchema,
    handle: ({ userId, params, body }, context) => editClub(context, userId, params.clubId, body),
  }),
  defineRoute({
    operationId: 'deleteClub',
    summary: 'Delete a club with its posts and its chat, as its admin',
    tags: MEMBERSHIP_TAGS,
    method: 'delete',
    path: '/clubs/{clubId}',
    params: clubParamsSchema,
    handle: ({ userId, params }, context) => removeClub(context, userId, params.clubId),
  }),
];
