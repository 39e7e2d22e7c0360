import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { enterLegendarySpot, openCamera, saveLegendarySpot } from './support/spots';

test('acceptance 8: a repeated legendary spot earns 0 points and leaves the leaderboard score unchanged', async ({
  openDevice,
}) => {
  const device = await openDevice(await createAccount());
  await openCamera(device);
  await saveLegendarySpot(device);
  await expect(device.getText('+100')).toBeVisible();
  await expect(device.getText('New to your collection')).toBeVisible();

  await device.getButton('Spot another').click();
  await saveLegendarySpot(device);

  await expect(device.getText('No points this time')).toBeVisible();
  await device.getButton('Close').click();
  await device.getButton('Leaderboard').click();
  await expect(device.getText('100 points')).toBeVisible();
});

test('a failed upload keeps the photo for a retry', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openCamera(device);
  await enterLegendarySpot(device);
  await device.page.route('**/api/media', route => route.abort(), { times: 1 });
  await device.getButton('Save spot').click();
  await expect(device.getText(/connection/)).toBeVisible();

  await device.getButton('Save spot').click();

  await expect(device.getText('+100')).toBeVisible();
});

test('deleting a spot removes its model from the collection', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openCamera(device);
  await saveLegendarySpot(device);
  await device.getButton('My collection').click();
  await device.getButton('Ferrari F40, Legendary, 1 spot').click();

  await device.getButton('Spot options').click();
  await device.getButton('Delete spot').click();
  await device.getButton('Delete').click();

  await expect(device.getText('Not spotted yet')).toBeVisible();
  await device.getButton('Back').click();
  await expect(device.getText('0 / 40')).toBeVisible();
});
