import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context.ts';

export interface Job {
  name: string;
  /** A cron expression in UTC. Each tick runs once, on one of the server processes. */
  schedule: string;
  run(context: AppContext): Promise<void>;
}

export function startJobRunner(jobs: Job[], context: AppContext): Promise<Runner> {
  return run({
    pgPool: context.db,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map(job => [job.name, () => job.run(context)])),
    parsedCronItems: parseCronItems(
      // The next tick repeats the work of a failed run, so there are no retries.
      jobs.map(job => ({
        task: job.name,
        match: job.schedule,
        options: { backfillPeriod: 0, maxAttempts: 1 },
      })),
    ),
  });
}
