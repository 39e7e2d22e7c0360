import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { startDevServer } from '../../dev/devServer.ts';
import { runEntryPoint, stopOnSignal } from '../../src/process.ts';

// The dev server on a temporary database and media directory, for the app's end-to-end tests.
await runEntryPoint(async () => {
  const databaseName = `hoodpin_e2e_${process.env.PORT}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'hoodpin-e2e-'));
  await dropDatabase(databaseName);

  const server = await startDevServer({
    PORT: process.env.PORT,
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: mediaDirectory,
  });
  stopOnSignal(async () => {
    await server.stop();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  });
});
