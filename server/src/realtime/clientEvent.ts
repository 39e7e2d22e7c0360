import type { z } from 'zod';
import type { AppContext } from '../context.ts';
import type { ClientSocket } from './types.ts';

/** One event that a client may send. It is acknowledged with the result, or with `{ error }`. */
export interface ClientEvent<Payload = unknown, Result = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
  result?: z.ZodType<Result>;
  handle(
    input: { payload: Payload; userId: string; socket: ClientSocket },
    context: AppContext,
  ): Promise<NoInfer<Result>>;
}

export function defineClientEvent<Payload, Result = void>(
  event: ClientEvent<Payload, Result>,
): ClientEvent {
  return event;
}
