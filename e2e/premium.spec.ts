import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createCar } from './support/garage';
import { grantPremium } from './support/premium';

test('a third car outlasts the subscription, and a fourth is refused', async ({ openDevice }) => {
  const account = await createAccount();
  const getCars = async () => (await account.api.get('/me/garage')).data.cars;
  await createCar(account, { make: 'Mazda', model: 'RX-7' });
  await createCar(account, { make: 'Mazda', model: 'RX-8' });
  const device = await openDevice(account);

  await test.step('the purchase continues to the car form', async () => {
    await device.getTab('Garage').click();
    await device.getText('Mazda RX-8').waitFor();
    await device.getButton('Add car').click();
    await device.getButton('Start free trial').click();
    await device.getField('Year').fill('1991');
    await device.getField('Make').fill('Mazda');
    await device.getField('Model').fill('Miata');
    await device.getButton('Save car').click();
    await expect.poll(getCars).toHaveLength(3);
  });

  await test.step('the subscription lapses', async () => {
    await device.openLink('profile');
    await device.getButton('Settings').click();
    await device.getText('Hoodpin Premium').waitFor();
    await device.page.evaluate(() => window.previewServices.billing.expireSubscription());
    await expect(device.getText('Free plan')).toBeVisible();
  });

  await test.step('all three cars stay', async () => {
    await device.openLink('garage');
    await expect(device.getText(/^Mazda /)).toHaveCount(3);
  });

  await test.step('a fourth car opens the Paywall, now without a trial', async () => {
    await device.getButton('Add car').click();
    await expect(device.getButton('Subscribe')).toBeVisible();
    await expect(createCar(account)).rejects.toMatchObject({ status: 403 });
  });
});

test('a previewed livery is applied when a pending purchase is approved', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await device.page.evaluate(() => {
    window.previewServices.billing.purchaseOutcome = 'pending';
  });
  await device.getTab('Profile').click();
  await device.getButton('Livery').click();
  await device.getOption('Rally').click();
  await device.getButton('Unlock with Premium').click();
  await device.getButton('Start free trial').click();
  await device.getText(/waiting for approval/).waitFor();

  await device.page.evaluate(() => window.previewServices.billing.activateSubscription());

  await expect(device.getText('Livery applied')).toBeVisible();
  expect((await account.api.get('/me')).data.liveryId).toBe('rally');
});

test("an assistant's suggestion reaches the wishlist", async ({ openDevice }) => {
  const account = await createAccount();
  const car = await createCar(account);
  await grantPremium(account);
  const device = await openDevice(account);

  await device.openLink(`cars/${car.id}`);
  await device.getButton(/Ask assistant/).click();
  await device.getField('Question').fill('What does it need for the track?');
  await device.getButton('Send').click();
  await device.getButton('Agree and send').click();
  await device.getButton('Add Track brake pads to wishlist').click();

  await expect
    .poll(async () => (await account.api.get('/me/garage')).data.wishItems)
    .toMatchObject([{ name: 'Track brake pads', estPriceCents: 42000, source: 'assistant' }]);
});
