import { isApiError } from '../api/apiError';
import { ACCOUNT_ERROR_MESSAGES } from './accounts';
import { GARAGE_ERROR_MESSAGES } from './garage';
import { MEET_ERROR_MESSAGES } from './meets';

const MESSAGES_BY_CODE: Record<string, string> = {
  offline: "You're offline. Try again once you have a connection.",
  network_error: "Can't reach Hoodpin. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  ...ACCOUNT_ERROR_MESSAGES,
  ...GARAGE_ERROR_MESSAGES,
  ...MEET_ERROR_MESSAGES,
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
