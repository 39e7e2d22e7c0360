import { createHmac, randomInt } from 'node:crypto';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { addMinutes } from 'date-fns';
import type { AppContext } from '../../context.ts';
import { FieldError, HttpError } from '../../http/errors.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import type { Mail } from '../../integrations/mailer.ts';
import type { Caller } from './auth.queries.ts';
import type { PasswordChange, PasswordReset, Session } from './auth.schemas.ts';
import {
  deletePasswordReset,
  selectUserPasswordHash,
  updatePasswordHash,
  updateResetAttemptCount,
  upsertPasswordReset,
} from './passwords.queries.ts';
import { endUserSessions, startSession } from './sessions.service.ts';

const RESET_CODE_MINUTES = 15;
const ATTEMPTS_PER_RESET_CODE = 5;

// The reset limits count by email, so that an unknown address behaves like a registered one.
const RESET_MAIL_LIMIT: RateLimit = {
  code: 'too_many_reset_emails',
  maxCount: 5,
  windowSeconds: 60 * 60,
};
const WRONG_CODE_LIMIT: RateLimit = {
  code: 'too_many_reset_attempts',
  maxCount: 10,
  windowSeconds: 24 * 60 * 60,
};
const WRONG_PASSWORD_LIMIT: RateLimit = {
  code: 'too_many_password_attempts',
  maxCount: 10,
  windowSeconds: 15 * 60,
};

/** Keyed, because a plain hash of six digits can be reversed by trying them all. */
function hashResetCode({ config }: AppContext, email: string, code: string): string {
  return createHmac('sha256', config.JWT_SECRET).update(`${email} ${code}`).digest('hex');
}

function buildResetMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Reset your Hoodpin password',
    text: [
      `Your Hoodpin reset code is ${code}`,
      `Enter it in the app within ${RESET_CODE_MINUTES} minutes.`,
      "If you didn't ask for it, ignore this email. Your password hasn't changed.",
    ].join('\n\n'),
  };
}

export async function sendResetCode(context: AppContext, email: string): Promise<void> {
  const { db, clock, mailer, logger } = context;
  if (!mailer.isConfigured) {
    throw new HttpError(503, 'mail_not_configured', 'SMTP_URL is not set on this server');
  }
  await consumeRateLimit(db, RESET_MAIL_LIMIT, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const isRegistered = await upsertPasswordReset(db, {
    email,
    codeHash: hashResetCode(context, email, code),
    expiresAt: addMinutes(clock.now(), RESET_CODE_MINUTES),
  });
  if (isRegistered) {
    // Not awaited: the delay or a failure would reveal that the email is registered.
    mailer
      .sendMail(buildResetMail(email, code))
      .catch(error => logger.error({ err: error }, 'reset mail was not sent'));
  }
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: PasswordReset,
): Promise<Session> {
  const { db, clock } = context;
  await consumeRateLimit(db, WRONG_CODE_LIMIT, email);
  const userId = await updateResetAttemptCount(db, {
    email,
    maxAttemptCount: ATTEMPTS_PER_RESET_CODE,
    now: clock.now(),
  });
  if (!userId || !(await deletePasswordReset(db, userId, hashResetCode(context, email, code)))) {
    throw new FieldError('code', 'invalid_reset_code', 'code is wrong, expired or already used');
  }
  await refundRateLimit(db, WRONG_CODE_LIMIT, email);

  await updatePasswordHash(db, userId, await hashPassword(password));
  await endUserSessions(context, userId);
  return startSession(context, userId);
}

export async function changePassword(
  context: AppContext,
  { userId, sessionId }: Pick<Caller, 'userId' | 'sessionId'>,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { db } = context;
  await consumeRateLimit(db, WRONG_PASSWORD_LIMIT, userId);
  const passwordHash = await selectUserPasswordHash(db, userId);
  if (!passwordHash || !(await verifyPassword(passwordHash, currentPassword))) {
    throw new FieldError('currentPassword', 'wrong_password', 'currentPassword is wrong');
  }
  await refundRateLimit(db, WRONG_PASSWORD_LIMIT, userId);

  await updatePasswordHash(db, userId, await hashPassword(newPassword));
  await endUserSessions(context, userId, { exceptSessionId: sessionId });
}
