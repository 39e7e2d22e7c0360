import { createAccount } from '../support/accounts';
import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { enterLegendarySpot, openCamera, saveLegendarySpot } from '../support/spots';
import { captureScreen, signInMainAccount, test } from './capture';

async function waitForPointsAnimation(device: Device): Promise<void> {
  const animatedView = device.getText('Points').locator('..');
  await expect(animatedView).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
}

test('collection', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Profile').click();
  await device.getButton('Collection').click();
  await device.getButton(/^Ferrari F40/).waitFor();
  await captureScreen(device, 'spots-collection');

  await device.getButton(/^Ferrari F40/).click();
  await device.getButton('Latest photo').waitFor();
  await captureScreen(device, 'spots-model');

  await device.getButton('Back').click();
  await device.getOption('Missing').click();
  await device.getButton('Filter by tier').click();
  await device.getText('Epic').last().click();
  await device.getButton('Tier: Epic').waitFor();
  await captureScreen(device, 'spots-collection-missing');

  await device.getButton(/^Alfa Romeo 8C/).click();
  await device.getText('Not spotted yet').waitFor();
  await captureScreen(device, 'spots-model-missing');
});

test("leaderboard and another member's collection", async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Feed').click();
  await device.getButton('Leaderboard').click();
  await device.getText('Your rank').waitFor();
  await captureScreen(device, 'spots-leaderboard');

  await device.getButton(/^Rank 1, Zoe Martin/).click();
  await device.getButton(/points/i).click();
  await device.getButton(/^McLaren P1/).click();
  await device.getText('The location is approximate.').waitFor();
  await captureScreen(device, 'spots-model-of-member');
});

test('leaderboard states', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  const user = {
    id: 'user-1',
    handle: 'maximiliane_von_hohe',
    displayName: 'Maximiliane von Hohenzollern-Sigmaringen',
    avatarUrl: null,
  };
  const emptyLeaderboard = { items: [], ownScore: { rank: null, points: 0 }, endsAt: null };
  const largeLeaderboard = {
    items: [
      { rank: 1, points: 1_284_500, user },
      { rank: 1, points: 1_284_500, user: null },
      { rank: 3, points: 998_125, user },
      { rank: 4, points: 871_010, user },
    ],
    ownScore: { rank: 98_412, points: 10 },
    endsAt: null,
  };
  await device.page.route(/period=week/, route => route.fulfill({ json: emptyLeaderboard }));
  await device.page.route(/period=all/, route => route.fulfill({ json: largeLeaderboard }));
  await device.getTab('Feed').click();
  await device.getButton('Leaderboard').click();
  await device.getText('First place is open').waitFor();
  await captureScreen(device, 'spots-leaderboard-empty');

  await device.getTab('All time').click();
  await device.getText('Your rank').waitFor();
  await device.setOnline(false);
  await captureScreen(device, 'spots-leaderboard-large-offline');
});

test('new spot', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openCamera(device);
  await captureScreen(device, 'spots-camera');

  await device.getButton('Take photo').click();
  await device.getField('Make or model').fill('camry');
  await device.getText('Not in the catalog').waitFor();
  await captureScreen(device, 'spots-search-empty');

  await device.getField('Make or model').fill('gtr');
  await captureScreen(device, 'spots-search');

  await device.getField('Make or model').fill('f40');
  await device.getButton(/^Ferrari F40/).click();
  await device.getField('Year').fill('1990');
  await captureScreen(device, 'spots-form');

  await device.page.route('**/api/media', route => route.abort(), { times: 1 });
  await device.getButton('Save spot').click();
  await device.getText(/connection/).waitFor();
  await captureScreen(device, 'spots-form-failed');

  await device.getButton('Save spot').click();
  await device.getText('1 / 40').waitFor();
  await waitForPointsAnimation(device);
  await captureScreen(device, 'spots-result');

  await device.getButton('Spot another').click();
  await saveLegendarySpot(device);
  await waitForPointsAnimation(device);
  await captureScreen(device, 'spots-result-duplicate');
});

test('empty collection and refused camera permission', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(), { isCameraDenied: true });
  await device.getTab('Profile').click();
  await device.getButton('Collection').click();
  await device.getOption('Spotted').click();
  await captureScreen(device, 'spots-collection-empty');

  await device.getButton('Spot a car').click();
  await device.getButton('Open Settings').waitFor();
  await captureScreen(device, 'spots-camera-denied');
});

test('refused location permission', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(), { isLocationDenied: true });
  await openCamera(device);
  await captureScreen(device, 'spots-camera-no-location');

  await enterLegendarySpot(device);
  await device.getButton('Save spot').click();
  await captureScreen(device, 'spots-form-no-location');
});

test('loading collection', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.page.route('**/api/catalog', () => {});
  await device.getTab('Profile').click();
  await device.getButton('Collection').click();
  await captureScreen(device, 'spots-collection-loading');
});
