import { generateHandle, TEST_PASSWORD } from '../support/accounts';
import { captureScreen, test } from './capture';

test('sign-in and handle', async ({ openDevice }) => {
  const device = await openDevice();
  await captureScreen(device, 'auth-sign-in');

  await device.getTab('Create account').click();
  await device.getButton('Create account').click();
  await captureScreen(device, 'auth-register-errors');

  await device.getField('Email').fill(`${generateHandle()}@example.com`);
  await device.getField('Password').fill(TEST_PASSWORD);
  await device.getButton('Create account').click();
  await device.getField('Handle').waitFor();
  await captureScreen(device, 'auth-handle');
});

test('password reset', async ({ openDevice }) => {
  const device = await openDevice();
  await device.getField('Email').fill(`${generateHandle()}@example.com`);
  await device.getButton('Forgot password?').click();
  await captureScreen(device, 'auth-forgot-password');

  await device.getButton('Send code').click();
  await device.getField('Code').fill('481205');
  await device.getField('New password').fill(TEST_PASSWORD);
  await device.getButton('Save and sign in').click();
  await device.getText(/^That code is wrong/).waitFor();
  await captureScreen(device, 'auth-reset-password');
});
