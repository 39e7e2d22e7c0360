import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { createMeet } from '../support/meets.ts';
import {
  createDirectFixture,
  createGroupFixture,
  getThread,
  listMessages,
  listThreads,
  recordMessages,
  requestSend,
  sendMessage,
} from '../support/messages.ts';
import { createBlock, createFollow } from '../support/relationships.ts';
import { db } from '../support/testServer.ts';

describe.each([
  ['the sender', (sender: TestUser, recipient: TestUser) => createBlock(sender, recipient)],
  ['the recipient', (sender: TestUser, recipient: TestUser) => createBlock(recipient, sender)],
])('a block by %s', (_blocker, separateUsers) => {
  it('refuses a direct message', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await separateUsers(sender, recipient);

    expect((await requestSend(sender, threadId)).error?.status).toBe(404);
  });

  it('hides the direct thread', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();
    await sendMessage(sender, threadId);
    await separateUsers(sender, recipient);

    expect(await listThreads(recipient)).toEqual([]);
  });

  it.each(['dm', 'group'])('refuses a new %s thread', async kind => {
    const [sender, recipient] = await Promise.all([createUser(), createUser()]);
    await separateUsers(sender, recipient);

    const response = await sender.post('/threads', { kind, memberIds: [recipient.id] });

    expect(response.body.code).toBe('user_not_found');
  });

  it('refuses to add the recipient to a group', async () => {
    const { admin, threadId } = await createGroupFixture();
    const recipient = await createUser();
    await separateUsers(admin, recipient);

    const response = await admin.post(`/threads/${threadId}/members`, {
      memberIds: [recipient.id],
    });

    expect(response.body.code).toBe('user_not_found');
  });

  it('delivers a group message to the other members only', async () => {
    const { admin, member, otherMember, threadId } = await createGroupFixture();
    const getBlockedMemberMessages = await recordMessages(member);
    const getOtherMemberMessages = await recordMessages(otherMember);
    await separateUsers(admin, member);

    await sendMessage(admin, threadId);
    await sendMessage(admin, threadId, { meetId: (await createMeet()).id });

    expect(await getBlockedMemberMessages()).toHaveLength(0);
    expect(await getOtherMemberMessages()).toHaveLength(2);
  });

  it("hides the sender from a group's history, preview, count and members", async () => {
    const { admin, member, otherMember, threadId } = await createGroupFixture();
    await sendMessage(admin, threadId);
    await separateUsers(admin, member);

    expect(await listMessages(member, threadId)).toEqual([]);
    expect(await getThread(member, threadId)).toMatchObject({
      lastMessage: null,
      unreadCount: 0,
      adminId: null,
      members: [{ id: member.id }, { id: otherMember.id }],
    });
  });
});

describe('a shared meet', () => {
  async function createFollowersMeetFixture() {
    const {
      admin: host,
      member: follower,
      otherMember: nonFollower,
      threadId,
    } = await createGroupFixture();
    await createFollow(follower, host);
    const meet = await createMeet({ title: 'Garage night', visibility: 'followers' }, host);
    return { host, follower, nonFollower, threadId, meetId: meet.id };
  }

  it('is resolved per viewer in the history', async () => {
    const { host, follower, nonFollower, threadId, meetId } = await createFollowersMeetFixture();

    await sendMessage(host, threadId, { meetId });

    expect(await listMessages(follower, threadId)).toMatchObject([
      { meet: { title: 'Garage night' } },
    ]);
    expect(await listMessages(nonFollower, threadId)).toMatchObject([
      { hasMeet: true, meet: null },
    ]);
  });

  it('is resolved per viewer on the socket', async () => {
    const { host, follower, nonFollower, threadId, meetId } = await createFollowersMeetFixture();
    const getFollowerMessages = await recordMessages(follower);
    const getNonFollowerMessages = await recordMessages(nonFollower);

    await sendMessage(host, threadId, { meetId });

    expect(await getFollowerMessages()).toMatchObject([{ meet: { title: 'Garage night' } }]);
    expect(await getNonFollowerMessages()).toMatchObject([{ hasMeet: true, meet: null }]);
  });

  it('must be visible to the sender', async () => {
    const { nonFollower, threadId, meetId } = await createFollowersMeetFixture();

    expect((await requestSend(nonFollower, threadId, { meetId })).error?.code).toBe(
      'meet_not_found',
    );
  });

  it('leaves its message when it is deleted', async () => {
    const { host, threadId, meetId } = await createFollowersMeetFixture();
    await sendMessage(host, threadId, { meetId });

    await db.query('DELETE FROM meets WHERE id = $1', [meetId]);

    expect(await listMessages(host, threadId)).toMatchObject([{ hasMeet: true, meet: null }]);
  });
});
