import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

// Apple's root also certifies developers' own keys. Only the App Store's chain has these extensions.
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

interface CertificateChain {
  leaf: X509Certificate;
  intermediate: X509Certificate;
  root: X509Certificate;
}

async function assertIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): Promise<void> {
  const isIssued =
    issuer.getExtension(BasicConstraintsExtension)?.ca &&
    certificate.issuer === issuer.subject &&
    (await certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true }));
  if (!isIssued) {
    throw new Error(`certificate "${certificate.subject}" is not issued by CA "${issuer.subject}"`);
  }
}

function assertExtension(certificate: X509Certificate, oid: string): void {
  if (!certificate.getExtension(oid)) {
    throw new Error(`certificate "${certificate.subject}" lacks extension ${oid}`);
  }
}

async function assertTrustedChain(
  { leaf, intermediate, root }: CertificateChain,
  signedAt: Date,
): Promise<void> {
  await assertIssuedBy(intermediate, root);
  await assertIssuedBy(leaf, intermediate);
  assertExtension(intermediate, INTERMEDIATE_MARKER_OID);
  assertExtension(leaf, LEAF_MARKER_OID);
  for (const { subject, notBefore, notAfter } of [leaf, intermediate, root]) {
    const isValid = notBefore <= signedAt && signedAt <= notAfter;
    if (!isValid) {
      throw new Error(`certificate "${subject}" is not valid at ${signedAt.toISOString()}`);
    }
  }
}

/**
 * Returns the payload of a JWS that the App Store signed, or throws. The chain must lead to `root`:
 * the root in the JWS's own header is ignored.
 */
export async function verifyAppStoreSignature(
  jws: string,
  root: X509Certificate,
): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  const publicKey = await importX509(leaf.toString('pem'), 'ES256');
  const verified = await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
  const payload = payloadSchema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
  // A phone keeps a transaction past the expiry of its certificate, so the signing time counts.
  await assertTrustedChain({ leaf, intermediate, root }, new Date(payload.signedDate));
  return payload;
}
