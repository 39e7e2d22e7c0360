import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const databaseName = `hoodpin_test_${process.pid}`;
  await dropDatabase(databaseName);
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(getDatabaseUrl(databaseName));
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
