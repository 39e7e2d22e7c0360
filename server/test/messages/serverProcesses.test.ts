import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../dev/serverProcess.ts';
import type { Page } from '../../src/http/pagination.ts';
import type { Message } from '../../src/modules/messages/messages.schemas.ts';
import type { TestUser } from '../support/clients.ts';
import {
  createDirectFixture,
  createGroupFixture,
  recordMessages,
  sendMessage,
} from '../support/messages.ts';
import { collectEvents, connectSocket } from '../support/sockets.ts';
import { clock, context, db } from '../support/testServer.ts';

/** Starts a second server on the test server's database. */
async function startSecondServer(): Promise<ServerProcess> {
  const { DATABASE_URL, MEDIA_DIRECTORY } = context.config;
  const server = await startServerProcess({ DATABASE_URL, MEDIA_DIRECTORY });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function listAllMessages(viewer: TestUser, threadId: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Message> = (await viewer.get(`/threads/${threadId}/messages`, { cursor }))
      .body;
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages.reverse();
}

async function waitUntilStored(messageId: string): Promise<void> {
  await expect
    .poll(async () => (await db.query('SELECT FROM messages WHERE id = $1', [messageId])).rowCount)
    .toBe(1);
}

// The second server checks access tokens against the system clock.
beforeEach(() => clock.setTime(new Date().toISOString()));

describe('several server processes', () => {
  it('deliver 200 messages once each and in order, across disconnects and a restart', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const receivedMessages = collectEvents(
      await connectSocket(recipient),
      'message:new',
    ) as Message[];
    const expectedTexts = Array.from({ length: 200 }, (_, index) => `Message ${index}`);
    let server = await startSecondServer();
    let socket = await connectSocket(sender, server.url);

    for (const [index, text] of expectedTexts.entries()) {
      const input = { id: randomUUID(), threadId, text };
      // Every tenth attempt loses its connection, alternately before and after the commit.
      if (index % 10 === 5) {
        socket.emit('message:send', input);
        if (index % 20 === 15) {
          await waitUntilStored(input.id);
        }
        socket.disconnect();
        socket = await connectSocket(sender, server.url);
      }
      if (index === 100) {
        await expect.poll(() => receivedMessages).toHaveLength(100);
        const exit = server.stop('SIGKILL');
        socket.emit('message:send', input);
        await exit;
        server = await startSecondServer();
        socket = await connectSocket(sender, server.url);
      }
      await socket.emitWithAck('message:send', input);
    }

    await expect.poll(() => receivedMessages).toHaveLength(200);
    expect(receivedMessages.map(({ text }) => text)).toEqual(expectedTexts);
    expect((await listAllMessages(recipient, threadId)).map(({ text }) => text)).toEqual(
      expectedTexts,
    );
  }, 90_000);

  it('stop delivering to a member who was removed through another process', async () => {
    const { admin, member, threadId } = await createGroupFixture();
    const getReceivedMessages = await recordMessages(member, (await startSecondServer()).url);
    await sendMessage(admin, threadId, { text: 'Before' });

    await admin.delete(`/threads/${threadId}/members/${member.id}`).expect(204);
    await sendMessage(admin, threadId, { text: 'After' });

    expect(await getReceivedMessages()).toMatchObject([{ text: 'Before' }]);
  });
});
