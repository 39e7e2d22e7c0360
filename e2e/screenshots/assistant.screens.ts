import type { Route } from '@playwright/test';
import { createAccount } from '../support/accounts';
import type { Device } from '../support/Device';
import type { OpenDevice } from '../support/fixtures';
import { createCar } from '../support/garage';
import { grantPremium } from '../support/premium';
import { captureScreen, signInMainAccount, test } from './capture';

async function openNewCar(openDevice: OpenDevice): Promise<Device> {
  const account = await createAccount();
  const car = await createCar(account, { bodyStyle: 'sedan', paint: '#2563EB' });
  await grantPremium(account);
  const device = await openDevice(account);
  await device.openLink(`cars/${car.id}`);
  return device;
}

/** Leaves the next request for a conversation unanswered, and resolves to it. */
function interceptConversationRequest({ page }: Device): Promise<Route> {
  return new Promise(resolve => page.route('**/cars/*/assistant', resolve, { times: 1 }));
}

test('conversation', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Garage').click();
  await device.getText('Subaru WRX STI').click();
  await device.getButton(/Ask assistant/).click();
  await device.getText('Track brake pads').waitFor();
  await captureScreen(device, 'assistant-conversation');

  await device.setOnline(false);
  await device.getButton('Add Track brake pads to wishlist').click();
  await captureScreen(device, 'assistant-offline');
});

test('first question', async ({ openDevice }) => {
  const device = await openNewCar(openDevice);
  const historyRequest = interceptConversationRequest(device);
  await device.getButton(/Ask assistant/).click();
  await captureScreen(device, 'assistant-loading');

  await (await historyRequest).continue();
  await device.getField('Question').waitFor();
  await captureScreen(device, 'assistant-empty');

  await device.getButton('What should I do next?').click();
  await captureScreen(device, 'assistant-consent');

  const questionRequest = interceptConversationRequest(device);
  await device.getButton('Agree and send').click();
  await captureScreen(device, 'assistant-waiting');

  await (await questionRequest).fulfill({ status: 504, json: { code: 'assistant_timeout' } });
  await device.getButton('Retry').waitFor();
  await captureScreen(device, 'assistant-failed');
});

test('no provider', async ({ openDevice }) => {
  const device = await openNewCar(openDevice);
  await device.page.route('**/assistant/status', route =>
    route.fulfill({ json: { isAvailable: false, hasConsented: false } }),
  );
  await device.getButton(/Ask assistant/).click();
  await device.getText('The assistant is unavailable').waitFor();
  await captureScreen(device, 'assistant-unavailable');
});
