import type { FakeBilling } from '../../dev/fakes/FakeBilling';
import { createAccount } from '../support/accounts';
import type { Device } from '../support/Device';
import { captureScreen, test } from './capture';

async function configureStore({ page }: Device, settings: Partial<FakeBilling>): Promise<void> {
  await page.evaluate(values => {
    Object.assign(window.previewServices.billing, values);
  }, settings);
}

async function openSubscription(device: Device): Promise<void> {
  await device.getTab('Profile').click();
  await device.getButton('Settings').click();
  await device.getButton(/Manage subscription/).click();
  await device.getButton('Get Premium').waitFor();
}

test('Paywall and subscription', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openSubscription(device);
  await device.getButton('Get Premium').click();
  await device.getButton('Start free trial').waitFor();
  await captureScreen(device, 'premium-paywall');

  for (const purchaseOutcome of ['pending', 'failed'] as const) {
    await configureStore(device, { purchaseOutcome });
    await device.getButton('Start free trial').click();
    await captureScreen(device, `premium-paywall-${purchaseOutcome}`);
  }

  await configureStore(device, { purchaseOutcome: 'completed' });
  await device.getButton('Start free trial').click();
  await device.getText('Free trial').waitFor();
  await captureScreen(device, 'premium-subscription');

  await device.page.evaluate(() => window.previewServices.billing.expireSubscription());
  await device.getButton('Get Premium').waitFor();
  await captureScreen(device, 'premium-subscription-lapsed');
});

test('Paywall without a store, and the privacy page', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await configureStore(device, { isAvailable: false });
  await openSubscription(device);
  await device.getButton('Get Premium').click();
  await captureScreen(device, 'premium-paywall-unavailable');

  await device.getButton('Privacy').click();
  await captureScreen(device, 'premium-privacy');
});

test('livery picker', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.getTab('Profile').click();
  await device.getButton('Livery').click();
  await device.getOption('Midnight').click();
  await captureScreen(device, 'premium-liveries');
});
