import type { Environment } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { createDatabaseIfMissing, getDatabaseName } from './databases.ts';
import { createDevDependencies } from './dependencies.ts';
import { seedDatabase } from './seed/index.ts';

/** Creates, migrates and seeds the database, then starts the server with stand-ins. */
export async function startDevServer(environment: Environment): Promise<RunningServer> {
  const dependencies = createDevDependencies(environment);
  await createDatabaseIfMissing(getDatabaseName(dependencies.config.DATABASE_URL));
  await migrateDatabase(dependencies.config.DATABASE_URL);
  await seedDatabase(dependencies);
  return startServer(dependencies);
}
