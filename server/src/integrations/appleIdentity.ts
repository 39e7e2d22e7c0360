import { hash } from 'node:crypto';
import { addMinutes, fromUnixTime } from 'date-fns';
import {
  createRemoteJWKSet,
  errors,
  importPKCS8,
  jwtVerify,
  SignJWT,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';

const APPLE_ISSUER = 'https://appleid.apple.com';
export const DEFAULT_APPLE_CLIENT_ID = 'com.hoodpin.app';

const REQUEST_TIMEOUT_MS = 5000;
const CLIENT_SECRET_MINUTES = 5;

export const appleIdentityConfigSchema = z
  .object({
    APPLE_CLIENT_ID: z.string().min(1).default(DEFAULT_APPLE_CLIENT_ID),
    APPLE_TEAM_ID: z.string().min(1).optional(),
    APPLE_SIGN_IN_KEY_ID: z.string().min(1).optional(),
    APPLE_SIGN_IN_KEY: z.string().min(1).optional(),
  })
  .refine(
    config => !config.APPLE_SIGN_IN_KEY || (config.APPLE_TEAM_ID && config.APPLE_SIGN_IN_KEY_ID),
    { path: ['APPLE_SIGN_IN_KEY'], message: 'requires APPLE_TEAM_ID and APPLE_SIGN_IN_KEY_ID' },
  );

type AppleIdentityConfig = z.output<typeof appleIdentityConfigSchema>;

export interface AppleCredential {
  identityToken: string;
  /** The raw value. The token holds its SHA-256 hash. */
  nonce: string;
}

export interface AppleClaims {
  subject: string;
  /** Null unless Apple has verified it. */
  email: string | null;
  expiresAt: Date;
}

export interface AppleIdentity {
  /** Resolves to undefined for an invalid token. Rejects if Apple's keys cannot be loaded. */
  verifyCredential(credential: AppleCredential, now: Date): Promise<AppleClaims | undefined>;
  /** Resolves to Apple's refresh token, or to undefined without APPLE_SIGN_IN_KEY. */
  exchangeAuthorizationCode(code: string, now: Date): Promise<string | undefined>;
  revokeRefreshToken(token: string, now: Date): Promise<void>;
}

const payloadSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends either a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** The codes with which jose reports a failed download of the key set. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

export function createCredentialVerifier(
  getKey: JWTVerifyGetKey,
  clientId: string,
): AppleIdentity['verifyCredential'] {
  return async ({ identityToken, nonce }, now) => {
    try {
      const { payload } = await jwtVerify(identityToken, getKey, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: clientId,
        currentDate: now,
      });
      const claims = payloadSchema.safeParse(payload).data;
      if (claims?.nonce !== hash('sha256', nonce)) {
        return undefined;
      }
      return {
        subject: claims.sub,
        email: claims.email && claims.email_verified ? claims.email : null,
        expiresAt: fromUnixTime(claims.exp),
      };
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
        return undefined;
      }
      throw error;
    }
  };
}

async function signClientSecret(
  config: AppleIdentityConfig,
  key: string,
  now: Date,
): Promise<string> {
  return new SignJWT({ iss: config.APPLE_TEAM_ID, sub: config.APPLE_CLIENT_ID, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_SIGN_IN_KEY_ID })
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, CLIENT_SECRET_MINUTES))
    .sign(await importPKCS8(key, 'ES256'));
}

export function createAppleIdentity(
  config: AppleIdentityConfig,
  baseUrl = APPLE_ISSUER,
): AppleIdentity {
  /** Sends nothing without APPLE_SIGN_IN_KEY. */
  async function postForm(
    path: string,
    fields: Record<string, string>,
    now: Date,
  ): Promise<Response | undefined> {
    if (!config.APPLE_SIGN_IN_KEY) {
      return undefined;
    }
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: config.APPLE_CLIENT_ID,
        client_secret: await signClientSecret(config, config.APPLE_SIGN_IN_KEY, now),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`POST ${baseUrl}${path} answered ${response.status}`);
    }
    return response;
  }

  return {
    verifyCredential: createCredentialVerifier(
      createRemoteJWKSet(new URL('/auth/keys', baseUrl)),
      config.APPLE_CLIENT_ID,
    ),
    async exchangeAuthorizationCode(code, now) {
      const response = await postForm(
        '/auth/token',
        { code, grant_type: 'authorization_code' },
        now,
      );
      return response && tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeRefreshToken(token, now) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
    },
  };
}
