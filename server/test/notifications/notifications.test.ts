import { beforeEach, expect, it } from 'vitest';
import { notifyUsers } from '../../src/modules/notifications/notifications.service.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { listNotifications } from '../support/notifications.ts';
import { createBlock } from '../support/relationships.ts';
import { collectEvents, connectSocket, waitForEvent } from '../support/sockets.ts';
import { context } from '../support/testServer.ts';

let actor: TestUser;
let recipient: TestUser;

function sendNotification(overrides: object = {}): Promise<void> {
  return notifyUsers(context, {
    actorId: actor.id,
    recipientIds: [recipient.id],
    kind: 'comments',
    title: 'Maya',
    body: 'Commented',
    path: 'posts/1',
    ...overrides,
  });
}

beforeEach(async () => {
  [actor, recipient] = [await createUser(), await createUser()];
});

it('stores the body, not the preview', async () => {
  await sendNotification({ preview: 'Nice wheels' });

  expect(await listNotifications(recipient)).toMatchObject([
    { body: 'Commented', actor: { id: actor.id } },
  ]);
});

it('sends the preview over the socket', async () => {
  const event = waitForEvent(await connectSocket(recipient), 'notification:new');

  await sendNotification({ preview: 'Nice wheels' });

  expect(await event).toMatchObject({ body: 'Nice wheels', path: 'posts/1' });
});

it('sends nothing to other sockets when there is no recipient', async () => {
  const events = collectEvents(await connectSocket(recipient), 'notification:new');

  await sendNotification({ recipientIds: [], body: 'For nobody' });
  await sendNotification({ body: 'For the recipient' });

  await expect.poll(() => events).toMatchObject([{ body: 'For the recipient' }]);
});

it("replaces an actor's earlier notification about the same subject", async () => {
  await sendNotification({ body: 'First' });
  await sendNotification({ body: 'Second' });

  expect(await listNotifications(recipient)).toMatchObject([{ body: 'Second' }]);
});

it('skips a muted kind', async () => {
  await recipient.put('/me/notification-options', { mutedKinds: ['comments'] });

  await sendNotification();

  expect(await listNotifications(recipient)).toEqual([]);
});

it('hides the earlier notifications of a blocked actor', async () => {
  await sendNotification();

  await createBlock(recipient, actor);

  expect(await listNotifications(recipient)).toEqual([]);
});

it('counts only the notifications since the inbox was read', async () => {
  await sendNotification();
  await recipient.post('/me/notifications/read');

  await sendNotification({ path: 'posts/2' });

  expect((await recipient.get('/me/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
});
