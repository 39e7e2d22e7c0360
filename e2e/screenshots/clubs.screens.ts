import { createAccount } from '../support/accounts';
import { captureScreen, signInMainAccount, test } from './capture';

test('clubs of an admin', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Feed').click();
  await device.getButton('Clubs').click();
  const administeredClub = device.getText('3 requests to join');
  await administeredClub.waitFor();
  await captureScreen(device, 'clubs');

  await administeredClub.click();
  await device.getText(/^I have a garage booked/).waitFor();
  await captureScreen(device, 'clubs-detail');

  await device.getButton('Club options').click();
  await captureScreen(device, 'clubs-menu');

  await device.getButton(/^Manage members/).click();
  await device.getButton('Approve Kenji Mori').waitFor();
  await captureScreen(device, 'clubs-requests');

  await device.getTab(/^Members/).click();
  await device.getButton('Manage Jo Okafor').waitFor();
  await captureScreen(device, 'clubs-members');
});

test('clubs of a new user', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.getTab('Feed').click();
  await device.getButton('Clubs').click();
  await device.getText('Sunrise Supercars').click();
  await device.getText('Members only').waitFor();
  await captureScreen(device, 'clubs-locked');

  await device.getButton('Request to join').click();
  await device.getButton('Cancel request').waitFor();
  await captureScreen(device, 'clubs-requested');

  await device.getButton('Back').click();
  await device.getField('Search clubs').fill('Trabant');
  await device.getText('No clubs found').waitFor();
  await captureScreen(device, 'clubs-no-results');

  await device.getButton('Start a club').click();
  await device.getButton('Create club').click();
  await captureScreen(device, 'clubs-form');

  await device.getField('Name').fill('Greater North Shore Vintage Touring and Breakfast Society');
  await device.getButton('Create club').click();
  await device.getText('No posts yet').waitFor();
  await captureScreen(device, 'clubs-new');
});
