import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { createBlock } from '../support/relationships.ts';

function requestReport(reporter: TestUser, subjectId: string) {
  return reporter.post('/reports', { subjectType: 'user', subjectId, reason: 'harassment' });
}

it('accepts a report about a user who blocked the reporter', async () => {
  const [reporter, subject] = [await createUser(), await createUser()];
  await createBlock(subject, reporter);

  expect((await requestReport(reporter, subject.id)).status).toBe(204);
});

it('answers 404 for an unknown subject', async () => {
  expect((await requestReport(await createUser(), randomUUID())).status).toBe(404);
});

it('rejects the 51st report in a day', async () => {
  const [reporter, subject] = [await createUser(), await createUser()];
  for (let index = 0; index < 50; index += 1) {
    await requestReport(reporter, subject.id).expect(204);
  }

  expect((await requestReport(reporter, subject.id)).status).toBe(429);
});
