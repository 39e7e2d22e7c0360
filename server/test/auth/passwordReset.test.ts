import { beforeEach, describe, expect, it, vi } from 'vitest';
import { anonymousClient, createUser, generateEmail, type TestUser } from '../support/clients.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, dependencies } from '../support/testServer.ts';

const NEW_PASSWORD = 'battery staple';

let user: TestUser;
let email: string;
let mailedCodes: string[];

function requestCode(address = email) {
  return anonymousClient.post('/auth/password-reset', { email: address });
}

async function receiveCode(): Promise<string> {
  await requestCode().expect(204);
  return mailedCodes.at(-1)!;
}

function requestReset(code: string) {
  return anonymousClient.post('/auth/password-reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

async function sendWrongCodes(attemptCount: number): Promise<void> {
  const wrongCode = mailedCodes.at(-1) === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await requestReset(wrongCode).expect(422);
  }
}

beforeEach(async () => {
  user = await createUser();
  email = (await user.get('/me')).body.email;
  mailedCodes = [];
  dependencies.mailer.isConfigured = true;
  vi.spyOn(dependencies.mailer, 'sendMail').mockImplementation(async mail => {
    mailedCodes.push(/\d{6}/.exec(mail.text)![0]);
  });
});

describe('POST /auth/password-reset', () => {
  it('answers 204 for an unknown email and sends nothing', async () => {
    expect((await requestCode(generateEmail())).status).toBe(204);
    expect(mailedCodes).toEqual([]);
  });

  it('rejects the sixth request in an hour', async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await receiveCode();
    }

    expect((await requestCode()).body.code).toBe('too_many_reset_emails');
  });

  it('answers 503 without an SMTP server', async () => {
    dependencies.mailer.isConfigured = false;

    expect((await requestCode()).status).toBe(503);
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('sets the new password', async () => {
    await requestReset(await receiveCode()).expect(200);

    const response = await anonymousClient.post('/auth/login', { email, password: NEW_PASSWORD });

    expect(response.status).toBe(200);
  });

  it('signs out every device', async () => {
    const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

    await requestReset(await receiveCode());

    expect((await user.get('/me')).status).toBe(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('accepts a code only once', async () => {
    const code = await receiveCode();
    await requestReset(code);

    expect((await requestReset(code)).body.code).toBe('invalid_reset_code');
  });

  it('rejects a code after 15 minutes', async () => {
    const code = await receiveCode();
    clock.advanceTime({ minutes: 15 });

    expect((await requestReset(code)).status).toBe(422);
  });

  it.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 422 },
  ])('answers $expectedStatus after $wrongCount wrong codes', async testCase => {
    const code = await receiveCode();
    await sendWrongCodes(testCase.wrongCount);

    expect((await requestReset(code)).status).toBe(testCase.expectedStatus);
  });

  it('rejects a new code after ten wrong ones in a day', async () => {
    await sendWrongCodes(10);

    expect((await requestReset(await receiveCode())).body.code).toBe('too_many_reset_attempts');
  });
});
