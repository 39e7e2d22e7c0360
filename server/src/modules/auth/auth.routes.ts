import { defineRoute } from '../../http/route.ts';
import { signInWithApple } from './apple.service.ts';
import {
  appleSignInSchema,
  credentialsSchema,
  passwordResetSchema,
  refreshRequestSchema,
  registrationSchema,
  resetRequestSchema,
  sessionSchema,
} from './auth.schemas.ts';
import { registerUser, signInUser } from './auth.service.ts';
import { resetPassword, sendResetCode } from './passwords.service.ts';
import { endSession, refreshSession } from './sessions.service.ts';

const tags = ['Auth'];

export const authRoutes = [
  defineRoute({
    operationId: 'registerUser',
    summary: 'Create an account and sign in',
    tags,
    method: 'post',
    path: '/auth/register',
    access: 'public',
    body: registrationSchema,
    response: sessionSchema,
    status: 201,
    handle: ({ body, request }, context) => registerUser(context, body, request.ip),
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Sign in with an email and a password',
    tags,
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: credentialsSchema,
    response: sessionSchema,
    handle: ({ body, request }, context) => signInUser(context, body, request.ip),
  }),
  defineRoute({
    operationId: 'signInWithApple',
    summary: 'Sign in, or create an account, with an Apple identity token',
    tags,
    method: 'post',
    path: '/auth/apple',
    access: 'public',
    body: appleSignInSchema,
    response: sessionSchema,
    handle: ({ body }, context) => signInWithApple(context, body),
  }),
  defineRoute({
    operationId: 'sendResetCode',
    summary: 'Mail a reset code; the response is the same for an unknown email',
    tags,
    method: 'post',
    path: '/auth/password-reset',
    access: 'public',
    body: resetRequestSchema,
    handle: ({ body }, context) => sendResetCode(context, body.email),
  }),
  defineRoute({
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset code, end every session and sign in',
    tags,
    method: 'post',
    path: '/auth/password-reset/confirm',
    access: 'public',
    body: passwordResetSchema,
    response: sessionSchema,
    handle: ({ body }, context) => resetPassword(context, body),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    tags,
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshRequestSchema,
    response: sessionSchema,
    handle: ({ body }, context) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End the current session and close its sockets',
    tags,
    method: 'post',
    path: '/auth/logout',
    access: 'account',
    handle: ({ sessionId }, context) => endSession(context, sessionId),
  }),
];
