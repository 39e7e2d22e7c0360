import { screen, waitFor } from '@testing-library/react-native';
import type { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildMe } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Button } from '../../components/ui';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { Stack } from '../../navigation/Stack';
import { PaywallScreen } from './PaywallScreen';

const SUBSCRIPTION = { canPurchase: true, hasUsedTrial: false, isInTrial: false };
const STORE_WITH_PURCHASE: Partial<FakeBilling> = {
  restore: async () => ({ status: 'completed', signedTransaction: 'jws' }),
};

const runGatedAction = jest.fn();
beforeEach(() => runGatedAction.mockClear());

function GatedScreen() {
  const runWithPremium = usePremiumGate();
  return <Button label="Scan car" onPress={() => runWithPremium('scanner', runGatedAction)} />;
}

function GatedFlow() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={GatedScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}

async function openPaywall(billing: Partial<FakeBilling> = {}, handlers: RequestHandlers = {}) {
  const runtime = createTestRuntime({
    'GET /me/subscription': () => SUBSCRIPTION,
    'PUT /me/entitlement': () => buildMe({ premiumUntil: '2027-01-16T00:00:00.000Z' }),
    ...handlers,
  });
  Object.assign(runtime.services.billing, billing);
  const { user } = await renderScreen(GatedFlow, runtime);
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  await pressButton('Scan car');
  return pressButton;
}

describe('the offer', () => {
  it('leads with the benefit that opened it', async () => {
    await openPaywall();

    expect(screen.getAllByText(/Unlimited garage|Scan your car/)[0]).toHaveTextContent(
      'Scan your car',
    );
  });

  it('takes its price and trial from the store', async () => {
    await openPaywall({ getOffer: async () => ({ priceLabel: '5,99 €', trialDays: 3 }) });

    expect(await screen.findByText('3 days free')).toBeOnTheScreen();
    expect(screen.getByText('Then 5,99 € a month. Cancel anytime.')).toBeOnTheScreen();
  });

  it('has no trial for an account that has used one', async () => {
    await openPaywall(
      {},
      { 'GET /me/subscription': () => ({ ...SUBSCRIPTION, hasUsedTrial: true }) },
    );

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('is unavailable without a store', async () => {
    await openPaywall({ isAvailable: false });

    expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  });

  it('is unavailable if the server cannot verify a purchase', async () => {
    await openPaywall(
      {},
      { 'GET /me/subscription': () => ({ ...SUBSCRIPTION, canPurchase: false }) },
    );

    expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  });

  it('loads on Retry after the store failed', async () => {
    const getOffer = jest
      .fn()
      .mockRejectedValueOnce(new Error('network error'))
      .mockResolvedValue({ priceLabel: '$4.99', trialDays: 0 });
    const pressButton = await openPaywall({ getOffer });

    await pressButton('Retry');

    expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
  });
});

describe('the gated action', () => {
  it.each(['Start free trial', 'Restore purchase'])('continues after "%s"', async buttonName => {
    const pressButton = await openPaywall(STORE_WITH_PURCHASE);

    await pressButton(buttonName);

    await waitFor(() => expect(runGatedAction).toHaveBeenCalledTimes(1));
  });

  it('is dropped when the Paywall is closed', async () => {
    const pressButton = await openPaywall();

    await pressButton('Close');

    await screen.findByRole('button', { name: 'Scan car' });
    expect(runGatedAction).not.toHaveBeenCalled();
  });
});

describe('a purchase', () => {
  it('shows no error when it is cancelled', async () => {
    const pressButton = await openPaywall({ purchaseOutcome: 'cancelled' });

    await pressButton('Start free trial');

    await screen.findByRole('button', { name: 'Start free trial', busy: false });
    expect(screen.queryByText(/couldn't complete/)).not.toBeOnTheScreen();
  });

  it.each([
    ['pending', /waiting for approval/],
    ['failed', /couldn't complete/],
  ] as const)('says that it is %s', async (purchaseOutcome, expected) => {
    const pressButton = await openPaywall({ purchaseOutcome });

    await pressButton('Start free trial');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('is reported as safe if the server cannot be reached afterwards', async () => {
    const pressButton = await openPaywall(
      {},
      { 'PUT /me/entitlement': createRefusal(0, 'timeout') },
    );

    await pressButton('Start free trial');

    expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  it('finds nothing in an empty store account', async () => {
    const pressButton = await openPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  it('finds nothing if the subscription has expired', async () => {
    const pressButton = await openPaywall(STORE_WITH_PURCHASE, {
      'PUT /me/entitlement': () => buildMe({ premiumUntil: '2026-12-01T00:00:00.000Z' }),
    });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  it('says that the subscription belongs to another account', async () => {
    const pressButton = await openPaywall(STORE_WITH_PURCHASE, {
      'PUT /me/entitlement': createRefusal(409, 'transaction_owned_by_other_account'),
    });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/belongs to another Hoodpin account/)).toBeOnTheScreen();
  });
});
