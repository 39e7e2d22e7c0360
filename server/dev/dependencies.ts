import { fileURLToPath } from 'node:url';
import { systemClock } from '../src/clock.ts';
import { configSchema, parseEnvironment, type Environment } from '../src/config.ts';
import type { AppDependencies } from '../src/context.ts';
import { createPool } from '../src/db/pool.ts';
import { createLogger } from '../src/logger.ts';
import { DEV_DATABASE_URL } from './databases.ts';
import { FakeMailer } from './standIns/FakeMailer.ts';
import { FakeAppleIdentity } from './standIns/FakeAppleIdentity.ts';
import { FakeAiClient } from './standIns/FakeAiClient.ts';
import { FakeTransactionVerifier } from './standIns/FakeTransactionVerifier.ts';

const DEV_ENVIRONMENT: Environment = {
  DATABASE_URL: DEV_DATABASE_URL,
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
  JWT_SECRET: 'development-secret-that-production-never-uses',
  LOG_LEVEL: 'warn',
};

/** The real database, with a stand-in for each external service. */
export function createDevDependencies(environment: Environment) {
  const config = parseEnvironment(configSchema, { ...DEV_ENVIRONMENT, ...environment });
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    db: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
    transactionVerifier: new FakeTransactionVerifier(),
    aiClient: new FakeAiClient(),
    appleIdentity: new FakeAppleIdentity(),
    mailer: new FakeMailer(),
  } satisfies AppDependencies;
}
