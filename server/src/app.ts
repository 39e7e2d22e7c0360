import { createServer, type Server } from 'node:http';
import express from 'express';
import helmet from 'helmet';
import type { AppContext, AppDependencies } from './context.ts';
import { handleError, handleUnknownRoute } from './http/errorHandler.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createRouter } from './http/router.ts';
import { LIMITS } from './limits.ts';
import { importJwtKey } from './modules/auth/tokens.ts';
import { runConvoyLoop } from './modules/cruises/convoyLoop.ts';
import { PositionBuffer } from './modules/cruises/PositionBuffer.ts';
import { clientEvents, routes } from './modules/index.ts';
import { createMediaFileServer } from './modules/media/mediaFiles.ts';
import { acceptConnections, createSocketServer } from './realtime/socketServer.ts';

export interface App {
  httpServer: Server;
  context: AppContext;
}

export async function createApp(dependencies: AppDependencies): Promise<App> {
  const expressApp = express();
  const httpServer = createServer(expressApp);
  const context: AppContext = {
    ...dependencies,
    io: createSocketServer(httpServer, dependencies),
    jwtKey: await importJwtKey(dependencies.config.JWT_SECRET),
    positionBuffer: new PositionBuffer(dependencies.db),
  };

  expressApp.set('etag', false);
  expressApp.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  expressApp.use(helmet());
  // Before the logger, because a media name grants access to the file.
  expressApp.use('/media', createMediaFileServer(context.config.MEDIA_DIRECTORY));
  expressApp.use(createRequestLogger(context.logger));
  expressApp.use(express.json({ limit: LIMITS.jsonBodyBytes }));
  expressApp.use(createRouter(routes, context));
  expressApp.use(handleUnknownRoute);
  expressApp.use(handleError);

  acceptConnections(clientEvents, context);
  httpServer.once('listening', () => runConvoyLoop(context, httpServer));
  return { httpServer, context };
}
