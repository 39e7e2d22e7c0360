import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  chooseCsv,
  chooseFiles,
  createCar,
  createMod,
  createWishItem,
  getGarage,
} from './support/garage';

test('acceptance 1: a third free car opens the Paywall', async ({ openDevice }) => {
  const account = await createAccount();
  await createCar(account);
  await createCar(account);
  const device = await openDevice(account);

  await device.getTab('Garage').click();
  await device.getButton('Add car').click();

  await expect(device.getText('Hoodpin Premium')).toBeVisible();
  expect((await account.api.get('/me/garage')).data.cars).toHaveLength(2);
});

test('acceptance 2: a new garage invites the first car', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());

  await device.getTab('Garage').click();

  await expect(device.getText('Add your first car')).toBeVisible();
});

test('acceptance 3: the invested total follows the mods', async ({ openDevice }) => {
  const account = await createAccount();
  const car = await createCar(account);
  await createMod(account, car.id, { name: 'Intake', priceCents: 50000 });
  await createMod(account, car.id, { name: 'Exhaust', priceCents: 125000 });
  const device = await openDevice(account);

  await device.getTab('Garage').click();
  await device.getButton(/Subaru WRX STI/).click();
  await expect(device.getText('1,750.00 USD')).toBeVisible();

  await device.getButton(/Intake/).click();
  await device.getButton('Delete mod').click();
  await expect(device.getText('1,250.00 USD').first()).toBeVisible();
  await expect(device.getText('1,750.00 USD')).toBeHidden();
});

test('acceptance 11: a mod added offline survives a restart and syncs once', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const car = await createCar(account);
  const device = await openDevice(account);
  await device.openLink(`cars/${car.id}`);
  await device.getButton('Add mod').click();

  await device.setOnline(false);
  await device.getField('Name').fill('Short shifter');
  await device.getField('Price').fill('$249');
  await device.getButton('Save mod').click();
  await expect(device.getText('Pending')).toBeVisible();
  await device.restartApp();
  await device.openLink(`cars/${car.id}`);
  await expect(device.getText('Pending')).toBeVisible();

  await device.setOnline(true);
  await expect(device.getText('Pending')).toBeHidden();
  expect((await account.api.get('/me/garage')).data.mods).toMatchObject([
    { name: 'Short shifter', priceCents: 24900 },
  ]);
});

test('a new car and its wishlist item reach the server', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);

  await device.getTab('Garage').click();
  await device.getButton('Add car').click();
  await device.getField('Year').fill('1991');
  await device.getField('Make').fill('Mazda');
  await device.getField('Model').fill('Miata');
  await device.getButton('Save car').click();
  await device.getTab(/Wishlist/).click();
  await device.getButton('Add to wishlist').click();
  await device.getField('Name').fill('Roll bar');
  await device.getButton('Save part').click();

  await expect
    .poll(async () => (await account.api.get('/me/garage')).data)
    .toMatchObject({ cars: [{ model: 'Miata' }], wishItems: [{ name: 'Roll bar' }] });
});

test('a part that is marked installed offline moves to the log on another phone', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const car = await createCar(account);
  await createWishItem(account, car.id);
  const device = await openDevice(account);
  await device.openLink(`cars/${car.id}`);
  await device.getTab(/Wishlist/).click();
  await device.getButton(/^Mark installed/).click();

  await device.setOnline(false);
  await device.getButton('Save mod').click();
  await device.setOnline(true);
  await expect.poll(() => getGarage(account)).toMatchObject({ wishItems: [] });

  const otherDevice = await openDevice(account);
  await otherDevice.openLink(`cars/${car.id}`);
  await expect(otherDevice.getText('2,400.00 USD')).toBeVisible();
});

test('2,000 imported rows reach the server, and their export adds nothing', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const car = await createCar(account);
  const rows = Array.from({ length: 2000 }, (_, index) => `2026-05-01,Öhlins part ${index},10`);
  const device = await openDevice(account);
  await device.openLink(`cars/${car.id}`);

  await device.getButton('Import from a spreadsheet').click();
  await chooseCsv(device, ['Date,Name,Price', ...rows].join('\n'));
  await device.getButton('Add 2,000 mods').click();
  await expect.poll(async () => (await getGarage(account)).mods.length).toBe(2000);

  const download = device.page.waitForEvent('download');
  await device.getButton('Car options').click();
  await device.getButton('Export mods').click();
  await device.getButton('Car options').click();
  await device.getButton('Import mods from CSV').click();
  await chooseFiles(device, 'Choose file', await (await download).path());
  await expect(device.getTab('2,000 In the log')).toBeVisible();
});
