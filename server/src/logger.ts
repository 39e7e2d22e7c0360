import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the other properties of an error: pg puts column values in `detail`. */
export function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
