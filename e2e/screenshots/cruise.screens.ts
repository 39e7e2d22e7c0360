import type { Route } from '@playwright/test';
import { io } from 'socket.io-client';
import type { Cruise } from '../../src/services/api/generated/endpoints';
import type { Account } from '../support/accounts';
import {
  createCruise,
  createDriver,
  drawRoute,
  getRoutePoint,
  submitInviteCode,
} from '../support/cruises';
import { SERVER_URL } from '../support/environment';
import { createCar } from '../support/garage';
import { captureScreen, signInMainAccount, test } from './capture';

const LONG_NAME = 'The Annual Northwest Suburbs Air-Cooled and Friends Autumn Leaf Run';

async function sendPosition(
  account: Account,
  cruise: Cruise,
  progressMeters: number,
): Promise<void> {
  const socket = io(SERVER_URL, {
    transports: ['websocket'],
    auth: { token: account.session.accessToken },
  });
  const position = {
    cruiseId: cruise.id,
    ...getRoutePoint(progressMeters),
    speed: 18,
    at: new Date(),
  };
  await socket.emitWithAck('cruise:position', position);
  socket.close();
}

async function addDriver({ inviteCode }: Cruise, displayName: string): Promise<Account> {
  const account = await createDriver(displayName);
  await createCar(account);
  await account.api.post('/cruises/join', { inviteCode });
  return account;
}

test('cruise tab and a past cruise', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  const pendingRoute = new Promise<Route>(resolve => {
    device.page.route('**/me/past-cruises', resolve, { times: 1 });
  });
  await device.getTab('Cruise').click();
  await captureScreen(device, 'cruise-tab-loading');

  await (await pendingRoute).abort();
  await device.getButton('Retry').scrollIntoViewIfNeeded();
  await captureScreen(device, 'cruise-tab-error');

  await device.getButton('Retry').click();
  await device.getButton(/^Boulevard Loop/).waitFor();
  await captureScreen(device, 'cruise-tab');

  await device.getButton(/^Boulevard Loop/).click();
  await device.getText('Duration').waitFor();
  await captureScreen(device, 'cruise-recap');
});

test('starting a cruise', async ({ openDevice }) => {
  const account = await createDriver('Alex Kim');
  const device = await openDevice(account);
  await device.getTab('Cruise').click();
  await device.getText('No past cruises').waitFor();
  await captureScreen(device, 'cruise-tab-empty');

  await device.getButton('Start a cruise').click();
  await device.getButton('Create cruise').click();
  await captureScreen(device, 'cruise-form-errors');

  await device.getField('Name').fill(LONG_NAME);
  await device.getButton('Draw the route').click();
  await drawRoute(device);
  await captureScreen(device, 'cruise-route-editor');

  await device.getButton('Done').click();
  await captureScreen(device, 'cruise-form');

  await device.getButton('Create cruise').click();
  await device.getButton('Start cruise').waitFor();
  const { cruise } = (await account.api.get('/me/cruise')).data;
  await addDriver(cruise, 'Maximiliana Featherstonehaugh-Cholmondeley');
  await device.getButton(/^Maximiliana/).waitFor();
  await captureScreen(device, 'cruise-lobby-lead');

  await device.getButton(/^Maximiliana/).click();
  await captureScreen(device, 'cruise-member-menu');

  await device.getButton('Dismiss').click();
  await device.getButton('Back').click();
  await captureScreen(device, 'cruise-tab-current');
});

test('joining a cruise without location', async ({ openDevice }) => {
  const lead = await createDriver('Maya Reyes');
  const cruise = await createCruise(lead);
  const device = await openDevice(await createDriver('Alex Kim'), { isLocationDenied: true });
  await device.getTab('Cruise').click();
  await device.getButton('Join a cruise').click();
  await submitInviteCode(device, 'K7M2QX');
  await device.getText(/^No cruise has that code/).waitFor();
  await captureScreen(device, 'cruise-join-code');

  await submitInviteCode(device, cruise.inviteCode);
  await device.getText('Led by Maya Reyes').waitFor();
  await captureScreen(device, 'cruise-join-preview');

  await device.getButton('Join and share position').click();
  await device.getText('Waiting for the lead to start').waitFor();
  await captureScreen(device, 'cruise-lobby-member');

  await lead.api.post(`/cruises/${cruise.id}/start`);
  await device.getButton('Pause sharing').waitFor();
  await captureScreen(device, 'cruise-live-location-denied');
});

test('live view', async ({ openDevice }) => {
  const maya = await createDriver('Maya Reyes');
  const cruise = await createCruise(maya);
  const device = await openDevice(await addDriver(cruise, 'Alex Kim'));
  const [jo, ben] = [await addDriver(cruise, 'Jo Okafor'), await addDriver(cruise, 'Ben Novak')];
  await maya.api.put(`/cruises/${cruise.id}/sweep`, { userId: ben.id });
  await device.setPosition(getRoutePoint(3000));
  await maya.api.post(`/cruises/${cruise.id}/start`);
  await sendPosition(jo, cruise, 2400);
  await sendPosition(ben, cruise, 1600);
  await sendPosition(maya, cruise, 3500);
  await device.getButton(/^Back to Lake Shore Run. Gap to Maya/).waitFor();
  await captureScreen(device, 'cruise-bar');

  await device.getButton(/^Back to Lake Shore Run/).click();
  await captureScreen(device, 'cruise-live');

  await device.getButton('Expand or collapse the list').click();
  await captureScreen(device, 'cruise-live-expanded');

  await device.getButton('Expand or collapse the list').click();
  await device.page.getByRole('img', { name: /^Jo · Signal lost/ }).waitFor({ timeout: 70_000 });
  await sendPosition(ben, cruise, 1600);
  await sendPosition(maya, cruise, 5600);
  await device.getText('Convoy split. Regroup when safe.').waitFor();
  await captureScreen(device, 'cruise-live-split');

  await device.setOnline(false);
  await device.getButton('Pause sharing').click();
  await captureScreen(device, 'cruise-live-paused-offline');

  await device.getButton('Leave').click();
  await captureScreen(device, 'cruise-leave');
});
