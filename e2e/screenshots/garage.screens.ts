import { TEST_LOGINS } from '../../dev/testLogins';
import { createAccount, signInAccount } from '../support/accounts';
import {
  addPhotos,
  chooseCsv,
  createCar,
  createMod,
  createWishItem,
  getGarage,
} from '../support/garage';
import { captureScreen, signInMainAccount, test } from './capture';

const IMPORT_CSV = `Date,Part,Category,Cost,Odometer
5/1/2026,Coilovers,Suspension,"$1,250.00",
6/2/2026,Cat-back exhaust,Engine,980,41200
6/9/2026,Short shifter,Interior,249.99,
7/4/2026,Front lip,Exterior,ask Dave,
8/8/2026,Brake pads,Brakes,189,43950`;

const SCROLL_POINTER = { x: 160, y: 380 };

test('the log, spending and a mod', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Garage').click();
  await device.getText('Subaru WRX STI').waitFor();
  await captureScreen(device, 'garage-list');

  await device.getText('Subaru WRX STI').click();
  await captureScreen(device, 'garage-car');
  await device.getButton(/^Invested/).click();
  await captureScreen(device, 'garage-spending');
  await device.scrollContent(2000, SCROLL_POINTER);
  await captureScreen(device, 'garage-spending-months');
  await device.getButton('Back').click();

  await device.scrollContent(620, SCROLL_POINTER);
  await captureScreen(device, 'garage-log');
  await device.getButton('Search and filter').click();
  await device.getOption('Suspension').click();
  await captureScreen(device, 'garage-log-filtered');

  await device.getButton(/Coilovers/).click();
  await captureScreen(device, 'garage-mod');
  await device.getButton('Photo 1 of 2').click();
  await captureScreen(device, 'garage-photo-viewer');
  await device.getButton('Close photo').click();
  await device.getButton('Edit mod').click();
  await captureScreen(device, 'garage-mod-form');
});

test('the wishlist and photos while offline', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Garage').click();
  await device.getText('Subaru WRX STI').click();
  await device.setOnline(false);
  await device.getTab(/Wishlist/).click();
  await captureScreen(device, 'garage-wishlist-offline');
  await device.getButton(/^Equal-length headers/).click();
  await captureScreen(device, 'garage-wish-form');
  await device.getButton('Save part').click();
  await captureScreen(device, 'garage-wishlist-pending');

  await device.getButton('Car options').click();
  await captureScreen(device, 'garage-menu');
  await device.getButton('Dismiss').click();
  await device.scrollContent(-2000, SCROLL_POINTER);
  await device.getButton('Photos').click();
  await addPhotos(device, ['sedan-blue-wheel']);
  await device.getText('Pending').waitFor();
  await captureScreen(device, 'garage-photos');
});

test('empty states and the import', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.getTab('Garage').click();
  await device.getText('Add your first car').waitFor();
  await captureScreen(device, 'garage-empty');

  await device.getButton('Add car').click();
  await device.getField('Year').fill('1991');
  await device.getField('Make').fill('M');
  await captureScreen(device, 'garage-car-form');
  await device.getButton('Mazda').click();
  await device.getField('Model').fill('RX-7');
  await device.getButton('Save car').click();
  await captureScreen(device, 'garage-car-empty');

  await device.getButton('Import from a spreadsheet').click();
  await chooseCsv(device, 'Part,Cost');
  await captureScreen(device, 'garage-import-error');
  await chooseCsv(device, IMPORT_CSV);
  await captureScreen(device, 'garage-import-preview');
  await device.getTab(/Unreadable/).click();
  await captureScreen(device, 'garage-import-unreadable');
});

test('long names, large numbers and a refused car', async ({ openDevice }) => {
  const account = await createAccount();
  const name = 'Titanium equal-length headers with a ceramic coating and a high-flow catalyst';
  const car = await createCar(account, {
    make: 'Mercedes-Benz',
    model: '190 E 2.5-16 Evolution II',
    trim: 'AMG Power Pack with the cold-weather package',
    bodyStyle: 'sedan',
  });
  await createMod(account, car.id, { name, priceCents: 123456789, odometerMeters: 400_000_000 });
  await createMod(account, car.id, { currency: 'JPY', priceCents: 248000 });
  await createWishItem(account, car.id, { name, estPriceCents: null });
  const device = await openDevice(account);
  await device.getTab('Garage').click();
  await device.getButton(/Mercedes/).click();
  await captureScreen(device, 'garage-car-long');
  await device.getTab(/Mods/).click();
  await captureScreen(device, 'garage-log-long');
  await device.getButton('Back').click();

  await device.getButton('Add car').click();
  await createCar(account);
  await device.getField('Year').fill('1991');
  await device.getField('Make').fill('Mazda');
  await device.getField('Model').fill('Miata');
  await device.getButton('Save car').click();
  await device.getButton('Back').click();
  await device.getText('Failed').scrollIntoViewIfNeeded();
  await captureScreen(device, 'garage-list-failed');
  await device.getButton('Review').click();
  await captureScreen(device, 'garage-failed-changes');
});

test("someone else's car", async ({ openDevice }) => {
  const { cars } = await getGarage(await signInAccount(TEST_LOGINS.free));
  const hiddenCar = await createCar(await createAccount({ isPrivate: true }));
  const device = await openDevice(await createAccount());
  for (const car of cars) {
    await device.openLink(`cars/${car.id}`);
    await device.getText(`${car.make} ${car.model}`).waitFor();
    await captureScreen(device, car.showsPrices ? 'garage-visitor-prices' : 'garage-visitor');
  }
  await device.openLink(`cars/${hiddenCar.id}`);
  await device.getText('Not available').waitFor();
  await captureScreen(device, 'garage-visitor-hidden');
});

test('a garage that has not loaded', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(), { isOffline: true });
  await device.getTab('Garage').click();
  await captureScreen(device, 'garage-unloaded-offline');

  const request = new Promise<{ abort(): Promise<void> }>(resolve =>
    device.page.route('**/me/garage', resolve),
  );
  await device.setOnline(true);
  await captureScreen(device, 'garage-loading');

  await device.page.route('**/me/garage', route => route.abort());
  await (await request).abort();
  await device.getButton('Retry').waitFor();
  await captureScreen(device, 'garage-error');
});
