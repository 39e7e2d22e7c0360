import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { AppDependencies } from '../context.ts';
import { createPool } from '../db/pool.ts';
import type { SocketServer } from './types.ts';

/** One connection listens and one publishes, so a process's events and revocations stay in order. */
const CONNECTION_COUNT = 2;

/**
 * The adapter replaces a lost listening connection, but neither releases it nor reports the gap.
 * It is the only client of `pool` that ends while checked out.
 */
function watchListeningConnection(pool: pg.Pool, onRestore: () => void): void {
  const checkedOutClients = new Set<pg.PoolClient>();
  let isLost = false;

  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('end', () => {
      if (checkedOutClients.has(client)) {
        isLost = true;
        client.release(true);
      }
    });
    // The adapter's own heartbeat causes a notification every 5 s.
    client.on('notification', () => {
      if (isLost) {
        isLost = false;
        onRestore();
      }
    });
  });
}

/** Shares rooms and events with the other server processes, through PostgreSQL. */
export function attachClusterAdapter(io: SocketServer, { config, logger }: AppDependencies): void {
  const pool = createPool(config.DATABASE_URL, logger, CONNECTION_COUNT);
  // These sockets may have missed an event or a revocation. Closing the transport makes each
  // client reconnect, rejoin its rooms and refetch.
  watchListeningConnection(pool, () => io.sockets.sockets.forEach(socket => socket.conn.close()));

  io.adapter(
    createAdapter(pool, {
      errorHandler: error => logger.warn({ err: error }, 'socket adapter error'),
    }),
  );
  io.httpServer.once('close', () => pool.end());
}
