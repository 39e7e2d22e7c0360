import pg from 'pg';
import type { Queryable } from './pool.ts';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

type Operation<Result> = (transaction: Queryable) => Promise<Result>;

function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  operation: Operation<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/**
 * `operation` must query only `transaction`: waiting for a second connection can exhaust the pool.
 * It runs again after a deadlock, which no lock order prevents in the cascade of an account deletion,
 * so it must emit no event.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: Operation<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(pool, operation);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
