import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.ts';

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.PoolClient, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

/** Parses columns into the API's types: ISO 8601 instants, YYYY-MM-DD dates and numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, maxConnectionCount = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: maxConnectionCount,
    types: createTypeParsers(),
  });
  // Without both listeners, a lost idle or checked-out connection ends the process.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  }
  await client.end();
}
