import { subHours } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { generateHandle, TEST_PASSWORD } from './support/accounts';
import { drawRoute } from './support/cruises';
import type { Device } from './support/Device';
import { PHONE_OPTIONS } from './support/environment';
import { attachPostPhotos } from './support/feed';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/garage';
import { submitText } from './support/messages';
import { connectAdapter } from './support/scanner';
import { openCamera, saveLegendarySpot } from './support/spots';

/** In the phones' time zone, and far from the meets of the seed and of the other specs. */
const OKLAHOMA_CITY = { lat: 35.47, lng: -97.52 };

async function registerUser(device: Device, handle: string): Promise<void> {
  await device.getTab('Create account').click();
  await device.getField('Email').fill(`${handle}@example.com`);
  await device.getField('Password').fill(TEST_PASSWORD);
  await device.getButton('Create account').click();
  await device.getField('Handle').fill(handle);
  await device.getOption(/Everyone/).click();
  await device.getButton('Continue').click();
}

async function enterMeetStart(device: Device, startAt: Date): Promise<void> {
  for (const [mode, pattern] of Object.entries({ date: 'yyyy-MM-dd', time: 'HH:mm' })) {
    await device.getButton(new RegExp(`^Start ${mode}`)).click();
    await device.page
      .getByLabel(`Pick a ${mode}`)
      .fill(formatInTimeZone(startAt, PHONE_OPTIONS.timezoneId, pattern));
    await device.getButton('Done').click();
  }
}

async function closeScreens(device: Device, screenCount: number): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) {
    await device.getButton('Back').click();
  }
}

test('a new user goes from registration to account deletion', async ({ openDevice }) => {
  const [device, friendDevice] = await Promise.all([openDevice(), openDevice()]);
  const [handle, friendHandle] = [generateHandle(), generateHandle()];
  const meetTitle = `Coffee with ${handle}`;
  const meetPinName = new RegExp(`^Pin: ${meetTitle}`);
  const clubName = `Club ${friendHandle}`;

  await test.step('register on two devices', async () => {
    await device.setPosition(OKLAHOMA_CITY);
    await friendDevice.setPosition(OKLAHOMA_CITY);
    await Promise.all([registerUser(device, handle), registerUser(friendDevice, friendHandle)]);
    await expect(device.getButton('My meets')).toBeVisible();
  });

  await test.step('host a meet', async () => {
    await device.getButton('Host a meet').first().click();
    await device.getField('Title').fill(meetTitle);
    await enterMeetStart(device, subHours(new Date(), 1));
    await device.getButton(/^Place:/).click();
    await device.page.getByRole('dialog').getByRole('img', { name: 'Map' }).click();
    await device.getButton('Use this place').click();
    await device.getField('Place name').fill('Bricktown lot');
    await device.getButton('Create meet').click();
    await expect(device.getText('Nobody has checked in')).toBeVisible();
  });

  await test.step('check in from the second device', async () => {
    // This map loaded before the meet existed; a filter change reloads it.
    await friendDevice.getOption('Coffee').click();
    await friendDevice.getButton(meetPinName).click();
    await friendDevice.getButton('Check in').click();
    await expect(device.getText(new RegExp(`^@${friendHandle}`))).toBeVisible();
    await friendDevice.getButton('Back').click();
    await device.getButton('Back').click();
  });

  await test.step('add a car with a photo', async () => {
    await device.getTab('Garage').click();
    await device.getButton('Add car').click();
    await device.getField('Year').fill('1991');
    await device.getField('Make').fill('Mazda');
    await device.getField('Model').fill('Miata');
    await device.getButton('Save car').click();
    await device.getButton('Photos').click();
    await addPhotos(device, ['sedan-blue-track']);
    await expect(device.getButton('Photo 1')).toBeVisible();
    await device.getButton('Back').click();
  });

  await test.step('log a mod', async () => {
    await device.getButton('Add mod').click();
    await device.getField('Name').fill('Coilovers');
    await device.getField('Price').fill('1250');
    await device.getButton('Save mod').click();
    await expect(device.getButton(/^Invested.*1,250\.00 USD/)).toBeVisible();
  });

  await test.step('mark a wishlist item installed', async () => {
    await device.getTab(/Wishlist/).click();
    await device.getButton('Add to wishlist').click();
    await device.getField('Name').fill('Roll bar');
    await device.getButton('Save part').click();
    await device.getButton(/^Mark installed/).click();
    await device.getField('Price').fill('500');
    await device.getButton('Save mod').click();
    await expect(device.getButton(/^Invested.*1,750\.00 USD/)).toBeVisible();
    await device.getButton('Back').click();
  });

  await test.step('post a recap', async () => {
    await device.getTab('Map').click();
    await device.getButton(meetPinName).click();
    await device.getButton('Post recap').click();
    await device.getField('Text').fill('Great turnout.');
    await attachPostPhotos(device, ['sedan-blue-wheel']);
    await device.getButton('Post').click();
    await device.getText('Posted.').waitFor();
    await device.getButton('Back').click();
    await device.getTab('Feed').click();
    await expect(device.getText('Great turnout.')).toBeVisible();
  });

  await test.step('start a club on the second device', async () => {
    await friendDevice.getTab('Feed').click();
    await friendDevice.getButton('Clubs').click();
    await friendDevice.getButton('New club').click();
    await friendDevice.getField('Name').fill(clubName);
    await friendDevice.getButton('Create club').click();
    await expect(friendDevice.getText('No posts yet')).toBeVisible();
  });

  await test.step('join the club', async () => {
    await device.getButton('Clubs').click();
    await device.getField('Search clubs').fill(clubName);
    await device.getText('Popular clubs').waitFor({ state: 'hidden' });
    await device.getText(clubName).click();
    await device.getButton('Join club').click();
    await expect(device.getButton('Club chat')).toBeVisible();
  });

  await test.step('chat in the club', async () => {
    await device.getButton('Club chat').click();
    await friendDevice.getButton('Club chat').click();
    await submitText(device, 'Cruise on Sunday?');
    await expect(friendDevice.getText('Cruise on Sunday?')).toBeVisible();
    await closeScreens(device, 3);
  });

  await test.step('lead a cruise', async () => {
    await device.getTab('Cruise').click();
    await device.getButton('Start a cruise').click();
    await device.getField('Name').fill('Sunday run');
    await device.getButton('Draw the route').click();
    await drawRoute(device);
    await device.getButton('Done').click();
    await device.getButton('Create cruise').click();
    await device.getButton('Start cruise').click();
    await device.getButton('Pause sharing').waitFor();
    await device.getButton('Leave').click();
    await device.getButton(/^End cruise/).click();
    await expect(device.getText('Past cruise')).toBeVisible();
    await device.getButton('Back').click();
  });

  await test.step('spot a car', async () => {
    await openCamera(device);
    await saveLegendarySpot(device);
    await expect(device.getText('+100')).toBeVisible();
    await device.getButton('Close').click();
  });

  await test.step('subscribe', async () => {
    await device.getTab('Garage').click();
    await device.getButton(/Mazda Miata/).click();
    await device.getButton(/^Scan car/).click();
    await device.getButton('Start free trial').click();
    await expect(device.getButton(/^OBDII/)).toBeVisible();
  });

  await test.step('scan the car', async () => {
    await connectAdapter(device, 'misfire');
    await device.getTab('Codes · 1').click();
    await expect(device.getText('Cylinder 1 misfire')).toBeVisible();
    await closeScreens(device, 2);
  });

  await test.step('delete the account', async () => {
    await device.getTab('Profile').click();
    await device.getButton('Settings').click();
    await device.getButton('Delete account').click();
    await device.getField('Your handle').fill(handle);
    await device.getButton('Delete my account').click();
    await device.getField('Email').fill(`${handle}@example.com`);
    await device.getField('Password').fill(TEST_PASSWORD);
    await device.getButton('Sign in').click();
    await expect(device.getText("That email and password don't match.")).toBeVisible();
  });
});
