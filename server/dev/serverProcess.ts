import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../src/config.ts';

export interface ServerProcess {
  port: number;
  url: string;
  getResourceUsage(): Promise<NodeJS.ResourceUsage>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/**
 * Starts a server in its own process, on a free port unless `environment` has PORT.
 * The module at `entryUrl` must send `{ port }` once it listens.
 */
export async function startServerProcess(
  environment: Environment,
  entryUrl = new URL('childServer.ts', import.meta.url),
): Promise<ServerProcess> {
  const child = fork(entryUrl, {
    execArgv: ['--import', 'tsx'],
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.port) {
    throw new Error(`the server process exited with code ${child.exitCode} before it listened`);
  }

  return {
    port: message.port,
    url: `http://127.0.0.1:${message.port}`,
    async getResourceUsage() {
      child.send('resourceUsage');
      return (await once(child, 'message'))[0];
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
