import { hash, randomUUID } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import type { AppleCredential } from '../../src/integrations/appleIdentity.ts';
import { TEST_START_TIME } from './testClock.ts';

const KEY_HEADER = { alg: 'RS256', kid: 'test-key' };
const { publicKey, privateKey } = await generateKeyPair(KEY_HEADER.alg);

export const applePublicKey = { ...(await exportJWK(publicKey)), ...KEY_HEADER };

/** Signs an identity token that expires ten minutes after TEST_START_TIME. */
export async function createAppleCredential(
  claims: JWTPayload = {},
  signingKey = privateKey,
): Promise<AppleCredential> {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: 'com.hoodpin.app',
    sub: randomUUID(),
    exp: getUnixTime(addMinutes(TEST_START_TIME, 10)),
    nonce: hash('sha256', nonce),
    ...claims,
  })
    .setProtectedHeader(KEY_HEADER)
    .sign(signingKey);
  return { identityToken, nonce };
}
