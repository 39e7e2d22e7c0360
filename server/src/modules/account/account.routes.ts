import { defineRoute } from '../../http/route.ts';
import { passwordChangeSchema } from '../auth/auth.schemas.ts';
import { changePassword } from '../auth/passwords.service.ts';
import { deleteAccount } from './account.service.ts';

const tags = ['Account'];

export const accountRoutes = [
  defineRoute({
    operationId: 'changePassword',
    summary: 'Change the password and sign out every other device',
    tags,
    method: 'put',
    path: '/me/password',
    access: 'account',
    body: passwordChangeSchema,
    handle: ({ userId, sessionId, body }, context) =>
      changePassword(context, { userId, sessionId }, body),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account with its records and media',
    tags,
    method: 'delete',
    path: '/me',
    access: 'account',
    handle: ({ userId }, context) => deleteAccount(context, userId),
  }),
];
