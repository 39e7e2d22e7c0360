import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { z } from 'zod';
import type { Caller } from '../modules/auth/auth.queries.ts';
import type { serverEventSchemas } from './serverEvents.ts';

type ServerEvents = {
  [Name in keyof typeof serverEventSchemas]: (
    payload: z.output<(typeof serverEventSchemas)[Name]>,
  ) => void;
};

export type SocketServer = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, Caller>;
export type ClientSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, Caller>;
