import { deleteExpiredRateLimits } from '../../http/rateLimit.ts';
import type { Job } from '../../jobs/jobRunner.ts';
import { deleteExpiredNonces } from './apple.queries.ts';
import { deleteExpiredSessions } from './auth.queries.ts';

export const authJobs: Job[] = [
  {
    name: 'delete_expired_sessions',
    schedule: '10 3 * * *',
    run: ({ db, clock }) => deleteExpiredSessions(db, clock.now()),
  },
  {
    name: 'delete_expired_apple_nonces',
    schedule: '15 3 * * *',
    run: ({ db, clock }) => deleteExpiredNonces(db, clock.now()),
  },
  {
    name: 'delete_expired_rate_limits',
    schedule: '20 * * * *',
    run: ({ db, clock }) => deleteExpiredRateLimits(db, clock.now()),
  },
];
