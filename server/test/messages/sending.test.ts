import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUser } from '../support/clients.ts';
import { isMediaFileKept, uploadImage, uploadVideo } from '../support/media.ts';
import { createMeet } from '../support/meets.ts';
import {
  createDirectFixture,
  createGroupFixture,
  listMessages,
  recordMessages,
  requestSend,
  sendMessage,
} from '../support/messages.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, db } from '../support/testServer.ts';

describe('message:send', () => {
  it('acknowledges with the stored message', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();

    const message = await sendMessage(sender, threadId, { text: ' See you at 8 ' });

    expect(message).toMatchObject({ senderId: sender.id, sequence: 1, text: 'See you at 8' });
    expect(await listMessages(recipient, threadId)).toEqual([message]);
  });

  it('delivers the message to a connected member', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const getReceivedMessages = await recordMessages(recipient);

    const message = await sendMessage(sender, threadId);

    expect(await getReceivedMessages()).toEqual([message]);
  });

  it("delivers the message to the sender's other phone", async () => {
    const { sender, threadId } = await createDirectFixture();
    const getReceivedMessages = await recordMessages(sender);

    const message = await sendMessage(sender, threadId);

    expect(await getReceivedMessages()).toEqual([message]);
  });

  it('stores and delivers a message once when its id is sent twice at the same time', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const getReceivedMessages = await recordMessages(recipient);
    const content = { id: randomUUID(), mediaUrl: await uploadImage(sender) };

    await Promise.all([
      sendMessage(sender, threadId, content),
      sendMessage(sender, threadId, content),
    ]);

    expect(await listMessages(recipient, threadId)).toHaveLength(1);
    expect(await getReceivedMessages()).toHaveLength(1);
  });

  it("refuses the id of another sender's message", async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const { id } = await sendMessage(sender, threadId);

    const { error } = await requestSend(recipient, threadId, { id, text: 'Mine' });

    expect(error).toMatchObject({ status: 409, code: 'message_id_taken' });
  });

  it('gives simultaneous messages consecutive sequences', async () => {
    const { admin, member, otherMember, threadId } = await createGroupFixture();

    await Promise.all([admin, member, otherMember, admin].map(user => sendMessage(user, threadId)));

    const messages = await listMessages(admin, threadId);
    expect(messages.map(({ sequence }) => sequence)).toEqual([4, 3, 2, 1]);
  });

  it('keeps sentAt from decreasing when the clock goes back', async () => {
    const { sender, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId);
    clock.advanceTime({ seconds: -5 });

    expect((await sendMessage(sender, threadId)).sentAt).toBe('2027-01-09T14:00:00.000Z');
  });

  it('delivers 5,000 characters that exceed the size of a PostgreSQL notification', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const getReceivedMessages = await recordMessages(recipient);
    const text = '車'.repeat(5000);

    await sendMessage(sender, threadId, { text });

    expect(await getReceivedMessages()).toMatchObject([{ text }]);
  });

  it.each([
    ['no content', {}],
    ['blank text', { text: ' \n' }],
    ['5,001 characters', { text: 'a'.repeat(5001) }],
    ['a NUL character', { text: 'a\0' }],
    ['an external mediaUrl', { mediaUrl: 'https://example.com/car.jpg' }],
  ])('refuses a message with %s', async (_description, content) => {
    const { sender, threadId } = await createDirectFixture();

    const { error } = await requestSend(sender, threadId, content);

    expect(error).toMatchObject({ status: 422, code: 'validation_failed' });
  });

  it('describes an attached video', async () => {
    const { sender, threadId } = await createDirectFixture();
    const mediaUrl = await uploadVideo(sender);

    const message = await sendMessage(sender, threadId, { mediaUrl });

    expect(message).toMatchObject({ mediaUrl, mediaType: 'video', media: { durationSeconds: 2 } });
  });

  it("refuses another user's upload", async () => {
    const { sender, threadId } = await createDirectFixture();
    const mediaUrl = await uploadImage(await createUser());

    const { error } = await requestSend(sender, threadId, { mediaUrl });

    expect(error?.code).toBe('media_not_attachable');
  });
});

describe('message history', () => {
  it('pages through messages that share one timestamp', async () => {
    const { sender, threadId } = await createDirectFixture();
    for (const text of ['1', '2', '3']) {
      await sendMessage(sender, threadId, { text });
    }
    const path = `/threads/${threadId}/messages`;

    const { body: firstPage } = await sender.get(path, { limit: 2 });
    const { body: secondPage } = await sender.get(path, { limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ text: '3' }, { text: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ text: '1' }], nextCursor: null });
  });

  it.each([1, 5])(
    'takes 4 SQL statements, with the session check, for a page of %i',
    async limit => {
      const { sender, threadId } = await createDirectFixture();
      for (let index = 0; index < limit; index += 1) {
        await sendMessage(sender, threadId, {
          mediaUrl: await uploadImage(sender),
          meetId: (await createMeet()).id,
        });
      }
      const querySpy = vi.spyOn(db, 'query');
      onTestFinished(() => querySpy.mockRestore());

      await sender.get(`/threads/${threadId}/messages`, { limit }).expect(200);

      expect(querySpy).toHaveBeenCalledTimes(4);
    },
  );

  it.each(['abc', '-1', '1e30'])('refuses the cursor %s', async cursor => {
    const { sender, threadId } = await createDirectFixture();

    expect((await sender.get(`/threads/${threadId}/messages`, { cursor })).status).toBe(422);
  });
});

describe('deleting a message', () => {
  it('removes it for every member', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const { id: messageId } = await sendMessage(sender, threadId);
    const deletion = waitForEvent(await connectSocket(recipient), 'message:deleted');

    await sender.delete(`/threads/${threadId}/messages/${messageId}`).expect(204);

    expect(await deletion).toEqual({ threadId, messageId });
    expect(await listMessages(recipient, threadId)).toEqual([]);
  });

  it('deletes its file', async () => {
    const { sender, threadId } = await createDirectFixture();
    const mediaUrl = await uploadImage(sender);
    const { id } = await sendMessage(sender, threadId, { mediaUrl });

    await sender.delete(`/threads/${threadId}/messages/${id}`).expect(204);

    expect(await isMediaFileKept(mediaUrl)).toBe(false);
  });

  it('is refused to anyone but the sender', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const { id } = await sendMessage(sender, threadId);

    expect((await recipient.delete(`/threads/${threadId}/messages/${id}`)).status).toBe(404);
  });
});
