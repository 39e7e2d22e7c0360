import type pg from 'pg';
import type { Queryable } from './pool.ts';

/** `operation` must query only `transaction`: waiting for a second connection can exhaust the pool. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: Queryable) => Promise<Result>,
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
