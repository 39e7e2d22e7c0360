import type { ErrorRequestHandler, RequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { LIMITS } from '../limits.ts';
import { HttpError } from './errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** Express and its body parser report a bad request as an Error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) >= 400 &&
    Number(error.status) < 500
  );
}

/** Logs an unexpected error and hides its details from the client. */
export function convertToHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (isClientError(error)) {
    return error.status === 413
      ? new HttpError(413, 'body_too_large', `request body exceeds ${LIMITS.jsonBodyBytes} bytes`)
      : new HttpError(error.status, 'malformed_request', error.message);
  }
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new HttpError(
      409,
      'referenced_record_deleted',
      `a record that ${error.table} references was deleted during the request`,
    );
  }
  logger.error({ err: error }, 'unexpected error');
  return new HttpError(500, 'internal_error', 'unexpected server error');
}

export const handleUnknownRoute: RequestHandler = request => {
  throw new HttpError(404, 'route_not_found', `no route matches ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const httpError = convertToHttpError(error, request.log);
  if (httpError.details.retryAfterSeconds) {
    response.set('Retry-After', String(httpError.details.retryAfterSeconds));
  }
  response.status(httpError.status).json(httpError.toBody());
};
