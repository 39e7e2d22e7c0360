import { isApiError } from '../api/apiError';
import { ACCOUNT_ERROR_MESSAGES } from './accounts';
import { CRUISE_ERROR_MESSAGES } from './cruises';
import { FEED_ERROR_MESSAGES } from './feed';
import { GARAGE_ERROR_MESSAGES } from './garage';
import { MEDIA_ERROR_MESSAGES } from './media';
import { MEET_ERROR_MESSAGES } from './meets';
import { MESSAGE_ERROR_MESSAGES } from './messages';
import { PREMIUM_ERROR_MESSAGES } from './premium';
import { SPOT_ERROR_MESSAGES } from './spots';

const MESSAGES_BY_CODE: Record<string, string> = {
  offline: "You're offline. Try again once you have a connection.",
  network_error: "Can't reach Hoodpin. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  ...ACCOUNT_ERROR_MESSAGES,
  ...CRUISE_ERROR_MESSAGES,
  ...FEED_ERROR_MESSAGES,
  ...GARAGE_ERROR_MESSAGES,
  ...MEDIA_ERROR_MESSAGES,
  ...MEET_ERROR_MESSAGES,
  ...MESSAGE_ERROR_MESSAGES,
  ...PREMIUM_ERROR_MESSAGES,
  ...SPOT_ERROR_MESSAGES,
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  403: "You don't have permission to do that.",
  404: "This isn't available. It may be private or deleted.",
  413: 'That is too large to send.',
  422: "That doesn't look right. Check it and try again.",
  429: 'Too many tries. Wait a moment and try again.',
};

/** Describes any error in the user's words. */
export function getErrorMessage(error: unknown): string {
  const message = isApiError(error)
    ? (MESSAGES_BY_CODE[error.code] ?? MESSAGES_BY_STATUS[error.status])
    : undefined;
  return message ?? 'Something went wrong. Please try again.';
}
