import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { createDevDependencies } from '../../dev/dependencies.ts';
import { createApp } from '../../src/app.ts';
import { jobs } from '../../src/modules/index.ts';
import { TEST_START_TIME, TestClock } from './testClock.ts';

// Vitest loads this module once per test file, so each file has its own server and database.
const databaseName = `hoodpin_test_${randomBytes(6).toString('hex')}`;
const mediaDirectory = await mkdtemp(join(tmpdir(), 'hoodpin-test-'));
await createDatabaseIfMissing(databaseName, inject('templateDatabaseName'));

export const clock = new TestClock();

/** Exposes the stand-ins, such as `dependencies.mailer`. */
export const dependencies = {
  ...createDevDependencies({
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'error',
  }),
  clock,
};

const app = await createApp(dependencies);
await once(app.httpServer.listen(0, '127.0.0.1'), 'listening');

export const { context } = app;
export const { db } = context;
export const serverUrl = `http://127.0.0.1:${(app.httpServer.address() as AddressInfo).port}`;

export async function runJob(name: string): Promise<void> {
  await jobs.find(job => job.name === name)!.run(context);
}

beforeEach(() => clock.setTime(TEST_START_TIME));

afterAll(async () => {
  await context.io.close();
  await db.end();
  await dropDatabase(databaseName);
  await rm(mediaDirectory, { recursive: true });
});
