import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { io } from 'socket.io-client';
import type { Message, Thread } from '../../src/services/api/generated/endpoints';
import type { Account } from './accounts';
import type { Device } from './Device';
import { SERVER_URL } from './environment';

/** A pan across one of the seed images, in VP9, which every Chromium build decodes. */
export const VIDEO_PATH = resolve(__dirname, '../fixtures/pan-30s.mp4');
export const PHOTO_PATH = resolve(
  __dirname,
  '../../server/dev/seed/images/coupe-orange-lakefront.jpg',
);

export async function createDirectThread(account: Account, otherAccount: Account): Promise<Thread> {
  return (await account.api.post('/threads', { kind: 'dm', memberIds: [otherAccount.id] })).data;
}

export async function createGroup(
  admin: Account,
  name: string,
  members: Account[],
): Promise<Thread> {
  return (
    await admin.api.post('/threads', {
      kind: 'group',
      name,
      memberIds: members.map(({ id }) => id),
    })
  ).data;
}

/** Sends each text or shared meet in order, without a device. */
export async function sendMessages(
  sender: Account,
  threadId: string,
  contents: (string | { meetId: string })[],
): Promise<void> {
  const socket = io(SERVER_URL, {
    transports: ['websocket'],
    auth: { token: sender.session.accessToken },
  });
  try {
    for (const content of contents) {
      const fields = typeof content === 'string' ? { text: content } : content;
      const { error } = await socket.emitWithAck('message:send', {
        id: randomUUID(),
        threadId,
        ...fields,
      });
      if (error) {
        throw new Error(`message:send was refused: ${JSON.stringify(error)}`);
      }
    }
  } finally {
    socket.close();
  }
}

export async function listMessages(viewer: Account, threadId: string): Promise<Message[]> {
  return (await viewer.api.get(`/threads/${threadId}/messages`)).data.items;
}

export function generateTexts(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export async function submitText(device: Device, text: string): Promise<void> {
  await device.getField('Message').fill(text);
  await device.getButton('Send').click();
}

export async function attachFile(
  device: Device,
  menuLabel: string,
  filePath: string,
): Promise<void> {
  await device.getButton('Add a photo or video').click();
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton(menuLabel).click();
  await (await fileChooser).setFiles(filePath);
}
