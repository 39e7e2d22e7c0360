import { systemClock } from './clock.ts';
import { configSchema, parseEnvironment } from './config.ts';
import { assertDatabaseReachable, createPool } from './db/pool.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint, stopOnSignal } from './process.ts';
import { startServer } from './server.ts';
import { createMailer, mailerConfigSchema } from './integrations/mailer.ts';
import { createAppleIdentity, appleIdentityConfigSchema } from './integrations/appleIdentity.ts';
import { createAiClient, aiClientConfigSchema } from './integrations/aiClient.ts';
import {
  createTransactionVerifier,
  transactionVerifierConfigSchema,
} from './integrations/transactionVerifier.ts';

const productionConfigSchema = configSchema
  .and(mailerConfigSchema)
  .and(appleIdentityConfigSchema)
  .and(aiClientConfigSchema)
  .and(transactionVerifierConfigSchema);

await runEntryPoint(async () => {
  const config = parseEnvironment(productionConfigSchema, process.env);
  await assertDatabaseReachable(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({
    config,
    logger,
    db: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
    transactionVerifier: createTransactionVerifier(config),
    aiClient: createAiClient(config),
    appleIdentity: createAppleIdentity(config),
    mailer: createMailer(config),
  });
  stopOnSignal(server.stop);
});
