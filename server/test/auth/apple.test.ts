import { generateKeyPair } from 'jose';
import { expect, it, vi } from 'vitest';
import type { Me } from '../../src/modules/me/me.schemas.ts';
import { applePublicKey, createAppleCredential } from '../support/apple.ts';
import { anonymousClient, generateEmail, TestClient } from '../support/clients.ts';
import { clock, dependencies } from '../support/testServer.ts';

const { appleIdentity } = dependencies;
appleIdentity.keySet.keys.push(applePublicKey);

function requestSignIn(body: object) {
  return anonymousClient.post('/auth/apple', body);
}

async function signInWithClaims(claims: Record<string, unknown>): Promise<Me> {
  return (await requestSignIn(await createAppleCredential(claims)).expect(200)).body.user;
}

it('creates a private account without a handle or a password', async () => {
  expect(await signInWithClaims({})).toMatchObject({
    handle: null,
    isPrivate: true,
    hasPassword: false,
  });
});

it('returns the same account for the same subject', async () => {
  const firstUser = await signInWithClaims({ sub: '001.returning' });

  expect((await signInWithClaims({ sub: '001.returning' })).id).toBe(firstUser.id);
});

it.each([
  { email: 'a@example.com', isVerified: true, expectedEmail: 'a@example.com' },
  { email: 'B@example.com', isVerified: 'true', expectedEmail: 'b@example.com' },
  { email: 'c@example.com', isVerified: 'false', expectedEmail: null },
])('stores $expectedEmail if email_verified is $isVerified', async testCase => {
  const user = await signInWithClaims({
    email: testCase.email,
    email_verified: testCase.isVerified,
  });

  expect(user.email).toBe(testCase.expectedEmail);
});

it('does not attach to a registered account with the same email', async () => {
  const email = generateEmail();
  const { body } = await anonymousClient.post('/auth/register', {
    email,
    password: 'correct horse',
  });

  const user = await signInWithClaims({ email, email_verified: true });

  expect(user.id).not.toBe(body.user.id);
  expect(user.email).toBeNull();
});

it.each([
  ['issuer', { iss: 'https://issuer.test' }],
  ['audience', { aud: 'com.other.app' }],
  ['nonce', { nonce: 'another-hash' }],
  ['empty subject', { sub: '' }],
])('rejects a token for its %s', async (_description, claims) => {
  const response = await requestSignIn(await createAppleCredential(claims));

  expect(response.status).toBe(401);
  expect(response.body.code).toBe('invalid_apple_token');
});

it('rejects a token that another key signed', async () => {
  const { privateKey } = await generateKeyPair('RS256');

  expect((await requestSignIn(await createAppleCredential({}, privateKey))).status).toBe(401);
});

it('rejects an expired token', async () => {
  clock.advanceTime({ minutes: 11 });

  expect((await requestSignIn(await createAppleCredential())).status).toBe(401);
});

it('rejects text that is not a token', async () => {
  expect((await requestSignIn({ identityToken: 'text', nonce: 'text' })).status).toBe(401);
});

it('accepts a token only once', async () => {
  const credential = await createAppleCredential();
  await requestSignIn(credential).expect(200);

  expect((await requestSignIn(credential)).status).toBe(401);
});

it('answers 503 if the public keys cannot be loaded', async () => {
  vi.spyOn(appleIdentity, 'verifyCredential').mockRejectedValueOnce(new Error('timeout'));

  expect((await requestSignIn(await createAppleCredential())).status).toBe(503);
});

it('signs in although the code exchange fails', async () => {
  vi.spyOn(appleIdentity, 'exchangeAuthorizationCode').mockRejectedValueOnce(new Error('timeout'));
  const credential = await createAppleCredential();

  expect((await requestSignIn({ ...credential, authorizationCode: 'c1' })).status).toBe(200);
});

it("revokes Apple's refresh token when the account is deleted", async () => {
  const credential = await createAppleCredential();
  const { body } = await requestSignIn({ ...credential, authorizationCode: 'c2' });

  await new TestClient(body.accessToken).delete('/me').expect(204);

  expect(appleIdentity.revokedTokens).toEqual(['refresh-token-for-c2']);
});
