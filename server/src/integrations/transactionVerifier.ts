import { readFileSync } from 'node:fs';
import { X509Certificate } from '@peculiar/x509';
import { z } from 'zod';
import { StartupError } from '../config.ts';
import { HttpError } from '../http/errors.ts';
import { verifyAppStoreSignature } from './appStoreSignature.ts';

export const transactionVerifierConfigSchema = z.object({
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().min(1).optional(),
  APP_STORE_BUNDLE_ID: z.string().min(1).default('com.hoodpin.app'),
  APP_STORE_PRODUCT_ID: z.string().min(1).default('com.hoodpin.app.premium.monthly'),
  APP_STORE_ACCEPTS_SANDBOX: z.stringbool().default(false),
});

type VerifierConfig = z.output<typeof transactionVerifierConfigSchema>;

/** One billing period of a subscription, as the store signed it at `signedAt`. */
export interface StoreTransaction {
  id: string;
  /** The same for every renewal. */
  subscriptionId: string;
  /** The id of the user who bought it. Null for a purchase outside the app, such as an offer code. */
  accountToken: string | null;
  isTrial: boolean;
  expiresAt: string;
  revokedAt: string | null;
  signedAt: string;
}

export interface TransactionVerifier {
  /** False if the operator has configured no store. */
  readonly isAvailable: boolean;
  /** Rejects with a 422 unless the store signed the transaction for this app's subscription. */
  verifyTransaction(signedTransaction: string): Promise<StoreTransaction>;
  /** Resolves to null for a genuine notification that carries no transaction. */
  verifyNotification(signedPayload: string): Promise<StoreTransaction | null>;
}

const INTRODUCTORY_OFFER_TYPE = 1;

const epochMsSchema = z.number().transform(epochMs => new Date(epochMs).toISOString());

const notificationSchema = z.object({
  notificationType: z.string(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

/** Accepts the App Store's JWSTransactionDecodedPayload, for this app's subscription only. */
function createTransactionSchema(config: VerifierConfig): z.ZodType<StoreTransaction> {
  return z
    .object({
      bundleId: z.literal(config.APP_STORE_BUNDLE_ID),
      productId: z.literal(config.APP_STORE_PRODUCT_ID),
      environment: z.enum(
        config.APP_STORE_ACCEPTS_SANDBOX ? ['Production', 'Sandbox'] : ['Production'],
      ),
      transactionId: z.string(),
      originalTransactionId: z.string(),
      appAccountToken: z.guid().or(z.literal('')).optional(),
      offerDiscountType: z.string().optional(),
      offerType: z.number().optional(),
      expiresDate: epochMsSchema,
      revocationDate: epochMsSchema.optional(),
      signedDate: epochMsSchema,
    })
    .transform(payload => ({
      id: payload.transactionId,
      subscriptionId: payload.originalTransactionId,
      accountToken: payload.appAccountToken || null,
      isTrial:
        payload.offerType === INTRODUCTORY_OFFER_TYPE && payload.offerDiscountType === 'FREE_TRIAL',
      expiresAt: payload.expiresDate,
      revokedAt: payload.revocationDate ?? null,
      signedAt: payload.signedDate,
    }));
}

function readRootCertificate(filePath: string): X509Certificate {
  try {
    return new X509Certificate(readFileSync(filePath));
  } catch {
    throw new StartupError(
      `APP_STORE_ROOT_CERTIFICATE_FILE ${filePath} is not a readable DER or PEM certificate.`,
    );
  }
}

async function verifyPayload<Payload>(
  jws: string,
  root: X509Certificate,
  schema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    return schema.parse(await verifyAppStoreSignature(jws, root));
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new HttpError(422, 'invalid_transaction', message);
  }
}

async function rejectAsUnavailable(): Promise<never> {
  throw new HttpError(503, 'purchases_unavailable', 'APP_STORE_ROOT_CERTIFICATE_FILE is not set');
}

export function createTransactionVerifier(config: VerifierConfig): TransactionVerifier {
  if (!config.APP_STORE_ROOT_CERTIFICATE_FILE) {
    return {
      isAvailable: false,
      verifyTransaction: rejectAsUnavailable,
      verifyNotification: rejectAsUnavailable,
    };
  }

  const root = readRootCertificate(config.APP_STORE_ROOT_CERTIFICATE_FILE);
  const transactionSchema = createTransactionSchema(config);
  const verifyTransaction = (jws: string) => verifyPayload(jws, root, transactionSchema);
  return {
    isAvailable: true,
    verifyTransaction,
    async verifyNotification(signedPayload) {
      const { data } = await verifyPayload(signedPayload, root, notificationSchema);
      return data?.signedTransactionInfo ? verifyTransaction(data.signedTransactionInfo) : null;
    },
  };
}
