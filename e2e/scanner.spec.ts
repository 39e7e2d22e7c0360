import { expect, test } from './support/fixtures';
import { connectAdapter, openScanner, unplugAdapter } from './support/scanner';

test('acceptance 9: the response "41 0C 1A F8" shows 1726 RPM', async ({ openDevice }) => {
  const device = await openScanner(openDevice);
  await device.page.evaluate(() => {
    window.previewServices.bluetooth.scriptedResponses['010C'] = '41 0C 1A F8\r\r>';
  });

  await connectAdapter(device, 'basicAdapter');

  await expect(device.getText('1726')).toBeVisible();
});

test('acceptance 10: P0301 is explained as a misfire, and is gone after clearing', async ({
  openDevice,
}) => {
  const device = await openScanner(openDevice);
  await connectAdapter(device, 'misfire');

  await device.getTab('Codes · 1').click();
  await expect(device.getText('Cylinder 1 misfire')).toBeVisible();

  await device.getButton('Clear codes').click();
  await expect(device.getText(/resets emissions readiness/)).toBeVisible();
  await device.getButton('Clear codes').click();

  await expect(device.getText('No trouble codes')).toBeVisible();
  await expect(device.getText('P0301')).toBeHidden();
});

test("an unknown code gets the server's explanation, labelled as AI-generated", async ({
  openDevice,
}) => {
  const device = await openScanner(openDevice);
  await connectAdapter(device, 'unknownCode');
  const response = device.page.waitForResponse('**/assistant/explain');

  await device.getTab('Codes · 1').click();

  const { text } = await (await response).json();
  await expect(device.getText(text)).toBeVisible();
  await expect(device.getText('AI-generated')).toBeVisible();
});

test('Retry restores the gauges after a disconnect', async ({ openDevice }) => {
  const device = await openScanner(openDevice);
  await connectAdapter(device, 'engineOff');
  await device.getText('12.4 V').waitFor();

  await unplugAdapter(device);
  await expect(device.getText('Adapter disconnected')).toBeVisible();
  await device.getButton('Retry').click();

  await expect(device.getText('12.4 V')).toBeVisible();
});
