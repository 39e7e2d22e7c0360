import { hash, randomBytes, subtle } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';

const ACCESS_TOKEN_MINUTES = 15;

export function importJwtKey(secret: string): Promise<CryptoKey> {
  return subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

export function signAccessToken(key: CryptoKey, sessionId: string, now: Date): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_MINUTES))
    .sign(key);
}

/** Returns the token's session id, or undefined if the token is invalid or expired. */
export async function verifyAccessToken(
  key: CryptoKey,
  token: string,
  now: Date,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, key, {
      algorithms: ['HS256'],
      currentDate: now,
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
