import { beforeEach, expect, it } from 'vitest';
import { anonymousClient, generateEmail, TestClient } from '../support/clients.ts';

const OLD_PASSWORD = 'correct horse';
const NEW_PASSWORD = 'battery staple';

let email: string;
let client: TestClient;

function requestSignIn(password: string) {
  return anonymousClient.post('/auth/login', { email, password });
}

function requestChange(currentPassword = OLD_PASSWORD) {
  return client.put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
}

beforeEach(async () => {
  email = generateEmail();
  const { body } = await anonymousClient.post('/auth/register', { email, password: OLD_PASSWORD });
  client = new TestClient(body.accessToken);
});

it('replaces the password', async () => {
  await requestChange().expect(204);

  expect((await requestSignIn(OLD_PASSWORD)).status).toBe(401);
  expect((await requestSignIn(NEW_PASSWORD)).status).toBe(200);
});

it('signs out only the other devices', async () => {
  const otherClient = new TestClient((await requestSignIn(OLD_PASSWORD)).body.accessToken);

  await requestChange();

  expect((await otherClient.get('/me')).status).toBe(401);
  expect((await client.get('/me')).status).toBe(200);
});

it('names the field of a wrong current password', async () => {
  const response = await requestChange('wrong password');

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toHaveProperty('currentPassword');
});

it('answers 429 after ten wrong passwords', async () => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await requestChange('wrong password');
  }

  expect((await requestChange()).status).toBe(429);
});
