import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createAppleIdentity } from '../../src/integrations/appleIdentity.ts';
import { applePublicKey, createAppleCredential } from '../support/apple.ts';
import { TEST_START_TIME } from '../support/testClock.ts';

const now = new Date(TEST_START_TIME);
const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
const config = {
  APPLE_CLIENT_ID: 'com.hoodpin.app',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_KEY: await exportPKCS8(privateKey),
};

/** Starts a local server with Apple's paths. It records each posted form under its path. */
async function startAppleServer(status = 200) {
  const forms: Record<string, Record<string, string>> = {};
  const server = express()
    .use(express.urlencoded())
    .get('/auth/keys', (_request, response) => {
      response.status(status).json({ keys: [applePublicKey] });
    })
    .post(['/auth/token', '/auth/revoke'], (request, response) => {
      forms[request.path] = request.body;
      response.status(status).json({ refresh_token: 'refresh-1' });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
  });
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { forms, appleIdentity: createAppleIdentity(config, baseUrl) };
}

it('verifies a token against the downloaded key set', async () => {
  const { appleIdentity } = await startAppleServer();
  const credential = await createAppleCredential({ sub: '001.abc' });

  expect(await appleIdentity.verifyCredential(credential, now)).toMatchObject({
    subject: '001.abc',
  });
});

it('distinguishes a failed download from an invalid token', async () => {
  const { appleIdentity } = await startAppleServer(503);

  await expect(appleIdentity.verifyCredential(await createAppleCredential(), now)).rejects.toThrow(
    'JSON Web Key Set',
  );
});

it('exchanges an authorization code for a refresh token', async () => {
  const { appleIdentity, forms } = await startAppleServer();

  expect(await appleIdentity.exchangeAuthorizationCode('code-1', now)).toBe('refresh-1');
  expect(forms['/auth/token']).toMatchObject({ code: 'code-1', grant_type: 'authorization_code' });
});

it('revokes a refresh token', async () => {
  const { appleIdentity, forms } = await startAppleServer();

  await appleIdentity.revokeRefreshToken('refresh-1', now);

  expect(forms['/auth/revoke']).toMatchObject({
    client_id: 'com.hoodpin.app',
    token: 'refresh-1',
    token_type_hint: 'refresh_token',
  });
});

it("signs the client secret with the team's key", async () => {
  const { appleIdentity, forms } = await startAppleServer();

  await appleIdentity.revokeRefreshToken('refresh-1', now);

  const clientSecret = forms['/auth/revoke']!.client_secret!;
  expect(await jwtVerify(clientSecret, publicKey, { currentDate: now })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: 'com.hoodpin.app', aud: 'https://appleid.apple.com' },
  });
});
