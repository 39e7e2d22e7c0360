import { expect, it, onTestFinished, vi } from 'vitest';
import { startJobRunner } from '../../src/jobs/jobRunner.ts';
import { context, db } from '../support/testServer.ts';

it('runs a tick once when two runners share the database', async () => {
  // The system time starts shortly before a tick, so that the test need not wait for a full minute.
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date('2026-01-01T00:00:55Z'),
    shouldAdvanceTime: true,
  });
  const run = vi.fn(async () => {});
  const jobs = [{ name: 'count_runs', schedule: '* * * * *', run }];
  const runners = await Promise.all([startJobRunner(jobs, context), startJobRunner(jobs, context)]);
  onTestFinished(async () => {
    await Promise.all(runners.map(runner => runner.stop()));
    vi.useRealTimers();
  });

  await Promise.all(
    runners.map(({ events }) => new Promise(resolve => events.once('cron:scheduled', resolve))),
  );
  await expect
    .poll(async () => (await db.query('SELECT FROM graphile_worker.jobs')).rowCount)
    .toBe(0);

  expect(run).toHaveBeenCalledTimes(1);
}, 90_000);
