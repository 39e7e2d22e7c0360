import { captureScreen, signInMainAccount, test } from './capture';

test('map, meet detail and meet form', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  const livePin = device.getButton(/^Pin: Lakefront/);
  await livePin.waitFor();
  await captureScreen(device, 'meets-map');

  await livePin.click();
  await device.getText('1991 Porsche 911').waitFor();
  await captureScreen(device, 'meets-detail');

  await device.getButton('Back').click();
  await device.getButton('Host a meet').click();
  await captureScreen(device, 'meets-form');

  await device.getButton(/^Place:/).click();
  await captureScreen(device, 'meets-place-picker');
});
