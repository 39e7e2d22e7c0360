import type { Locator } from '@playwright/test';
import type { Meet } from '../../src/services/api/generated/endpoints';
import { createAccount } from '../support/accounts';
import type { Device } from '../support/Device';
import { createCar } from '../support/garage';
import { createMeet, getUpcomingTimes } from '../support/meets';
import { captureScreen, signInMainAccount, test } from './capture';

const VIEWPORT_URL = /\/meets\?/;

function getHeading(device: Device, name: string): Locator {
  return device.page.getByRole('heading', { name, exact: true });
}

const SCROLL_POINTER = { x: 8, y: 260 };

/** Separate coordinates for each screen size, because both share one database. */
function getTestCoordinates(lat: number): { lat: number; lng: number } {
  return { lat, lng: -100 - test.info().project.use.viewport!.width / 20 };
}

test('map and a live meet', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  const livePin = device.getButton(/^Pin: Lakefront/);
  await device.getText('+12').first().waitFor();
  await captureScreen(device, 'meets-map');

  await livePin.click();
  await device.getText('1991 Porsche 911').waitFor();
  await captureScreen(device, 'meets-detail');
  await device.scrollContent(480, SCROLL_POINTER);
  await captureScreen(device, 'meets-detail-scrolled');

  await device.getButton('See all attendees').click();
  await device.getText('1991 Porsche 911').waitFor();
  await captureScreen(device, 'meets-attendees');

  await device.openLink('map');
  await device.getButton('Expand or collapse the list').click();
  await captureScreen(device, 'meets-map-list');
  await device.getButton('Day: Any day').click();
  await captureScreen(device, 'meets-day-menu');
});

test('my meets and hosting', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getButton('My meets').click();
  await device.getText('Autocross Practice').waitFor();
  await captureScreen(device, 'meets-mine');

  await device.getText('Boxer Brunch').click();
  await device.getButton('Change car').waitFor();
  await captureScreen(device, 'meets-detail-going');
  await device.getButton('Change car').click();
  await captureScreen(device, 'meets-car-picker');
  await device.getButton('Dismiss').click();
  await device.getButton('More options').click();
  await device.getButton('Cancel meet').click();
  await captureScreen(device, 'meets-cancel-weekly');
  await device.getButton('Dismiss').click();
  await device.getButton('Back').click();

  await device.getTab('History').click();
  await device.getText('Rally Blue Reunion').waitFor();
  await captureScreen(device, 'meets-history');
  await device.getText('Rally Blue Reunion').click();
  await device.getButton('Host again').waitFor();
  await captureScreen(device, 'meets-detail-ended');
  await device.getButton('Host again').click();
  await captureScreen(device, 'meets-form');
});

test('a new member without location', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPrivate: true }), {
    isLocationDenied: true,
  });
  await device.getButton('Set city').waitFor();
  await captureScreen(device, 'meets-map-denied');

  await device.getButton('Set city').click();
  await device.getField('City').fill('Chicago');
  await device.getButton(/^Area:/).click();
  await device.page
    .getByRole('dialog')
    .getByRole('img', { name: 'Map' })
    .click({ position: { x: 100, y: 200 } });
  await captureScreen(device, 'meets-point-picker');

  await device.restartApp();
  await device.getButton('My meets').click();
  await getHeading(device, 'No plans yet').waitFor();
  await captureScreen(device, 'meets-mine-empty');

  await device.getButton('Host a meet').click();
  await device.getButton('Create meet').click();
  await device.getOption(/^Public/).click();
  await device.scrollContent(480, SCROLL_POINTER);
  await captureScreen(device, 'meets-form-errors');
});

test('the home city and the offline map', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount(), { isLocationDenied: true });
  await device.getText('+12').first().waitFor();
  await device.setOnline(false);
  await captureScreen(device, 'meets-map-offline');
  await device.getButton('Set city').click();
  await captureScreen(device, 'meets-home-city');
});

test('map states', async ({ openDevice }) => {
  const account = await createAccount();
  const coordinates = getTestCoordinates(40);
  const device = await openDevice(account);
  await device.setPosition(coordinates);
  await device.page.route(VIEWPORT_URL, () => {});
  await device.getButton('Center on me').click();
  await captureScreen(device, 'meets-map-loading');

  await device.page.route(VIEWPORT_URL, route => route.abort());
  await device.getOption('Coffee').click();
  await device.getText("Couldn't load this area").waitFor();
  await captureScreen(device, 'meets-map-error');

  await device.page.unroute(VIEWPORT_URL);
  await device.getOption('All').click();
  await device.getText('No meets here yet').waitFor();
  await captureScreen(device, 'meets-map-empty');

  await createMeet(account, { ...coordinates, title: 'Sunrise Coffee' });
  await createMeet(account, { ...coordinates, ...getUpcomingTimes(), title: 'Classics & Coffee' });
  await device.page.route(VIEWPORT_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isTruncated: true } });
  });
  await device.getOption('Coffee').click();
  await device.getText('Zoom in to see every meet').waitFor();
  await captureScreen(device, 'meets-map-truncated');
  await device.getButton('2 meets, 1 live').click();
  await captureScreen(device, 'meets-cluster-list');
});

test('meet detail states', async ({ openDevice }) => {
  const [host, privateMember, viewer] = [
    await createAccount(),
    await createAccount({ isPrivate: true }),
    await createAccount(),
  ];
  const coordinates = getTestCoordinates(36);
  const longNames: Partial<Meet> = {
    title: 'The Greater Southwest Air-Cooled, Rotary and Anything-With-Pop-Ups Reunion',
    placeName: 'The overflow lot behind the old speedway grandstand, gate 14',
    type: 'track',
  };
  const meet = await createMeet(host, { ...coordinates, ...longNames });
  await createCar(viewer);

  const device = await openDevice(viewer, { isLocationDenied: true });
  await device.openLink(`meets/${meet.id}`);
  await device.getText('Nobody has checked in').waitFor();
  await captureScreen(device, 'meets-detail-denied');

  for (const { api } of [host, privateMember, viewer]) {
    await api.post(`/meets/${meet.id}/check-in`, coordinates);
  }
  await host.api.patch(`/meets/${meet.id}`, { title: 'Speedway Reunion', placeName: 'Gate 14' });
  await device.getButton('Check out').waitFor();
  await captureScreen(device, 'meets-detail-checked-in');

  await host.api.post(`/meets/${meet.id}/cancel`, {});
  await device.getButton('Find a meet').waitFor();
  await captureScreen(device, 'meets-detail-cancelled');
});
