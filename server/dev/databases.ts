import pg from 'pg';
import { assertDatabaseReachable } from '../src/db/pool.ts';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/hoodpin_dev';

/** Returns the address of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  const connectionString = getDatabaseUrl('postgres');
  await assertDatabaseReachable(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await queryMaintenanceDatabase(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
