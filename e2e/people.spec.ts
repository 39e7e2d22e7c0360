import { createAccount, TEST_PASSWORD } from './support/accounts';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createCar } from './support/garage';

async function openSettings(device: Device): Promise<void> {
  await device.getTab('Profile').click();
  await device.getButton('Settings').click();
}

function readDeviceStorage({ page }: Device): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("acceptance 6: a private user's cars show only after they accept", async ({ openDevice }) => {
  const [owner, requester] = [await createAccount({ isPrivate: true }), await createAccount()];
  await createCar(owner);
  const [ownerDevice, requesterDevice] = await Promise.all([
    openDevice(owner),
    openDevice(requester),
  ]);
  await ownerDevice.getTab('Profile').click();

  await requesterDevice.getTab('Profile').click();
  await requesterDevice.getButton('Find people').click();
  await requesterDevice.getField('Search by name or handle').fill(owner.handle);
  await requesterDevice.getText(`@${owner.handle}`).click();
  await requesterDevice.getText('This profile is private').waitFor();
  await requesterDevice.getButton(`Follow ${owner.handle}`).click();

  await ownerDevice.getText('1 follow request').click();
  await expect(requesterDevice.getText('Requested')).toBeVisible();
  await expect(requesterDevice.getText(/WRX STI/)).toBeHidden();

  await ownerDevice.getButton(`Accept ${requester.handle}`).click();

  await expect(requesterDevice.getText(/WRX STI/)).toBeVisible();
});

test('an edited name and photo show on the profile', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.getTab('Profile').click();
  await device.getButton('Edit profile').click();

  await device.getField('Name').fill('Robin Vale');
  await device.getButton('Add a photo').click();
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton('Choose a photo').click();
  await (await fileChooser).setFiles('server/dev/seed/images/sedan-blue-wheel.jpg');
  await device.getButton('Remove photo').waitFor();
  await device.getButton('Save profile').click();

  await expect(device.getText('Robin Vale')).toBeVisible();
  await expect(device.getButton('Profile photo')).toBeVisible();
});

test('a user is blocked from their profile and unblocked in Settings', async ({ openDevice }) => {
  const otherUser = await createAccount();
  const device = await openDevice(await createAccount());
  await device.openLink(`users/${otherUser.id}`);

  await device.getButton('More').click();
  await device.getButton('Block user').click();
  await device.getButton('Block').click();
  await openSettings(device);
  await device.getButton('Blocked people').click();
  await device.getButton(`Unblock ${otherUser.handle}`).click();
  await device.getButton('Unblock').click();

  await expect(device.getText('Nobody blocked')).toBeVisible();
});

test('the next account on a phone sees nothing of the last', async ({ openDevice }) => {
  const [lastAccount, nextAccount] = [
    await createAccount({ isPrivate: true }),
    await createAccount(),
  ];
  await createCar(lastAccount);
  const device = await openDevice(lastAccount);
  await expect.poll(() => readDeviceStorage(device)).toContain('WRX STI');

  await openSettings(device);
  await device.getButton('Sign out').click();
  await device.getField('Email').fill(nextAccount.email);
  await device.getField('Password').fill(TEST_PASSWORD);
  await device.getButton('Sign in').click();
  await device.getTab('Garage').click();

  await expect(device.getText('Add your first car')).toBeVisible();
  expect(await readDeviceStorage(device)).not.toContain(lastAccount.id);
});

test('deleting the account clears the phone', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await openSettings(device);

  await device.getButton('Delete account').click();
  await device.getField('Your handle').fill(account.handle);
  await device.getButton('Delete my account').click();

  await expect(device.getButton('Sign in')).toBeVisible();
  await expect.poll(() => readDeviceStorage(device)).not.toContain(account.id);
});
