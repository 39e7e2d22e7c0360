import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import type { Environment } from '../../src/config.ts';
import {
  createTransactionVerifier,
  transactionVerifierConfigSchema,
  type TransactionVerifier,
} from '../../src/integrations/transactionVerifier.ts';
import { createIntermediate, createLeaf, createRoot, signPayload } from '../support/appStore.ts';

const PAYLOAD = {
  transactionId: '2000000002',
  originalTransactionId: '2000000001',
  bundleId: 'com.hoodpin.app',
  productId: 'com.hoodpin.app.premium.monthly',
  environment: 'Production',
  appAccountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
  expiresDate: Date.parse('2027-02-09T14:00:00Z'),
  signedDate: Date.parse('2027-01-09T14:00:00Z'),
};

const root = await createRoot();
const intermediate = await createIntermediate(root);
const leaf = await createLeaf(intermediate);

const directory = await mkdtemp(join(tmpdir(), 'hoodpin-certificates-'));
await writeFile(join(directory, 'root.cer'), Buffer.from(root.certificate.rawData));
await writeFile(join(directory, 'root.pem'), root.certificate.toString('pem'));
afterAll(() => rm(directory, { recursive: true }));

function createVerifier(environment: Environment = {}): TransactionVerifier {
  return createTransactionVerifier(
    transactionVerifierConfigSchema.parse({
      APP_STORE_ROOT_CERTIFICATE_FILE: join(directory, 'root.cer'),
      ...environment,
    }),
  );
}

const verifier = createVerifier();

async function expectRefusal(jws: string, reason: string): Promise<void> {
  await expect(verifier.verifyTransaction(jws)).rejects.toMatchObject({
    status: 422,
    code: 'invalid_transaction',
    message: expect.stringContaining(reason),
  });
}

describe('a signed transaction', () => {
  it('yields its ids, account token and times', async () => {
    expect(await verifier.verifyTransaction(await signPayload(leaf, PAYLOAD))).toEqual({
      id: '2000000002',
      subscriptionId: '2000000001',
      accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
      isTrial: false,
      expiresAt: '2027-02-09T14:00:00.000Z',
      revokedAt: null,
      signedAt: '2027-01-09T14:00:00.000Z',
    });
  });

  it.each([
    ['an introductory trial', { offerType: 1, offerDiscountType: 'FREE_TRIAL' }, { isTrial: true }],
    ['a free offer code', { offerType: 3, offerDiscountType: 'FREE_TRIAL' }, { isTrial: false }],
    ['a refund', { revocationDate: PAYLOAD.signedDate }, { revokedAt: '2027-01-09T14:00:00.000Z' }],
    ['a purchase outside the app', { appAccountToken: undefined }, { accountToken: null }],
  ])('reports %s', async (_name, fields, expected) => {
    const jws = await signPayload(leaf, { ...PAYLOAD, ...fields });

    expect(await verifier.verifyTransaction(jws)).toMatchObject(expected);
  });

  it.each([
    ['bundleId', 'com.example.other'],
    ['productId', 'com.hoodpin.app.sticker'],
    ['environment', 'Sandbox'],
    ['expiresDate', undefined],
  ])('is refused with %s %s', async (field, value) => {
    await expectRefusal(await signPayload(leaf, { ...PAYLOAD, [field]: value }), field);
  });

  it('is accepted from the sandbox if the operator allows it', async () => {
    const jws = await signPayload(leaf, { ...PAYLOAD, environment: 'Sandbox' });
    const sandboxVerifier = createVerifier({ APP_STORE_ACCEPTS_SANDBOX: 'true' });

    expect((await sandboxVerifier.verifyTransaction(jws)).id).toBe('2000000002');
  });

  it('is refused if its payload was changed', async () => {
    const [header, , signature] = (await signPayload(leaf, PAYLOAD)).split('.');
    const [, otherPayload] = (await signPayload(leaf, { ...PAYLOAD, expiresDate: 0 })).split('.');

    await expectRefusal(`${header}.${otherPayload}.${signature}`, 'signature verification failed');
  });

  it('is refused if it is not a JWS', async () => {
    await expectRefusal('premium', 'Invalid Token');
  });
});

describe('a certificate chain', () => {
  it('is refused if it leads to another root', async () => {
    const otherLeaf = await createLeaf(await createIntermediate(await createRoot()));

    await expectRefusal(await signPayload(otherLeaf, PAYLOAD), 'is not issued by');
  });

  it("is refused if the leaf names the intermediate but lacks that one's signature", async () => {
    const { privateKey } = await createRoot();
    const otherLeaf = await createLeaf({ ...intermediate, privateKey });

    await expectRefusal(await signPayload(otherLeaf, PAYLOAD), 'is not issued by');
  });

  it('is refused if the intermediate is not an authority', async () => {
    const otherLeaf = await createLeaf(await createIntermediate(root, { isAuthority: false }));

    await expectRefusal(await signPayload(otherLeaf, PAYLOAD), 'is not issued by');
  });

  it("is refused without the App Store's extension on the leaf", async () => {
    const otherLeaf = await createLeaf(intermediate, { markerOids: [] });

    await expectRefusal(await signPayload(otherLeaf, PAYLOAD), '1.2.840.113635.100.6.11.1');
  });

  it("is refused without Apple's extension on the intermediate", async () => {
    const otherLeaf = await createLeaf(await createIntermediate(root, { markerOids: [] }));

    await expectRefusal(await signPayload(otherLeaf, PAYLOAD), '1.2.840.113635.100.6.2.1');
  });

  it('is refused if it had expired at the signing time', async () => {
    const jws = await signPayload(leaf, { ...PAYLOAD, signedDate: Date.parse('2028-01-02') });

    await expectRefusal(jws, 'is not valid at 2028-01-02');
  });
});

describe('a server notification', () => {
  it('yields its transaction', async () => {
    const data = { signedTransactionInfo: await signPayload(leaf, PAYLOAD) };
    const jws = await signPayload(leaf, {
      notificationType: 'DID_RENEW',
      data,
      signedDate: PAYLOAD.signedDate,
    });

    expect(await verifier.verifyNotification(jws)).toMatchObject({ id: '2000000002' });
  });

  it('yields null if it has no transaction', async () => {
    const jws = await signPayload(leaf, {
      notificationType: 'TEST',
      data: {},
      signedDate: PAYLOAD.signedDate,
    });

    expect(await verifier.verifyNotification(jws)).toBeNull();
  });

  it("is refused if it carries another app's transaction", async () => {
    const otherPayload = { ...PAYLOAD, bundleId: 'com.example.other' };
    const data = { signedTransactionInfo: await signPayload(leaf, otherPayload) };
    const jws = await signPayload(leaf, {
      notificationType: 'DID_RENEW',
      data,
      signedDate: PAYLOAD.signedDate,
    });

    await expect(verifier.verifyNotification(jws)).rejects.toMatchObject({ status: 422 });
  });
});

describe('the root certificate file', () => {
  it('may be PEM', async () => {
    const pemVerifier = createVerifier({
      APP_STORE_ROOT_CERTIFICATE_FILE: join(directory, 'root.pem'),
    });

    const transaction = await pemVerifier.verifyTransaction(await signPayload(leaf, PAYLOAD));

    expect(transaction.id).toBe('2000000002');
  });

  it('stops the start if it cannot be read', () => {
    expect(() =>
      createVerifier({ APP_STORE_ROOT_CERTIFICATE_FILE: join(directory, 'missing.cer') }),
    ).toThrow('is not a readable DER or PEM certificate');
  });

  it('makes purchases unavailable if it is not set', async () => {
    const unconfiguredVerifier = createVerifier({ APP_STORE_ROOT_CERTIFICATE_FILE: undefined });

    await expect(
      unconfiguredVerifier.verifyTransaction(await signPayload(leaf, PAYLOAD)),
    ).rejects.toMatchObject({ status: 503, code: 'purchases_unavailable' });
  });
});
