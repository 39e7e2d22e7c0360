import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import type { AppContext, AppDependencies } from './context.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { jobs } from './modules/index.ts';

export interface RunningServer {
  context: AppContext;
  port: number;
  /** Finishes open requests and running jobs, then closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(dependencies: AppDependencies): Promise<RunningServer> {
  const { httpServer, context } = await createApp(dependencies);
  const jobRunner = await startJobRunner(jobs, context);

  await once(httpServer.listen(context.config.PORT), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  context.logger.info({ port }, 'server listening');

  return {
    context,
    port,
    async stop() {
      // Otherwise a proxy that keeps reusing its connection would hold the server open.
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      await Promise.all([context.io.close(), jobRunner.stop()]);
      await context.db.end();
    },
  };
}
