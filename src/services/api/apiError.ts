import type { components } from './generated/components';

/** A refusal by the server, or, with status 0, a request that got no response. */
export type ApiError = components['schemas']['ErrorBody'] & { status: number };

export function createApiError(error: ApiError): Error & ApiError {
  return Object.assign(new Error(error.message), error);
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** Returns a plain object, which the store can hold. */
export function serializeApiError(error: unknown): ApiError {
  if (!isApiError(error)) {
    return { status: 0, code: 'unexpected_error', message: String(error) };
  }
  const { status, code, message, fieldErrors } = error;
  return { status, code, message, fieldErrors };
}

/** True if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return isApiError(error) && ([0, 401, 408, 429].includes(error.status) || error.status >= 500);
}

/** True if the record is deleted or hidden, so that a cached copy must not be shown. */
export function isAccessError(error: unknown): boolean {
  return isApiError(error) && (error.status === 403 || error.status === 404);
}
