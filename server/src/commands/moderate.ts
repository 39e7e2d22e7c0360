import { createApp } from '../app.ts';
import { createProductionDependencies } from '../dependencies.ts';
import { runEntryPoint } from '../process.ts';
import { runModerationCommand } from './moderationCommand.ts';

await runEntryPoint(async () => {
  // The app does not listen. Its socket adapter reaches the running servers through PostgreSQL.
  const { context } = await createApp(await createProductionDependencies(process.env));
  console.log(await runModerationCommand(context, process.argv.slice(2)));
  await context.io.close();
  await context.db.end();
});
