import { defineRoute } from '../../http/route.ts';
import { selectMe } from './me.queries.ts';
import { handleClaimSchema, meSchema, profileChangesSchema } from './me.schemas.ts';
import { claimHandle, editProfile } from './me.service.ts';

const tags = ['Me'];

export const meRoutes = [
  defineRoute({
    operationId: 'getMe',
    summary: 'Get the signed-in user',
    tags,
    method: 'get',
    path: '/me',
    access: 'account',
    response: meSchema,
    handle: ({ userId }, { db }) => selectMe(db, userId),
  }),
  defineRoute({
    operationId: 'updateMe',
    summary: 'Edit the profile; going public accepts the pending follow requests',
    tags: [...tags, 'People', 'Notifications', 'Posts', 'Comments', 'Clubs'],
    method: 'patch',
    path: '/me',
    access: 'account',
    body: profileChangesSchema,
    response: meSchema,
    handle: ({ userId, body }, context) => editProfile(context, userId, body),
  }),
  defineRoute({
    operationId: 'claimHandle',
    summary: 'Claim a unique handle and choose who sees the profile',
    tags,
    method: 'put',
    path: '/me/handle',
    access: 'account',
    body: handleClaimSchema,
    response: meSchema,
    handle: ({ userId, body }, context) => claimHandle(context, userId, body),
  }),
];
