import type { CryptoKey } from 'jose';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { PositionBuffer } from './modules/cruises/PositionBuffer.ts';
import type { SocketServer } from './realtime/types.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { AppleIdentity } from './integrations/appleIdentity.ts';
import type { AiClient } from './integrations/aiClient.ts';
import type { TransactionVerifier } from './integrations/transactionVerifier.ts';

/** What an entry point passes to createApp. */
export interface AppDependencies {
  config: Config;
  db: pg.Pool;
  clock: Clock;
  logger: Logger;
  transactionVerifier: TransactionVerifier;
  aiClient: AiClient;
  appleIdentity: AppleIdentity;
  mailer: Mailer;
}

/** What routes, socket handlers and jobs receive. */
export interface AppContext extends AppDependencies {
  io: SocketServer;
  jwtKey: CryptoKey;
  positionBuffer: PositionBuffer;
}
