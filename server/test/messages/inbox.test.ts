import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import { uploadImage } from '../support/media.ts';
import {
  createDirectFixture,
  createGroup,
  createGroupFixture,
  getUnreadMessageCount,
  listThreads,
  sendMessage,
} from '../support/messages.ts';
import { listNotifications } from '../support/notifications.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, db } from '../support/testServer.ts';

describe('the thread list', () => {
  it('omits a direct thread that has no message', async () => {
    const { recipient } = await createDirectFixture();

    expect(await listThreads(recipient)).toEqual([]);
  });

  it('previews the last message', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId, { text: 'First' });
    await sendMessage(sender, threadId, { text: 'Second' });

    expect(await listThreads(recipient)).toMatchObject([
      { lastMessage: { text: 'Second', sentAt: '2027-01-09T14:00:00.000Z' } },
    ]);
  });

  it('puts the thread with the newest message first', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const group = await createGroup(sender, [recipient]);
    clock.advanceTime({ seconds: 1 });
    await sendMessage(sender, threadId);

    expect(await listThreads(recipient)).toMatchObject([{ id: threadId }, { id: group.id }]);
  });

  it.each([
    ['CREW', 1],
    ['%', 0],
  ])('matches the search %s with %i of the names', async (search, expectedCount) => {
    const { member } = await createGroupFixture();

    expect((await member.get('/threads', { search })).body.items).toHaveLength(expectedCount);
  });

  it('pages through threads that share one timestamp', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    await Promise.all([1, 2, 3].map(() => createGroup(user, [otherUser])));

    const { body: firstPage } = await user.get('/threads', { limit: 2 });
    const { body: secondPage } = await user.get('/threads', { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual(await listThreads(user));
  });
});

describe('unread counts', () => {
  it("count other members' messages only", async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId);
    await sendMessage(sender, threadId);
    await sendMessage(recipient, threadId);

    expect(await listThreads(recipient)).toMatchObject([{ unreadCount: 2 }]);
    expect(await getUnreadMessageCount(recipient)).toBe(2);
  });

  it('keep a later message with the same timestamp unread', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId);
    await sendMessage(sender, threadId);

    await recipient.put(`/threads/${threadId}/read`, { sequence: 1 }).expect(204);

    expect(await getUnreadMessageCount(recipient)).toBe(1);
  });

  it('ignore a lower sequence from another phone', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId);
    await recipient.put(`/threads/${threadId}/read`, { sequence: 1 }).expect(204);

    await recipient.put(`/threads/${threadId}/read`, { sequence: 0 }).expect(204);

    expect(await getUnreadMessageCount(recipient)).toBe(0);
  });

  it('count a message that follows a read of a future sequence', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await recipient.put(`/threads/${threadId}/read`, { sequence: 10 ** 15 }).expect(204);

    await sendMessage(sender, threadId);

    expect(await getUnreadMessageCount(recipient)).toBe(1);
  });

  it('start at 0 for a member who joins later', async () => {
    const { admin, threadId } = await createGroupFixture();
    const newMember = await createUser();
    await sendMessage(admin, threadId);

    await admin.post(`/threads/${threadId}/members`, { memberIds: [newMember.id] }).expect(200);

    expect(await getUnreadMessageCount(newMember)).toBe(0);
  });

  it('leave a muted thread out of the total', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId);

    await recipient.put(`/threads/${threadId}/mute`, { isMuted: true }).expect(200);

    expect(await getUnreadMessageCount(recipient)).toBe(0);
    expect(await listThreads(recipient)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('stop at 100', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await db.query(
      `INSERT INTO messages (id, thread_id, sequence, sender_id, text, sent_at)
       SELECT gen_random_uuid(), $1, generate_series(1, 101), $2, 'Hello', now()`,
      [threadId, sender.id],
    );
    await db.query('UPDATE threads SET last_sequence = 101 WHERE id = $1', [threadId]);

    expect(await getUnreadMessageCount(recipient)).toBe(100);
  });
});

describe('message notifications', () => {
  it('quote the sender and the text on the socket', async () => {
    const { admin, member, threadId } = await createGroupFixture();
    const notification = waitForEvent(await connectSocket(member), 'notification:new');

    await sendMessage(admin, threadId, { text: 'Gate opens at 7' });

    expect(await notification).toEqual({
      kind: 'messages',
      title: 'Track crew',
      body: `${admin.handle}: Gate opens at 7`,
      path: `threads/${threadId}`,
    });
  });

  it('describe a photo that has no text', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const notification = waitForEvent(await connectSocket(recipient), 'notification:new');

    await sendMessage(sender, threadId, { mediaUrl: await uploadImage(sender) });

    expect(await notification).toMatchObject({ title: sender.handle, body: 'Sent a photo' });
  });

  it('are stored without the text', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();

    await sendMessage(sender, threadId);

    expect(await listNotifications(recipient)).toMatchObject([{ body: 'Sent you a message' }]);
  });

  it('skip a member who muted the thread', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await recipient.put(`/threads/${threadId}/mute`, { isMuted: true }).expect(200);

    await sendMessage(sender, threadId);

    expect(await listNotifications(recipient)).toEqual([]);
  });

  it('become read with their thread', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId);

    await recipient.put(`/threads/${threadId}/read`, { sequence: 1 }).expect(204);

    expect(await listNotifications(recipient)).toMatchObject([{ isRead: true }]);
  });
});
