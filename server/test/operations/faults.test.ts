import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import type { ServerProcess } from '../../dev/serverProcess.ts';
import { createUser } from '../support/clients.ts';
import { buildModInput, createCar } from '../support/garage.ts';
import { buildMeetInput } from '../support/meets.ts';
import { createDirectFixture } from '../support/messages.ts';
import { createAgent, SECOND_PROCESS_NAME, startSecondProcess } from '../support/processes.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, db } from '../support/testServer.ts';

const WRITE_COUNT_PER_KIND = 40;
const RETRY_OPTIONS = { timeout: 25_000, interval: 100 };

/** Sends one write with a client-generated id, and rejects unless it is acknowledged. */
type Writer = (id: string) => Promise<unknown>;

async function dropConnections(): Promise<void> {
  await db.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [SECOND_PROCESS_NAME],
  );
}

async function killAndRestart(server: ServerProcess): Promise<void> {
  await server.stop('SIGKILL');
  await startSecondProcess(server.port);
}

async function createWriters(
  server: ServerProcess,
): Promise<{ userId: string; writers: Writer[] }> {
  const { sender, threadId } = await createDirectFixture();
  const car = await createCar(sender);
  const agent = createAgent(sender, server);
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: sender.accessToken },
    reconnection: false,
  });
  onTestFinished(() => void socket.close());

  const writers: Writer[] = [
    id => agent.put(`/mods/${id}`).send(buildModInput(car.id)).expect(200),
    id => agent.post('/meets').send(buildMeetInput({ id })).expect(201),
    id => agent.post('/posts').send({ id, text: 'Update' }).expect(201),
    async id =>
      expect(
        await socket
          .connect()
          .timeout(2000)
          .emitWithAck('message:send', { id, threadId, text: 'Hello' }),
      ).toMatchObject({ id }),
  ];
  return { userId: sender.id, writers };
}

async function selectWrittenIds(userId: string): Promise<string[]> {
  const { rows } = await db.query(
    `SELECT mods.id FROM mods JOIN cars ON cars.id = car_id WHERE owner_id = $1
     UNION ALL SELECT id FROM meets WHERE host_id = $1
     UNION ALL SELECT id FROM posts WHERE author_id = $1
     UNION ALL SELECT id FROM messages WHERE sender_id = $1
     ORDER BY id`,
    [userId],
  );
  return rows.map(row => row.id);
}

beforeEach(() => clock.setTime(new Date().toISOString()));

it.each([
  ['SIGKILL', killAndRestart],
  ['the loss of all database connections', dropConnections],
])(
  'stores each acknowledged write once across %s',
  async (_description, causeFault) => {
    const server = await startSecondProcess();
    const { userId, writers } = await createWriters(server);
    const acknowledgedIds: string[] = [];
    let fault: Promise<void> | undefined;

    async function runWriter(sendWrite: Writer): Promise<void> {
      for (let index = 0; index < WRITE_COUNT_PER_KIND; index += 1) {
        const id = randomUUID();
        await vi.waitFor(async () => sendWrite(id), RETRY_OPTIONS);
        acknowledgedIds.push(id);
        if (acknowledgedIds.length === WRITE_COUNT_PER_KIND) {
          fault = causeFault(server);
        }
      }
    }
    await Promise.all(writers.map(runWriter));
    await fault;

    expect(await selectWrittenIds(userId)).toEqual(acknowledgedIds.toSorted());
  },
  60_000,
);

describe('after the loss of all database connections', () => {
  async function dropConnectionsUnderSocket(): Promise<{
    server: ServerProcess;
    disconnectReason: unknown;
  }> {
    const server = await startSecondProcess();
    const disconnection = waitForEvent(
      await connectSocket(await createUser(), server.url),
      'disconnect',
    );
    await dropConnections();
    return { server, disconnectReason: await disconnection };
  }

  it('closes the transport of a socket that may have missed events, so that it reconnects', async () => {
    const { disconnectReason } = await dropConnectionsUnderSocket();

    expect(disconnectReason).toBe('transport close');
  });

  it('still exits on SIGTERM', async () => {
    const { server } = await dropConnectionsUnderSocket();

    await expect(server.stop('SIGTERM')).resolves.toBeUndefined();
  });
});
