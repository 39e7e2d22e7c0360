import type { AppleSignInService } from '../../src/platform/appleSignIn';
import { FakeAppleButton } from '../fakes/FakeAppleSignIn';

const TOKEN_LIFETIME_SECONDS = 600;
const RS256: RsaHashedKeyGenParams = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

const encoder = new TextEncoder();

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function hashText(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', encoder.encode(text));
  return [...new Uint8Array(digest)].map(byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Signs with a new key and embeds it in the header, which only the dev server accepts. */
async function signToken(claims: object): Promise<string> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(RS256, false, [
    'sign',
    'verify',
  ]);
  const header = { alg: 'RS256', jwk: await crypto.subtle.exportKey('jwk', publicKey) };
  const content = [header, claims]
    .map(part => encodeBase64Url(encoder.encode(JSON.stringify(part))))
    .join('.');
  const signature = await crypto.subtle.sign(RS256.name, privateKey, encoder.encode(content));
  return `${content}.${encodeBase64Url(new Uint8Array(signature))}`;
}

export const browserAppleSignIn: AppleSignInService = {
  isAvailable: true,
  Button: FakeAppleButton,
  async requestCredential() {
    const nonce = crypto.randomUUID();
    const identityToken = await signToken({
      iss: 'https://appleid.apple.com',
      aud: 'com.hoodpin.app',
      sub: 'preview-apple-user',
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      nonce: await hashText(nonce),
      email: 'apple_user@hoodpin.test',
      email_verified: true,
    });
    return { identityToken, nonce, authorizationCode: 'preview-code' };
  },
};
