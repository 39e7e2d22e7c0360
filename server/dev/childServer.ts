import { runEntryPoint, stopOnSignal } from '../src/process.ts';
import { startServer } from '../src/server.ts';
import { createDevDependencies } from './dependencies.ts';

// The process that startServerProcess forks: the server with stand-ins, on a migrated database.
await runEntryPoint(async () => {
  const server = await startServer(createDevDependencies(process.env));
  stopOnSignal(server.stop);
  process.on('disconnect', () => process.exit());
  process.on('message', () => process.send?.(process.resourceUsage()));
  process.send?.({ port: server.port });
});
