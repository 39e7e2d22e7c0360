import { expect, it } from 'vitest';
import { anonymousClient, createUser } from '../support/clients.ts';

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
