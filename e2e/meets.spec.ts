import { addSeconds } from 'date-fns';
import { createAccount, TEST_PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createCar } from './support/garage';
import { createMeet, getUpcomingTimes } from './support/meets';

test('acceptance 4: an ended meet has no pin', async ({ openDevice }) => {
  const account = await createAccount();
  const denver = { lat: 39.74, lng: -104.99 };
  const endedMeet = await createMeet(account, {
    ...denver,
    title: 'Ended',
    endAt: addSeconds(new Date(), 3).toISOString(),
  });
  await createMeet(account, { ...denver, lng: -104.975, title: 'Running' });
  await expect
    .poll(async () => (await account.api.get(`/meets/${endedMeet.id}`)).data.status)
    .toBe('ended');

  const device = await openDevice(account);
  await device.setPosition(denver);
  await device.getButton('Center on me').click();

  await expect(device.getButton(/^Pin: Running/)).toBeVisible();
  await expect(device.getButton(/^Pin: Ended/)).toHaveCount(0);
});

test('acceptance 5: check-in needs 300 m and reaches a second device within 5 s', async ({
  openDevice,
}) => {
  const [host, attendee] = [await createAccount(), await createAccount()];
  const meet = await createMeet(host);
  const [hostDevice, attendeeDevice] = [await openDevice(host), await openDevice(attendee)];
  await hostDevice.openLink(`meets/${meet.id}`);
  await expect(hostDevice.getText('Nobody has checked in')).toBeVisible();

  await attendeeDevice.setPosition({ lat: meet.lat + 0.009, lng: meet.lng });
  await attendeeDevice.openLink(`meets/${meet.id}`);
  await expect(attendeeDevice.getText(/^You're 0.6 mi away. Check in within 300 m/)).toBeVisible();
  await expect(attendeeDevice.getButton('Check in')).toBeDisabled();

  await attendeeDevice.setPosition({ lat: meet.lat + 0.002, lng: meet.lng });
  await attendeeDevice.getButton('Check in').click();
  await expect(hostDevice.getText(new RegExp(`^@${attendee.handle}`))).toBeVisible({
    timeout: 5000,
  });
});

test('a host creates a meet at a place tapped on the map', async ({ openDevice }) => {
  const account = await createAccount({ isPrivate: true });
  await account.api.patch('/me', { homeCity: 'Austin', homeLocation: { lat: 30.3, lng: -97.7 } });
  const device = await openDevice(account, { isLocationDenied: true });

  await device.getButton('Host a meet').click();
  await device.getField('Title').fill('Rooftop meet');
  await device.getButton(/^Place:/).click();
  await device.page.getByRole('dialog').getByRole('img', { name: 'Map' }).click();
  await device.getButton('Use this place').click();
  await device.getField('Place name').fill('Level 6');
  await device.getButton('Create meet').click();

  await expect(device.page.getByRole('heading', { name: 'Rooftop meet' })).toBeVisible();
});

test("one tap on RSVP adds the user's car to the lineup and schedules a reminder", async ({
  openDevice,
}) => {
  const meet = await createMeet(await createAccount(), getUpcomingTimes());
  const attendee = await createAccount();
  await createCar(attendee);
  const device = await openDevice(attendee);
  await device.getTab('Garage').click();
  await device.getText('Subaru WRX STI').waitFor();
  await device.openLink(`meets/${meet.id}`);

  await device.getButton('RSVP').click();

  await expect(device.getButton(/2018 Subaru WRX STI @/)).toBeVisible();
  await expect
    .poll(() => device.page.evaluate(() => window.previewServices.notifier.getScheduledIds()))
    .toEqual([`meet-reminder:${meet.id}`]);
});

test('a link that arrives while signed out opens its meet after sign-in', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const meet = await createMeet(account, { title: 'Linked meet' });
  const device = await openDevice();
  await device.openLink(`meets/${meet.id}`);

  await device.getField('Email').fill(account.email);
  await device.getField('Password').fill(TEST_PASSWORD);
  await device.getButton('Sign in').click();

  await expect(device.page.getByRole('heading', { name: 'Linked meet' })).toBeVisible();
});
