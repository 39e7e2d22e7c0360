import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import {
  acceptClubRequest,
  joinClub,
  listClubMembers,
  removeClubMember,
  transferAdminRole,
} from './clubMembers.service.ts';
import {
  clubAdminInputSchema,
  clubMemberPageSchema,
  clubMemberParamsSchema,
  clubParamsSchema,
  clubSchema,
} from './clubs.schemas.ts';

const tags = ['Clubs'];

/** The caller's own membership also decides their feed and their thread list. */
export const MEMBERSHIP_TAGS = ['Clubs', 'Posts', 'Threads', 'Inbox'];

export const clubMemberRoutes = [
  defineRoute({
    operationId: 'joinClub',
    summary: 'Join a public club, or request to join a private one',
    tags: MEMBERSHIP_TAGS,
    method: 'put',
    path: '/clubs/{clubId}/membership',
    params: clubParamsSchema,
    response: clubSchema,
    handle: ({ userId, params }, context) => joinClub(context, { ...params, userId }),
  }),
  defineRoute({
    operationId: 'leaveClub',
    summary: 'Leave a club, or withdraw a request',
    tags: MEMBERSHIP_TAGS,
    method: 'delete',
    path: '/clubs/{clubId}/membership',
    params: clubParamsSchema,
    handle: ({ userId, params }, context) =>
      removeClubMember(context, userId, { ...params, userId }),
  }),
  defineRoute({
    operationId: 'listClubMembers',
    summary: "List a club's members, earliest first",
    tags,
    method: 'get',
    path: '/clubs/{clubId}/members',
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: clubMemberPageSchema,
    handle: ({ userId, params, query }, context) =>
      listClubMembers(context, userId, { ...params, ...query, status: 'member' }),
  }),
  defineRoute({
    operationId: 'listClubRequests',
    summary: 'List the requests to join a club, as its admin',
    tags,
    method: 'get',
    path: '/clubs/{clubId}/requests',
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: clubMemberPageSchema,
    handle: ({ userId, params, query }, context) =>
      listClubMembers(context, userId, { ...params, ...query, status: 'pending' }),
  }),
  defineRoute({
    operationId: 'acceptClubRequest',
    summary: 'Approve a request to join, as the admin',
    tags,
    method: 'post',
    path: '/clubs/{clubId}/requests/{userId}/accept',
    params: clubMemberParamsSchema,
    handle: ({ userId, params }, context) => acceptClubRequest(context, userId, params),
  }),
  defineRoute({
    operationId: 'removeClubMember',
    summary: 'Remove a member or decline a request, as the admin',
    tags,
    method: 'delete',
    path: '/clubs/{clubId}/members/{userId}',
    params: clubMemberParamsSchema,
    handle: ({ userId, params }, context) => removeClubMember(context, userId, params),
  }),
  defineRoute({
    operationId: 'transferClubAdmin',
    summary: 'Pass the admin role to a member',
    tags: [...tags, 'Posts'],
    method: 'put',
    path: '/clubs/{clubId}/admin',
    params: clubParamsSchema,
    body: clubAdminInputSchema,
    handle: ({ userId, params, body }, context) =>
      transferAdminRole(context, userId, { ...params, ...body }),
  }),
];
