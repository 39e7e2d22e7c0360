import type { CryptoKey } from 'jose';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { SocketServer } from './realtime/types.ts';

/** What an entry point passes to createApp. */
export interface AppDependencies {
  config: Config;
  db: pg.Pool;
  clock: Clock;
  logger: Logger;
}

/** What routes, socket handlers and jobs receive. */
export interface AppContext extends AppDependencies {
  io: SocketServer;
  jwtKey: CryptoKey;
}
