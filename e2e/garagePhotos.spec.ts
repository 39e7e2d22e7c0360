import { createAccount, type Account } from './support/accounts';
import type { Device } from './support/Device';
import { expect, test, type OpenDevice } from './support/fixtures';
import { addPhotos, createCar, getGarage } from './support/garage';

const UPLOAD_URL = '**/api/media';

async function openPhotos(openDevice: OpenDevice): Promise<{ account: Account; device: Device }> {
  const account = await createAccount();
  const car = await createCar(account);
  const device = await openDevice(account);
  await device.openLink(`cars/${car.id}`);
  await device.getButton('Photos').click();
  return { account, device };
}

async function dragPointer(
  { page }: Device,
  from: [number, number],
  to: [number, number],
): Promise<void> {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}

test('a photo added offline survives a restart and uploads', async ({ openDevice }) => {
  const { account, device } = await openPhotos(openDevice);

  await device.setOnline(false);
  await addPhotos(device, ['sedan-blue-track']);
  await expect(device.getText('Pending')).toBeVisible();
  await device.restartApp();
  await device.setOnline(true);

  await expect.poll(async () => (await getGarage(account)).cars[0]?.photoUrls).toHaveLength(1);
});

test('an upload shows its progress and can be cancelled', async ({ openDevice }) => {
  const { device } = await openPhotos(openDevice);
  await device.page.route(UPLOAD_URL, () => {});
  await addPhotos(device, ['sedan-blue-track']);
  await expect(device.page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();

  const failedRequest = device.page.waitForEvent('requestfailed');
  await device.getButton('Photo 1 options').click();
  await device.getButton('Cancel upload').click();

  expect((await failedRequest).url()).toMatch(/\/media$/);
});

test('a refused upload can be retried', async ({ openDevice }) => {
  const { account, device } = await openPhotos(openDevice);
  await device.page.route(UPLOAD_URL, route => route.fulfill({ status: 400 }), { times: 1 });
  await addPhotos(device, ['sedan-blue-track']);
  await expect(device.getText('Failed')).toBeVisible();

  await device.getButton('Photo 1 options').click();
  await device.getButton('Retry').click();

  await expect.poll(async () => (await getGarage(account)).photos).toHaveLength(1);
});

test('the viewer zooms, pages and closes by gestures', async ({ openDevice }) => {
  const { device } = await openPhotos(openDevice);
  await addPhotos(device, ['sedan-blue-track', 'sedan-blue-wheel']);
  await device.getButton('Photo 1').click();
  const image = device.page.getByLabel('Full-screen photo').first();
  const getImageWidth = async () => Math.round((await image.boundingBox())!.width);
  await expect.poll(getImageWidth).toBe(390);

  await device.page.mouse.dblclick(195, 420);
  await expect.poll(getImageWidth).toBe(1560);
  await device.page.mouse.dblclick(195, 420);
  await expect.poll(getImageWidth).toBe(390);

  await dragPointer(device, [360, 420], [30, 420]);
  await expect(device.getText('2 of 2')).toBeVisible();

  await dragPointer(device, [195, 300], [195, 600]);
  await expect(device.getButton('Add photos')).toBeVisible();
});
