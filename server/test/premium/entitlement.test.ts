import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import type { StoreTransaction } from '../../src/integrations/transactionVerifier.ts';
import { anonymousClient, createUser, type TestUser } from '../support/clients.ts';
import { buildCarInput, createCar } from '../support/garage.ts';
import { clock, db } from '../support/testServer.ts';

const REFUND = { revokedAt: '2027-01-09T13:00:00.000Z', signedAt: '2027-01-09T13:00:00.000Z' };
const TRIAL = { isTrial: true, expiresAt: '2027-01-16T12:00:00.000Z' };

function buildPurchase(buyer: TestUser | null, overrides: object = {}): StoreTransaction {
  return {
    id: randomUUID(),
    subscriptionId: randomUUID(),
    accountToken: buyer?.id ?? null,
    isTrial: false,
    expiresAt: '2027-02-09T12:00:00.000Z',
    revokedAt: null,
    signedAt: '2027-01-09T12:00:00.000Z',
    ...overrides,
  };
}

function buildRenewal(purchase: StoreTransaction): StoreTransaction {
  return {
    ...purchase,
    id: randomUUID(),
    isTrial: false,
    expiresAt: '2027-03-09T12:00:00.000Z',
    signedAt: '2027-01-09T12:30:00.000Z',
  };
}

function submitTransaction(user: TestUser, transaction: StoreTransaction): Test {
  return user.put('/me/entitlement', { signedTransaction: JSON.stringify(transaction) });
}

function sendNotification(transaction: StoreTransaction): Test {
  return anonymousClient.post('/app-store/notifications', {
    signedPayload: JSON.stringify(transaction),
  });
}

async function createSubscriber(
  overrides: object = {},
): Promise<{ user: TestUser; purchase: StoreTransaction }> {
  const user = await createUser();
  const purchase = buildPurchase(user, overrides);
  await submitTransaction(user, purchase).expect(200);
  return { user, purchase };
}

async function getPremiumUntil(user: TestUser): Promise<string | null> {
  return (await user.get('/me')).body.premiumUntil;
}

describe('premiumUntil', () => {
  it("is a purchase's expiry", async () => {
    const { user } = await createSubscriber();

    expect(await getPremiumUntil(user)).toBe('2027-02-09T12:00:00.000Z');
  });

  it('is not set by a transaction that the verifier refuses', async () => {
    const user = await createUser();

    await user.put('/me/entitlement', { signedTransaction: 'premium' }).expect(422);

    expect(await getPremiumUntil(user)).toBeNull();
  });

  it('is not set by a profile edit', async () => {
    const user = await createUser();

    await user.patch('/me', { premiumUntil: '2030-01-01T00:00:00Z' });

    expect(await getPremiumUntil(user)).toBeNull();
  });

  it('is extended by a renewal', async () => {
    const { user, purchase } = await createSubscriber();

    await submitTransaction(user, buildRenewal(purchase));

    expect(await getPremiumUntil(user)).toBe('2027-03-09T12:00:00.000Z');
  });

  it('is cut to the time of a refund', async () => {
    const { user, purchase } = await createSubscriber();

    await submitTransaction(user, { ...purchase, ...REFUND });

    expect(await getPremiumUntil(user)).toBe('2027-01-09T13:00:00.000Z');
  });

  it('ignores a purchase that is replayed after its refund', async () => {
    const { user, purchase } = await createSubscriber();
    await submitTransaction(user, { ...purchase, ...REFUND });

    await submitTransaction(user, purchase).expect(200);

    expect(await getPremiumUntil(user)).toBe('2027-01-09T13:00:00.000Z');
  });

  it('ignores a purchase that is replayed after its renewal', async () => {
    const { user, purchase } = await createSubscriber();
    await submitTransaction(user, buildRenewal(purchase));

    await submitTransaction(user, purchase).expect(200);

    expect(await getPremiumUntil(user)).toBe('2027-03-09T12:00:00.000Z');
  });

  it('keeps the current period when an earlier one is refunded', async () => {
    const { user, purchase } = await createSubscriber();
    await submitTransaction(user, buildRenewal(purchase));

    await submitTransaction(user, { ...purchase, ...REFUND }).expect(200);

    expect(await getPremiumUntil(user)).toBe('2027-03-09T12:00:00.000Z');
  });
});

describe('a lapsed subscriber with three cars', () => {
  async function createLapsedOwner(): Promise<TestUser> {
    const { user } = await createSubscriber({ expiresAt: clock.getInstantAfter({ minutes: 1 }) });
    await Promise.all([createCar(user), createCar(user), createCar(user)]);
    clock.advanceTime({ minutes: 1 });
    return user;
  }

  it('keeps all three', async () => {
    const user = await createLapsedOwner();

    expect((await user.get('/me/garage')).body.cars).toHaveLength(3);
  });

  it('is refused a fourth', async () => {
    const user = await createLapsedOwner();

    const response = await user.put(`/cars/${randomUUID()}`, buildCarInput());

    expect(response.body.code).toBe('car_limit_reached');
  });
});

describe('a transaction', () => {
  it("is refused if it carries another account's token", async () => {
    const response = await submitTransaction(await createUser(), buildPurchase(await createUser()));

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('transaction_owned_by_other_account');
  });

  it('without a token serves one of two accounts that submit it at once', async () => {
    const users = [await createUser(), await createUser()];
    const purchase = buildPurchase(null);

    const responses = await Promise.all(users.map(user => submitTransaction(user, purchase)));

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 409]);
  });

  it('without a token renews only the account that holds its subscription', async () => {
    const { purchase } = await createSubscriber({ accountToken: null });

    const response = await submitTransaction(await createUser(), buildRenewal(purchase));

    expect(response.status).toBe(409);
  });

  it('can be restored to a new account after its buyer was deleted', async () => {
    const { user, purchase } = await createSubscriber();
    await db.query('DELETE FROM users WHERE id = $1', [user.id]);

    const response = await submitTransaction(await createUser(), purchase);

    expect(response.body.premiumUntil).toBe('2027-02-09T12:00:00.000Z');
  });
});

describe('the trial', () => {
  it('is unused on a new account', async () => {
    const response = await (await createUser()).get('/me/subscription');

    expect(response.body).toEqual({ canPurchase: true, hasUsedTrial: false, isInTrial: false });
  });

  it('is reported while it runs', async () => {
    const { user } = await createSubscriber(TRIAL);

    expect((await user.get('/me/subscription')).body.isInTrial).toBe(true);
  });

  it('stays used after the first payment', async () => {
    const { user, purchase } = await createSubscriber(TRIAL);

    await submitTransaction(user, buildRenewal(purchase));

    expect((await user.get('/me/subscription')).body).toMatchObject({
      hasUsedTrial: true,
      isInTrial: false,
    });
  });

  it('can be resent', async () => {
    const { user, purchase } = await createSubscriber(TRIAL);

    expect((await submitTransaction(user, purchase)).status).toBe(200);
  });

  it('is refused a second time on one account', async () => {
    const { user } = await createSubscriber(TRIAL);

    const response = await submitTransaction(user, buildPurchase(user, TRIAL));

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('trial_already_used');
  });
});

describe('a store notification', () => {
  it('renews premium while the app is closed', async () => {
    const { user, purchase } = await createSubscriber();

    await sendNotification(buildRenewal(purchase)).expect(204);

    expect(await getPremiumUntil(user)).toBe('2027-03-09T12:00:00.000Z');
  });

  it('records a refund that arrives before the app has sent the purchase', async () => {
    const user = await createUser();
    const purchase = buildPurchase(user);
    await sendNotification({ ...purchase, ...REFUND }).expect(204);

    await submitTransaction(user, purchase);

    expect(await getPremiumUntil(user)).toBe('2027-01-09T13:00:00.000Z');
  });

  it('is acknowledged if no account holds its subscription', async () => {
    expect((await sendNotification(buildPurchase(null))).status).toBe(204);
  });

  it('is acknowledged if it starts a second trial', async () => {
    const { user } = await createSubscriber(TRIAL);

    expect((await sendNotification(buildPurchase(user, TRIAL))).status).toBe(204);
  });

  it('is refused if the verifier refuses it', async () => {
    const response = await anonymousClient.post('/app-store/notifications', { signedPayload: 'x' });

    expect(response.status).toBe(422);
  });
});
