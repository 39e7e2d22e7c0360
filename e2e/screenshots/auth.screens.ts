import { generateHandle, TEST_PASSWORD } from '../support/accounts';
import { captureScreen, test } from './capture';

test('sign-in and handle', async ({ openDevice }) => {
  const device = await openDevice();
  await captureScreen(device, 'auth-sign-in');

  await device.getTab('Create account').click();
  await device.getField('Email').fill(`${generateHandle()}@example.com`);
  await device.getField('Password').fill(TEST_PASSWORD);
  await device.getButton('Create account').click();
  await device.getField('Handle').waitFor();
  await captureScreen(device, 'auth-handle');
});
