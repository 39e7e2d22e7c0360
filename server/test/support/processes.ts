import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../dev/serverProcess.ts';
import type { TestUser } from './clients.ts';
import { context } from './testServer.ts';

/** The PostgreSQL application_name of the second process's connections. */
export const SECOND_PROCESS_NAME = 'second_process';

/** Starts another server on this test file's database, until the test ends. It uses the real clock. */
export async function startSecondProcess(port = 0): Promise<ServerProcess> {
  const { DATABASE_URL, MEDIA_DIRECTORY } = context.config;
  const server = await startServerProcess({
    DATABASE_URL,
    MEDIA_DIRECTORY,
    PORT: String(port),
    PGAPPNAME: SECOND_PROCESS_NAME,
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

export function createAgent(user: TestUser, { url }: ServerProcess): supertest.Agent {
  return supertest.agent(url).auth(user.accessToken!, { type: 'bearer' });
}
