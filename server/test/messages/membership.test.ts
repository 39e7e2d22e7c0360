import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import { addClubMember, createClub } from '../support/clubs.ts';
import { isMediaFileKept, uploadImage } from '../support/media.ts';
import {
  createDirectFixture,
  createGroupFixture,
  getThread,
  isInThreadRoom,
  listThreads,
  recordMessages,
  requestSend,
  sendMessage,
} from '../support/messages.ts';
import { connectSocket } from '../support/sockets.ts';
import { db } from '../support/testServer.ts';

describe('a non-member', () => {
  it.each([
    ['get', '', undefined],
    ['get', '/messages', undefined],
    ['patch', '', { name: 'Mine' }],
    ['put', '/mute', { isMuted: true }],
    ['put', '/read', { sequence: 1 }],
  ] as const)('gets a 404 from %s /threads/{threadId}%s', async (method, suffix, body) => {
    const { threadId } = await createGroupFixture();
    const nonMember = await createUser();

    expect((await nonMember[method](`/threads/${threadId}${suffix}`, body)).status).toBe(404);
  });

  it('cannot add themselves', async () => {
    const { threadId } = await createGroupFixture();
    const nonMember = await createUser();

    const response = await nonMember.post(`/threads/${threadId}/members`, {
      memberIds: [nonMember.id],
    });

    expect(response.status).toBe(404);
  });

  it("cannot join by creating a group with the thread's id", async () => {
    const { admin, threadId } = await createGroupFixture();
    const nonMember = await createUser();

    const response = await nonMember.post('/threads', {
      id: threadId,
      kind: 'group',
      memberIds: [admin.id],
    });

    expect(response.status).toBe(404);
  });

  it('cannot send', async () => {
    const { threadId } = await createGroupFixture();

    const { error } = await requestSend(await createUser(), threadId);

    expect(error).toMatchObject({ status: 404, code: 'thread_not_found' });
  });

  it('is not joined to the room, as a member is', async () => {
    const { member, threadId } = await createGroupFixture();

    expect(await isInThreadRoom(await connectSocket(await createUser()), threadId)).toBe(false);
    expect(await isInThreadRoom(await connectSocket(member), threadId)).toBe(true);
  });
});

describe('a change of membership', () => {
  it('starts delivery to the open socket of an added member', async () => {
    const { admin, threadId } = await createGroupFixture();
    const newMember = await createUser();
    const getReceivedMessages = await recordMessages(newMember);

    await admin.post(`/threads/${threadId}/members`, { memberIds: [newMember.id] }).expect(200);
    await sendMessage(admin, threadId, { text: 'Welcome' });

    expect(await getReceivedMessages()).toMatchObject([{ text: 'Welcome' }]);
  });

  it('stops delivery to the open socket of a removed member', async () => {
    const { admin, member, threadId } = await createGroupFixture();
    const getReceivedMessages = await recordMessages(member);
    await sendMessage(admin, threadId, { text: 'Before' });

    await admin.delete(`/threads/${threadId}/members/${member.id}`).expect(204);
    await sendMessage(admin, threadId, { text: 'After' });

    expect(await getReceivedMessages()).toMatchObject([{ text: 'Before' }]);
  });

  it("removes a former member's open socket from the room", async () => {
    const { admin, member, threadId } = await createGroupFixture();
    const socket = await connectSocket(member);

    await admin.delete(`/threads/${threadId}/members/${member.id}`).expect(204);

    await expect.poll(() => isInThreadRoom(socket, threadId)).toBe(false);
  });

  it('hides the history from a member who left', async () => {
    const { member, threadId } = await createGroupFixture();

    await member.delete(`/threads/${threadId}/members/${member.id}`).expect(204);

    expect((await member.get(`/threads/${threadId}/messages`)).status).toBe(404);
  });
});

describe('a club chat', () => {
  it('reaches an open socket only while its user is in the club', async () => {
    const club = await createClub();
    const user = await createUser();
    const getReceivedMessages = await recordMessages(user);

    await sendMessage(club.admin, club.threadId!, { text: 'Before' });
    await addClubMember(club, user);
    await sendMessage(club.admin, club.threadId!, { text: 'During' });
    await user.delete(`/clubs/${club.id}/membership`);
    await sendMessage(club.admin, club.threadId!, { text: 'After' });

    expect(await getReceivedMessages()).toMatchObject([{ text: 'During' }]);
  });

  it('refuses a member who is added without joining the club', async () => {
    const { admin, threadId } = await createClub();
    const memberIds = [(await createUser()).id];

    const response = await admin.post(`/threads/${threadId}/members`, { memberIds });

    expect(response.body.code).toBe('thread_not_group');
  });
});

describe('deleting an account', () => {
  it("deletes its direct threads, with the other user's files", async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    const mediaUrl = await uploadImage(sender);
    await sendMessage(sender, threadId, { mediaUrl });

    await db.query('DELETE FROM users WHERE id = $1', [recipient.id]);

    expect(await listThreads(sender)).toEqual([]);
    expect(await isMediaFileKept(mediaUrl)).toBe(false);
  });

  it('leaves its group to the other members, without its messages', async () => {
    const { admin, member, threadId } = await createGroupFixture();
    await sendMessage(member, threadId, { text: 'Kept' });
    await sendMessage(admin, threadId, { text: 'Deleted' });

    await db.query('DELETE FROM users WHERE id = $1', [admin.id]);

    expect(await getThread(member, threadId)).toMatchObject({
      adminId: member.id,
      memberCount: 2,
      unreadCount: 0,
      lastMessage: { text: 'Kept' },
    });
  });
});
