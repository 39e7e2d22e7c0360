import { resolve } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { PREVIEW_PORT, SERVER_PORT, SERVER_URL } from './environment';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

/** The real server on a temporary database, and a build of the preview. */
export function createWebServers(
  mode: 'development' | 'production',
): PlaywrightTestConfig['webServer'] {
  const commonOptions = { env: { PORT: String(SERVER_PORT), NODE_ENV: mode }, timeout: 180_000 };
  return [
    {
      ...commonOptions,
      command: 'exec node --import tsx test/support/endToEndServer.ts',
      cwd: resolve(ROOT_DIRECTORY, 'server'),
      url: `${SERVER_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      ...commonOptions,
      command: `npx vite build dev/preview --mode ${mode} --logLevel error && npx vite preview dev/preview --port ${PREVIEW_PORT} --logLevel silent`,
      cwd: ROOT_DIRECTORY,
      url: `http://localhost:${PREVIEW_PORT}/app.html`,
    },
  ];
}
