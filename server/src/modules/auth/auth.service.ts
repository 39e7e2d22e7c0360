import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { AppContext } from '../../context.ts';
import { FieldError, HttpError } from '../../http/errors.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { insertUser, selectPasswordHash } from './auth.queries.ts';
import type { Credentials, Session } from './auth.schemas.ts';
import { startSession } from './sessions.service.ts';

const FAILED_SIGN_IN_LIMIT: RateLimit = {
  code: 'too_many_sign_in_attempts',
  maxCount: 10,
  windowSeconds: 15 * 60,
};

/** High, because a crowd at a meet shares one IP address. */
const REGISTRATION_LIMIT: RateLimit = {
  code: 'too_many_registrations',
  maxCount: 1000,
  windowSeconds: 15 * 60,
};

export async function registerUser(
  context: AppContext,
  { email, password }: Credentials,
  ipAddress = '',
): Promise<Session> {
  await consumeRateLimit(context.db, REGISTRATION_LIMIT, ipAddress);
  const userId = await insertUser(context.db, {
    email,
    passwordHash: await hashPassword(password),
    createdAt: context.clock.now(),
  });
  if (!userId) {
    throw new FieldError('email', 'email_taken', 'email is already registered', 409);
  }
  return startSession(context, userId);
}

export async function signInUser(
  context: AppContext,
  { email, password }: Credentials,
  ipAddress = '',
): Promise<Session> {
  const limitKey = `${email} ${ipAddress}`;
  await consumeRateLimit(context.db, FAILED_SIGN_IN_LIMIT, limitKey);

  const account = await selectPasswordHash(context.db, email);
  if (!account || !(await verifyPassword(account.passwordHash, password))) {
    throw new HttpError(401, 'invalid_credentials', 'email and password match no account');
  }
  await refundRateLimit(context.db, FAILED_SIGN_IN_LIMIT, limitKey);
  return startSession(context, account.userId);
}
