import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.ts';

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    wrapSerializers: false,
    serializers: {
      // Headers hold tokens and query strings hold coordinates, so neither is logged.
      req: request => ({ id: request.id, method: request.method, path: request.path }),
      res: response => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}
