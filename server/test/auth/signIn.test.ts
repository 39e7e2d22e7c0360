import { describe, expect, it } from 'vitest';
import { anonymousClient, generateEmail } from '../support/clients.ts';
import { db } from '../support/testServer.ts';

const password = 'correct horse';

async function registerEmail(): Promise<string> {
  const email = generateEmail();
  await anonymousClient.post('/auth/register', { email, password }).expect(201);
  return email;
}

describe('POST /auth/register', () => {
  it('creates a private account without a handle', async () => {
    const response = await anonymousClient.post('/auth/register', {
      email: generateEmail(),
      password,
    });

    expect(response.body.user).toMatchObject({ handle: null, isPrivate: true });
  });

  it('stores the password as an argon2id hash', async () => {
    const email = await registerEmail();

    const { rows } = await db.query('SELECT password_hash FROM users WHERE email = $1', [email]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it('rejects a registered email in another case with 409', async () => {
    const email = await registerEmail();

    const response = await anonymousClient.post('/auth/register', {
      email: email.toUpperCase(),
      password,
    });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('email_taken');
  });

  it.each([7, 129])('names the password field when it has %i characters', async length => {
    const response = await anonymousClient.post('/auth/register', {
      email: generateEmail(),
      password: 'x'.repeat(length),
    });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toHaveProperty('password');
  });
});

describe('POST /auth/login', () => {
  it('ignores case and surrounding spaces in the email', async () => {
    const email = await registerEmail();

    const response = await anonymousClient.post('/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(response.body.user.email).toBe(email);
  });

  it('rejects a wrong password', async () => {
    const email = await registerEmail();

    const response = await anonymousClient.post('/auth/login', {
      email,
      password: 'wrong password',
    });

    expect(response.status).toBe(401);
    expect(response.body.code).toBe('invalid_credentials');
  });

  it('answers 429 with Retry-After following ten failures', async () => {
    const email = await registerEmail();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await anonymousClient.post('/auth/login', { email, password: 'wrong password' }).expect(401);
    }

    const response = await anonymousClient.post('/auth/login', { email, password });

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('does not count successful sign-ins towards the limit', async () => {
    const email = await registerEmail();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await anonymousClient.post('/auth/login', { email, password });
    }

    const response = await anonymousClient.post('/auth/login', { email, password });

    expect(response.status).toBe(200);
  });
});
