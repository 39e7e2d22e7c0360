import { createLocalJWKSet, EmbeddedJWK, type JSONWebKeySet, type JWTVerifyGetKey } from 'jose';
import {
  createCredentialVerifier,
  DEFAULT_APPLE_CLIENT_ID,
  type AppleIdentity,
} from '../../src/integrations/appleIdentity.ts';

/** The real verifier over local keys, with no request to Apple. */
export class FakeAppleIdentity implements AppleIdentity {
  readonly keySet: JSONWebKeySet = { keys: [] };
  readonly revokedTokens: string[] = [];

  /** The preview embeds its generated key in the token, so that no private key is committed. */
  private readonly getKey: JWTVerifyGetKey = (header, token) =>
    header.jwk ? EmbeddedJWK(header, token) : createLocalJWKSet(this.keySet)(header, token);

  readonly verifyCredential = createCredentialVerifier(this.getKey, DEFAULT_APPLE_CLIENT_ID);

  async exchangeAuthorizationCode(code: string): Promise<string> {
    return `refresh-token-for-${code}`;
  }

  async revokeRefreshToken(token: string): Promise<void> {
    this.revokedTokens.push(token);
  }
}
