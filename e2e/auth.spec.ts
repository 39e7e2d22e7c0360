import { createAccount, generateHandle, TEST_PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a new user registers, picks a handle and reaches the map', async ({ openDevice }) => {
  const device = await openDevice();
  const handle = generateHandle();

  await device.getTab('Create account').click();
  await device.getField('Email').fill(`${handle}@example.com`);
  await device.getField('Password').fill(TEST_PASSWORD);
  await device.getButton('Create account').click();
  await device.getField('Handle').fill(handle);
  await device.getOption(/Everyone/).click();
  await device.getButton('Continue').click();

  await expect(device.getButton(/^Pin: Lakefront Cars & Coffee/)).toBeVisible();
});

test('a wrong password is explained and the email is kept', async ({ openDevice }) => {
  const { email } = await createAccount();
  const device = await openDevice();

  await device.getField('Email').fill(email);
  await device.getField('Password').fill('wrong password');
  await device.getButton('Sign in').click();

  await expect(device.getText("That email and password don't match.")).toBeVisible();
  await expect(device.getField('Email')).toHaveValue(email);
});

test('Sign in with Apple creates an account', async ({ openDevice }) => {
  const device = await openDevice();

  await device.getButton('Sign in with Apple').click();

  await expect(device.getText('Pick your handle')).toBeVisible();
});
