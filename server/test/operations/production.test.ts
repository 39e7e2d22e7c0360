import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';

const DEPLOYED_PATHS = [
  'package.json',
  'tsconfig.json',
  'tsconfig.build.json',
  'src',
  'migrations',
];

const directory = await mkdtemp(join(tmpdir(), 'hoodpin-production-'));
const databaseName = `hoodpin_test_production_${process.pid}`;
const env = {
  PATH: process.env.PATH,
  PORT: '0',
  DATABASE_URL: getDatabaseUrl(databaseName),
  MEDIA_DIRECTORY: join(directory, 'media'),
  JWT_SECRET: 'x'.repeat(32),
};

function runUntilExit(environment: NodeJS.ProcessEnv) {
  return spawnSync(process.execPath, ['dist/main.js'], {
    cwd: directory,
    env: environment,
    encoding: 'utf8',
  });
}

async function startProductionServer() {
  const child = spawn(process.execPath, ['dist/main.js'], { cwd: directory, env });
  onTestFinished(() => void child.kill('SIGKILL'));
  const logEntries: { port?: number; req?: object }[] = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));
  const port = await vi.waitUntil(() => logEntries[0]?.port, { timeout: 20_000 });
  return { child, logEntries, url: `http://127.0.0.1:${port}` };
}

// A copy outside the repository, without dev/.
beforeAll(async () => {
  await Promise.all(
    DEPLOYED_PATHS.map(path => cp(path, join(directory, path), { recursive: true })),
  );
  await symlink(resolve('node_modules'), join(directory, 'node_modules'));
  await createDatabaseIfMissing(databaseName);
  for (const script of ['build', 'migrate']) {
    await promisify(execFile)('npm', ['run', script], { cwd: directory, env });
  }
}, 180_000);

afterAll(async () => {
  await dropDatabase(databaseName);
  await rm(directory, { recursive: true });
});

it('names each missing setting and exits', () => {
  expect(runUntilExit({})).toMatchObject({
    status: 1,
    stderr:
      'Invalid configuration. DATABASE_URL: is not set; MEDIA_DIRECTORY: is not set; JWT_SECRET: is not set\n',
  });
});

it('names the address of a database that it cannot open', () => {
  const { stderr } = runUntilExit({ ...env, DATABASE_URL: getDatabaseUrl('hoodpin_missing') });

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL at \S+:\d+ .* DATABASE_URL\.\n$/);
});

it('logs a request as JSON, with its id and without its query string', async () => {
  const { url, logEntries } = await startProductionServer();

  const response = await fetch(`${url}/health?lat=41.88`);

  await expect
    .poll(() => logEntries.at(-1)?.req)
    .toEqual({ id: response.headers.get('X-Request-Id'), method: 'GET', path: '/health' });
});

it('finishes an open request before it exits on SIGTERM', async () => {
  const { url, child } = await startProductionServer();
  const exit = once(child, 'exit');
  const request = createRequest(`${url}/auth/register`, {
    method: 'POST',
    agent: false,
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 10_000 });
  request.end(JSON.stringify({ email: 'driver@example.com', password: 'correct horse' }));

  expect((await once(request, 'response'))[0].statusCode).toBe(201);
  expect(await exit).toEqual([0, null]);
});

it('answers 503 on /health once the database is gone', async () => {
  const { url } = await startProductionServer();

  await dropDatabase(databaseName);

  expect((await fetch(`${url}/health`)).status).toBe(503);
});
