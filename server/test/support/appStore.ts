import { randomBytes, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const DER_NULL = new Uint8Array([5, 0]);

export interface Signer {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
  issuer?: Signer;
}

interface SignerOptions {
  issuer?: Signer;
  isAuthority: boolean;
  markerOids: string[];
}

/** Generates a key and a certificate that is valid in 2026 and 2027. */
async function createSigner({ issuer, isAuthority, markerOids }: SignerOptions): Promise<Signer> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve: isAuthority ? 'P-384' : 'P-256' },
    false,
    ['sign', 'verify'],
  );
  const subject = `CN=${randomBytes(4).toString('hex')}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2028-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...markerOids.map(oid => new Extension(oid, false, DER_NULL)),
    ],
  });
  return { certificate, privateKey, issuer };
}

export function createRoot(): Promise<Signer> {
  return createSigner({ isAuthority: true, markerOids: [] });
}

export function createIntermediate(
  issuer: Signer,
  overrides: Partial<SignerOptions> = {},
): Promise<Signer> {
  const markerOids = ['1.2.840.113635.100.6.2.1'];
  return createSigner({ issuer, isAuthority: true, markerOids, ...overrides });
}

export function createLeaf(
  issuer: Signer,
  overrides: Partial<SignerOptions> = {},
): Promise<Signer> {
  const markerOids = ['1.2.840.113635.100.6.11.1'];
  return createSigner({ issuer, isAuthority: false, markerOids, ...overrides });
}

function encodeChain({ certificate, issuer }: Signer): string[] {
  return [certificate.toString('base64'), ...(issuer ? encodeChain(issuer) : [])];
}

/** Signs as the App Store does: ES256, with the certificate chain in the header. */
export function signPayload(leaf: Signer, payload: object): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify(payload)))
    .setProtectedHeader({ alg: 'ES256', x5c: encodeChain(leaf) })
    .sign(leaf.privateKey);
}
