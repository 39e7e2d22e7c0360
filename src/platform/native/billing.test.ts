import { createBilling } from './billing';

function createStoreKit() {
  return {
    getOffer: jest.fn(),
    purchaseProduct: jest.fn().mockResolvedValue({}),
    syncTransactions: jest.fn(),
    getLatestTransaction: jest.fn(),
    observeTransactions: jest.fn(),
    onTransactionUpdate: jest.fn(),
  };
}

it('has no offer without StoreKit', async () => {
  expect(await createBilling(null).getOffer()).toBeNull();
});

it('has no offer if StoreKit resolves with nil', async () => {
  expect(await createBilling(createStoreKit()).getOffer()).toBeNull();
});

it('buys the monthly product with the account token', async () => {
  const storeKit = createStoreKit();

  await createBilling(storeKit).purchase('user-1');

  expect(storeKit.purchaseProduct).toHaveBeenCalledWith(
    'com.hoodpin.app.premium.monthly',
    'user-1',
  );
});

it.each([
  [{ signedTransaction: 'jws' }, { status: 'completed', signedTransaction: 'jws' }],
  [{ isPending: true }, { status: 'pending' }],
  [{}, { status: 'cancelled' }],
])('maps the purchase %j to %j', async (purchase, expected) => {
  const storeKit = createStoreKit();
  storeKit.purchaseProduct.mockResolvedValue(purchase);

  expect(await createBilling(storeKit).purchase('user-1')).toEqual(expected);
});

it.each([
  ['a transaction', true, 'jws', { status: 'completed', signedTransaction: 'jws' }],
  ['no transaction', true, undefined, { status: 'notFound' }],
  ['a cancelled sign-in', false, 'jws', { status: 'cancelled' }],
])('reports a restore with %s', async (_name, isSynced, latestTransaction, expected) => {
  const storeKit = createStoreKit();
  storeKit.syncTransactions.mockResolvedValue(isSynced);
  storeKit.getLatestTransaction.mockResolvedValue(latestTransaction);

  expect(await createBilling(storeKit).restore()).toEqual(expected);
});

it('delivers an update that StoreKit emits as soon as it is observed', () => {
  const storeKit = createStoreKit();
  const listener = jest.fn();
  storeKit.onTransactionUpdate.mockImplementation(emitUpdate =>
    storeKit.observeTransactions.mockImplementation(() => emitUpdate('jws')),
  );

  createBilling(storeKit).subscribe(listener);

  expect(listener).toHaveBeenCalledWith('jws');
});
