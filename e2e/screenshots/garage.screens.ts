import { createAccount } from '../support/accounts';
import { captureScreen, signInMainAccount, test } from './capture';

test('garage, car detail and mod form', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Garage').click();
  await device.getText('Subaru WRX STI').waitFor();
  await captureScreen(device, 'garage-list');

  await device.getText('Subaru WRX STI').click();
  await captureScreen(device, 'garage-car');

  await device.getButton(/Oil cooler kit/).click();
  await captureScreen(device, 'garage-mod-form');
});

test('empty garage and car form', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.getTab('Garage').click();
  await device.getText('Add your first car').waitFor();
  await captureScreen(device, 'garage-empty');

  await device.getButton('Add car').click();
  await captureScreen(device, 'garage-car-form');
});
