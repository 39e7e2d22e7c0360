import { systemClock } from './clock.ts';
import { configSchema, parseEnvironment } from './config.ts';
import { assertDatabaseReachable, createPool } from './db/pool.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint, stopOnSignal } from './process.ts';
import { startServer } from './server.ts';

await runEntryPoint(async () => {
  const config = parseEnvironment(configSchema, process.env);
  await assertDatabaseReachable(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({
    config,
    logger,
    db: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
  });
  stopOnSignal(server.stop);
});
