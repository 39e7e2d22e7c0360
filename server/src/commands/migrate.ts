import { databaseConfigSchema, parseEnvironment } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { assertDatabaseReachable } from '../db/pool.ts';
import { runEntryPoint } from '../process.ts';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  await assertDatabaseReachable(DATABASE_URL);
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
