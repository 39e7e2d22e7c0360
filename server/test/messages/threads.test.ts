import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import {
  createDirectFixture,
  createDirectThread,
  createGroupFixture,
  getThread,
  listThreads,
} from '../support/messages.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { db } from '../support/testServer.ts';

async function insertUsers(userCount: number): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO users (handle, created_at)
     SELECT left(md5(gen_random_uuid()::text), 16), now() FROM generate_series(1, $1)
     RETURNING id`,
    [userCount],
  );
  return rows.map(row => row.id);
}

describe('direct threads', () => {
  it('gives a pair one thread when both open it at the same time', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);

    const [thread, otherThread] = await Promise.all([
      createDirectThread(user, otherUser),
      createDirectThread(otherUser, user),
    ]);

    expect(otherThread).toMatchObject({ id: thread.id, memberCount: 2 });
  });

  it('names the thread after the other user', async () => {
    const { sender, recipient, threadId } = await createDirectFixture();

    expect((await getThread(sender, threadId)).name).toBe(recipient.handle);
    expect((await getThread(recipient, threadId)).name).toBe(sender.handle);
  });

  it('refuses a thread with oneself', async () => {
    const user = await createUser();

    const response = await user.post('/threads', { kind: 'dm', memberIds: [user.id] });

    expect(response.body.code).toBe('thread_members_invalid');
  });

  it('refuses two other users', async () => {
    const user = await createUser();

    const response = await user.post('/threads', { kind: 'dm', memberIds: await insertUsers(2) });

    expect(response.body.code).toBe('thread_members_invalid');
  });

  it('refuses an unknown user', async () => {
    const user = await createUser();

    const response = await user.post('/threads', { kind: 'dm', memberIds: [randomUUID()] });

    expect(response.body.code).toBe('user_not_found');
  });

  it('refuses a third member', async () => {
    const { sender, threadId } = await createDirectFixture();

    const response = await sender.post(`/threads/${threadId}/members`, {
      memberIds: await insertUsers(1),
    });

    expect(response.body.code).toBe('thread_not_group');
  });
});

describe('groups', () => {
  it('makes the creator the admin and the first member', async () => {
    const { admin, member, otherMember, threadId } = await createGroupFixture();

    expect(await getThread(member, threadId)).toMatchObject({
      adminId: admin.id,
      memberIds: [admin.id, member.id, otherMember.id],
    });
  });

  it('creates one group when the request is retried', async () => {
    const admin = await createUser();
    const input = { id: randomUUID(), kind: 'group', memberIds: await insertUsers(2) };

    await admin.post('/threads', input).expect(201);
    await admin.post('/threads', input).expect(201);

    expect(await listThreads(admin)).toHaveLength(1);
  });

  it('tells the members of a new name', async () => {
    const { admin, member, threadId } = await createGroupFixture();
    const update = waitForEvent(await connectSocket(admin), 'thread:updated');

    await member.patch(`/threads/${threadId}`, { name: 'Sunday drivers' }).expect(200);

    expect(await update).toEqual({ threadId });
    expect((await getThread(admin, threadId)).name).toBe('Sunday drivers');
  });

  it('refuses to create a group of 101', async () => {
    const admin = await createUser();

    const response = await admin.post('/threads', {
      kind: 'group',
      memberIds: await insertUsers(100),
    });

    expect(response.body.code).toBe('group_full');
  });

  it('admits one of two simultaneous additions to a group of 99', async () => {
    const admin = await createUser();
    const { body: group } = await admin.post('/threads', {
      kind: 'group',
      memberIds: await insertUsers(98),
    });

    const responses = await Promise.all(
      (await insertUsers(2)).map(id =>
        admin.post(`/threads/${group.id}/members`, { memberIds: [id] }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect((await getThread(admin, group.id)).memberCount).toBe(100);
  });

  it('lets only the admin remove another member', async () => {
    const { member, otherMember, threadId } = await createGroupFixture();

    const response = await member.delete(`/threads/${threadId}/members/${otherMember.id}`);

    expect(response.status).toBe(403);
  });

  it('passes the admin role to the earliest member when the admin leaves', async () => {
    const { admin, member, threadId } = await createGroupFixture();

    await admin.delete(`/threads/${threadId}/members/${admin.id}`).expect(204);

    expect((await getThread(member, threadId)).adminId).toBe(member.id);
  });

  it('deletes the group when its last member leaves', async () => {
    const { admin, member, otherMember, threadId } = await createGroupFixture();

    for (const user of [admin, member, otherMember]) {
      await user.delete(`/threads/${threadId}/members/${user.id}`).expect(204);
    }

    expect((await db.query('SELECT FROM threads WHERE id = $1', [threadId])).rowCount).toBe(0);
  });
});
