import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { AppContext, AppDependencies } from '../context.ts';
import { convertToHttpError } from '../http/errorHandler.ts';
import { parseInput, type ErrorBody } from '../http/errors.ts';
import { createRequestLimiter } from '../http/rateLimit.ts';
import { LIMITS } from '../limits.ts';
import { assertHandleClaimed, authenticateToken } from '../modules/auth/sessions.service.ts';
import { joinThreadRooms } from '../modules/messages/threadRooms.ts';
import type { ClientEvent } from './clientEvent.ts';
import { attachClusterAdapter } from './clusterAdapter.ts';
import { getSessionRoom, getUserRoom } from './rooms.ts';
import type { ClientSocket, SocketServer } from './types.ts';

export function createSocketServer(
  httpServer: HttpServer,
  dependencies: AppDependencies,
): SocketServer {
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
  });
  attachClusterAdapter(io, dependencies);
  return io;
}

export function acceptConnections(clientEvents: ClientEvent[], context: AppContext): void {
  const countRequest = createRequestLimiter();

  function describeError(error: unknown): ErrorBody & { status: number } {
    const httpError = convertToHttpError(error, context.logger);
    return { status: httpError.status, ...httpError.toBody() };
  }

  async function handleEvent(
    event: ClientEvent,
    socket: ClientSocket,
    input: unknown,
  ): Promise<unknown> {
    const { userId } = socket.data;
    try {
      await countRequest(userId);
      const payload = parseInput(event.payload, input);
      return (await event.handle({ payload, userId, socket }, context)) ?? {};
    } catch (error) {
      return { error: describeError(error) };
    }
  }

  context.io.use(async (socket, next) => {
    try {
      socket.data = await authenticateToken(context, socket.handshake.auth.token);
      assertHandleClaimed(socket.data);
      await socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
      await joinThreadRooms(context, socket);
      next();
    } catch (error) {
      const data = describeError(error);
      next(Object.assign(new Error(data.code), { data }));
    }
  });

  context.io.on('connection', socket => {
    for (const event of clientEvents) {
      socket.on(event.name, async (...args: unknown[]) => {
        const result = await handleEvent(event, socket, args[0]);
        const acknowledge = args.at(-1);
        if (typeof acknowledge === 'function') {
          acknowledge(result);
        }
      });
    }
  });
}
