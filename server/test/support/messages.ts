import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import type { ErrorBody } from '../../src/http/errors.ts';
import type { Message, MessageInput } from '../../src/modules/messages/messages.schemas.ts';
import { getThreadRoom } from '../../src/modules/messages/threadRooms.ts';
import type { Thread, ThreadSummary } from '../../src/modules/messages/threads.schemas.ts';
import { createUser, type TestUser } from './clients.ts';
import { connectSocket } from './sockets.ts';
import { context } from './testServer.ts';

type Acknowledgement = Message & { error?: ErrorBody & { status: number } };

export async function createDirectThread(user: TestUser, otherUser: TestUser): Promise<Thread> {
  return (await user.post('/threads', { kind: 'dm', memberIds: [otherUser.id] }).expect(201)).body;
}

export async function createGroup(admin: TestUser, members: TestUser[]): Promise<Thread> {
  const input = { kind: 'group', name: 'Track crew', memberIds: members.map(({ id }) => id) };
  return (await admin.post('/threads', input).expect(201)).body;
}

export async function createDirectFixture(): Promise<{
  sender: TestUser;
  recipient: TestUser;
  threadId: string;
}> {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  return { sender, recipient, threadId: (await createDirectThread(sender, recipient)).id };
}

export async function createGroupFixture(): Promise<{
  admin: TestUser;
  member: TestUser;
  otherMember: TestUser;
  threadId: string;
}> {
  const [admin, member, otherMember] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  const group = await createGroup(admin, [member, otherMember]);
  return { admin, member, otherMember, threadId: group.id };
}

/** Emits `message:send` on a new socket, and returns the acknowledgement, which may be a refusal. */
export async function requestSend(
  sender: TestUser,
  threadId: string,
  content: Partial<MessageInput> = { text: 'Hello' },
): Promise<Acknowledgement> {
  const socket = await connectSocket(sender);
  return socket.emitWithAck('message:send', { id: randomUUID(), threadId, ...content });
}

export async function sendMessage(
  sender: TestUser,
  threadId: string,
  content?: Partial<MessageInput>,
): Promise<Message> {
  const acknowledgement = await requestSend(sender, threadId, content);
  if (acknowledgement.error) {
    throw new Error(`message:send was refused: ${JSON.stringify(acknowledgement.error)}`);
  }
  return acknowledgement;
}

/** Returns the first page, newest first. */
export async function listMessages(viewer: TestUser, threadId: string): Promise<Message[]> {
  return (await viewer.get(`/threads/${threadId}/messages`).expect(200)).body.items;
}

export async function listThreads(viewer: TestUser): Promise<ThreadSummary[]> {
  return (await viewer.get('/threads').expect(200)).body.items;
}

export async function getThread(viewer: TestUser, threadId: string): Promise<Thread> {
  return (await viewer.get(`/threads/${threadId}`).expect(200)).body;
}

export async function getUnreadMessageCount(viewer: TestUser): Promise<number> {
  return (await viewer.get('/me/messages/unread-count').expect(200)).body.unreadCount;
}

export async function isInThreadRoom(socket: Socket, threadId: string): Promise<boolean> {
  const roomSockets = await context.io.local.in(getThreadRoom(threadId)).fetchSockets();
  return roomSockets.some(({ id }) => id === socket.id);
}

/**
 * Connects a socket, and returns a function that resolves to the messages it has received. That
 * function waits for a sentinel message, so that a test can assert that nothing arrived without a delay.
 */
export async function recordMessages(
  user: TestUser,
  serverUrl?: string,
): Promise<() => Promise<Message[]>> {
  const socket = await connectSocket(user, serverUrl);
  const sentinelId = randomUUID();
  const messages: Message[] = [];
  const sentinelArrival = new Promise<void>(resolve =>
    socket.on('message:new', (message: Message) =>
      message.id === sentinelId ? resolve() : messages.push(message),
    ),
  );
  return async () => {
    const sentinelSender = await createUser();
    const thread = await createDirectThread(sentinelSender, user);
    await sendMessage(sentinelSender, thread.id, { id: sentinelId, text: 'Sentinel' });
    await sentinelArrival;
    return messages;
  };
}
