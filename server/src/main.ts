import { createProductionDependencies } from './dependencies.ts';
import { runEntryPoint, stopOnSignal } from './process.ts';
import { startServer } from './server.ts';

await runEntryPoint(async () => {
  const server = await startServer(await createProductionDependencies(process.env));
  stopOnSignal(server.stop);
});
