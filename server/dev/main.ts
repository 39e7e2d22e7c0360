import { runEntryPoint, stopOnSignal } from '../src/process.ts';
import { startDevServer } from './devServer.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/members.ts';

await runEntryPoint(async () => {
  const server = await startDevServer(process.env);
  stopOnSignal(server.stop);

  console.log(`API: http://localhost:${server.port}`);
  for (const { email, description } of TEST_LOGINS) {
    console.log(`Test login: ${email} / ${TEST_PASSWORD} (${description})`);
  }
});
