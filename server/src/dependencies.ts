import { systemClock } from './clock.ts';
import { configSchema, parseEnvironment, type Environment } from './config.ts';
import type { AppDependencies } from './context.ts';
import { assertDatabaseReachable, createPool } from './db/pool.ts';
import { createLogger } from './logger.ts';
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

export async function createProductionDependencies(
  environment: Environment,
): Promise<AppDependencies> {
  const config = parseEnvironment(productionConfigSchema, environment);
  await assertDatabaseReachable(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    db: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
    transactionVerifier: createTransactionVerifier(config),
    aiClient: createAiClient(config),
    appleIdentity: createAppleIdentity(config),
    mailer: createMailer(config),
  };
}
