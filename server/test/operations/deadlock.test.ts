import { expect, it, onTestFinished, vi } from 'vitest';
import { lockThread } from '../../src/modules/messages/threads.queries.ts';
import { createGroupFixture } from '../support/messages.ts';
import { db } from '../support/testServer.ts';

async function waitForBlockedQueries(queryCount: number): Promise<void> {
  await vi.waitUntil(
    async () => {
      const { rowCount } = await db.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount === queryCount;
    },
    { timeout: 10_000 },
  );
}

it('completes an account deletion and a group edit that deadlock', async () => {
  const { admin, member, threadId } = await createGroupFixture();
  const lockHolder = await db.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN');
  await lockThread(lockHolder, threadId);

  // The edit locks the thread and then the user. The deletion locks them in the opposite order.
  const editStatus = admin
    .post(`/threads/${threadId}/members`, { memberIds: [member.id] })
    .then(response => response.status);
  await waitForBlockedQueries(1);
  const deletionStatus = member.delete('/me').then(response => response.status);
  await waitForBlockedQueries(2);
  await lockHolder.query('COMMIT');

  expect(await deletionStatus).toBe(204);
  // PostgreSQL aborts either transaction. A repeated edit no longer finds the user.
  expect(await editStatus).toBeOneOf([200, 404]);
});
