import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/transaction.ts';
import { anonymousClient, createUser } from '../support/clients.ts';
import { createCar } from '../support/garage.ts';
import { createMeet } from '../support/meets.ts';
import { db } from '../support/testServer.ts';

it('reports a healthy database', async () => {
  expect((await anonymousClient.get('/health')).body).toEqual({ status: 'ok' });
});

it('answers 400 to unparsable JSON', async () => {
  const response = await anonymousClient
    .createRequest('post', '/auth/login')
    .type('json')
    .send('{"email":');

  expect(response.status).toBe(400);
  expect(response.body.code).toBe('malformed_request');
});

it('answers 413 and names the limit for a body over 256 KB', async () => {
  const response = await anonymousClient.post('/auth/login', { email: 'x'.repeat(256 * 1024) });

  expect(response.status).toBe(413);
  expect(response.body.message).toContain('262144');
});

it('answers 409 if a referenced record is deleted during the request', async () => {
  const [meet, user] = [await createMeet(), await createUser()];
  const car = await createCar(user);
  const countWaitingLocks = async () =>
    (
      await db.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      )
    ).rowCount;

  const { response } = await runTransaction(db, async transaction => {
    await transaction.query('DELETE FROM cars WHERE id = $1', [car.id]);
    const pendingResponse = user.put(`/meets/${meet.id}/rsvp`, { carId: car.id }).then();
    await expect.poll(countWaitingLocks).toBe(1);
    return { response: pendingResponse };
  });

  expect((await response).status).toBe(409);
});

it('answers 404 in JSON to an unknown path', async () => {
  expect((await anonymousClient.get('/unknown')).body.code).toBe('route_not_found');
});

it.each([
  ['a NUL character', 'a\0b'],
  ['a lone surrogate', 'a\ud800b'],
])('names the field that contains %s', async (_description, bio) => {
  const user = await createUser();

  const response = await user.patch('/me', { bio });

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toHaveProperty('bio');
});
