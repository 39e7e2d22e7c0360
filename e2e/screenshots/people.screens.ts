import { TEST_LOGINS } from '../../dev/testLogins';
import { createAccount, signInAccount, type Account } from '../support/accounts';
import type { Device } from '../support/Device';
import { captureScreen, signInMainAccount, test } from './capture';

const PROFILE_URL_PATTERN = /\/api\/users\/[\w-]+$/;

async function openProfile(device: Device, viewer: Account, handle: string): Promise<void> {
  const { data } = await viewer.api.get('/users', { params: { search: handle } });
  await device.openLink(`users/${data.items[0].id}`);
}

test('own profile', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Profile').click();
  await device.getButton(/WRX STI, \d+ mods/).waitFor();
  await captureScreen(device, 'people-my-profile');

  await device.getButton(/WRX STI, \d+ mods/).hover();
  await device.page.mouse.wheel(0, 400);
  await captureScreen(device, 'people-my-profile-scrolled');

  await device.page.mouse.wheel(0, -1000);
  await device.getButton('Edit profile').click();
  await captureScreen(device, 'people-edit-profile');

  await device.getButton('Close').click();
  await device.getButton(/Followers/).click();
  await device.getText('Maya Reyes').waitFor();
  await captureScreen(device, 'people-followers');

  await device.getButton('Back').click();
  await device.setOnline(false);
  await captureScreen(device, 'people-my-profile-offline');
});

test('search and other profiles', async ({ openDevice }) => {
  const account = await signInMainAccount();
  const device = await openDevice(account);
  await device.getTab('Profile').click();
  await device.getButton('Find people').click();
  await device.getText('Builders to follow').waitFor();
  await captureScreen(device, 'people-search');

  await device.getField('Search by name or handle').fill('zzz');
  await device.getText('Nobody found').waitFor();
  await captureScreen(device, 'people-search-empty');

  await openProfile(device, account, 'quiet_v12');
  await device.getText('This profile is private').waitFor();
  await captureScreen(device, 'people-profile-locked');

  await openProfile(device, account, 'mei_huracan');
  await device.getButton('Profile photo').waitFor();
  await captureScreen(device, 'people-profile');

  await device.getButton('More').click();
  await captureScreen(device, 'people-profile-menu');

  await device.getButton('Report user').click();
  await captureScreen(device, 'people-report');
});

test('profile states', async ({ openDevice }) => {
  const viewer = await createAccount({ isPrivate: true });
  const owner = await createAccount({ isPrivate: true });
  await owner.api.patch('/me', {
    displayName: 'Maximiliane von Hohenzollern-Sigmaringen Motorsport Heritage Collection',
    bio: 'Prewar racers, hill climbs and long evenings with a carburetor. '.repeat(2),
  });
  await owner.api.put(`/users/${viewer.id}/follow`);
  await viewer.api.put(`/users/${owner.id}/follow`);
  const { data: profile } = await viewer.api.get(`/users/${owner.id}`);
  const device = await openDevice(viewer);

  await device.page.route(PROFILE_URL_PATTERN, () => {});
  await device.openLink(`users/${crypto.randomUUID()}`);
  await captureScreen(device, 'people-profile-loading');

  await device.page.route(PROFILE_URL_PATTERN, route => route.abort());
  await device.openLink(`users/${owner.id}`);
  await device.getButton('Retry').waitFor();
  await captureScreen(device, 'people-profile-error');

  await device.page.route(PROFILE_URL_PATTERN, route =>
    route.fulfill({ json: { ...profile, followerCount: 1_250_000, followingCount: 128_400 } }),
  );
  await device.getButton('Retry').click();
  await device.getText('Request sent').waitFor();
  await captureScreen(device, 'people-profile-pending');
});

test('new account', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPrivate: true }));
  await device.getTab('Profile').click();
  await device.getText('Show your build').waitFor();
  await captureScreen(device, 'people-my-profile-empty');

  await device.getButton(/Followers/).click();
  await device.getText('No followers yet').waitFor();
  await captureScreen(device, 'people-followers-empty');

  await device.openLink('follow-requests');
  await device.getText('No requests').waitFor();
  await captureScreen(device, 'people-requests-empty');

  await device.openLink('notifications');
  await device.getText('All quiet').waitFor();
  await captureScreen(device, 'people-notifications-empty');
});

test('follow requests', async ({ openDevice }) => {
  const device = await openDevice(await signInAccount(TEST_LOGINS.private));
  await device.getTab('Profile').click();
  await device.getText('3 follow requests').waitFor();
  await captureScreen(device, 'people-my-profile-private');

  await device.getText('3 follow requests').click();
  await device.getButton('Accept Kenji Mori').waitFor();
  await captureScreen(device, 'people-requests');
});

test('notifications', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.openLink('notifications');
  await device.getText('Accepted your follow request.').waitFor();
  await captureScreen(device, 'people-notifications');

  await device.page.evaluate(() => {
    window.previewServices.notifier.permission = 'denied';
  });
  await device.getButton('Notification options').click();
  await device.getText('Notify me about').waitFor();
  await captureScreen(device, 'people-notification-options');
});

test('settings', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Profile').click();
  await device.getButton('Settings').click();
  await captureScreen(device, 'people-settings');

  await device.getButton('Blocked people').click();
  await device.getText('Wheel Deals').waitFor();
  await captureScreen(device, 'people-blocked');

  await device.getButton('Back').click();
  await device.getButton('Change password').click();
  await captureScreen(device, 'people-change-password');

  await device.getButton('Close').click();
  await device.getButton('Delete account').click();
  await captureScreen(device, 'people-delete-account');

  await device.getButton('Close').click();
  await device.getButton(/^Appearance/).click();
  await captureScreen(device, 'people-appearance');
});
