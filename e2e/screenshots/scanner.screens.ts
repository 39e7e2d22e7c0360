import type { Device } from '../support/Device';
import { connectAdapter, openScanner, setScenario, unplugAdapter } from '../support/scanner';
import { captureScreen, test } from './capture';

async function captureState(device: Device, text: string | RegExp, name: string): Promise<void> {
  await device.getText(text).waitFor({ timeout: 20_000 });
  await captureScreen(device, `scanner-${name}`);
}

test('Bluetooth states and the search', async ({ openDevice }) => {
  const device = await openScanner(openDevice);
  await captureState(device, 'Choose your adapter', 'adapters');

  const titlesByState = [
    ['unauthorized', 'Allow Bluetooth'],
    ['unsupported', "This phone can't connect"],
    ['off', 'Bluetooth is off'],
  ] as const;
  for (const [state, title] of titlesByState) {
    await device.page.evaluate(value => window.previewServices.bluetooth.setState(value), state);
    await captureState(device, title, `bluetooth-${state}`);
  }

  await device.page.evaluate(() => {
    window.previewServices.bluetooth.devices = [];
    window.previewServices.bluetooth.setState('on');
  });
  await captureState(device, 'Looking for adapters', 'searching');
  await captureState(device, 'No adapters found', 'no-adapters');
});

test('connecting and its failures', async ({ openDevice }) => {
  const device = await openScanner(openDevice);
  await device.getButton(/^IOS-Vlink/).click();
  await captureState(device, "Couldn't connect", 'unreachable');

  await device.getButton('Choose another adapter').click();
  await device.getButton('Show 1 other device').click();
  await device.getButton(/^Garage speaker/).click();
  await captureState(device, 'Not an OBD2 adapter', 'not-adapter');

  await device.getButton('Choose another adapter').click();
  await connectAdapter(device, 'ignitionOff');
  await captureState(device, 'Turn the ignition on', 'ignition-off');

  await device.page.evaluate(() => {
    window.previewServices.bluetooth.scriptedResponses['0100'] = 'SEARCHING...';
  });
  await device.getButton('Retry').click();
  await captureState(device, 'Connecting to OBDII', 'connecting');
});

test('gauges', async ({ openDevice }) => {
  const device = await openScanner(openDevice);
  await connectAdapter(device, 'missingPid');
  await captureState(device, 'not reported', 'gauges');

  await unplugAdapter(device);
  await captureState(device, 'Adapter disconnected', 'disconnected');

  await setScenario(device, 'overheating');
  await device.getButton('Retry').click();
  await captureState(device, '7350', 'gauges-warnings');

  await setScenario(device, 'engineOff');
  await captureState(device, '12.4 V', 'gauges-engine-off');
});

test('reading and clearing codes', async ({ openDevice }) => {
  const device = await openScanner(openDevice);
  await connectAdapter(device, 'overheating');
  await device.getTab('Codes · 3').click();
  await captureState(device, 'Engine overheating', 'codes');

  await device.getButton('Clear codes').click();
  await captureState(device, /^Turn the engine off/, 'codes-engine-running');

  await setScenario(device, 'misfire');
  await device.getButton('Clear codes').click();
  await captureState(device, 'Clear all codes?', 'codes-confirmation');

  await device.getButton('Clear codes').click();
  await device.getButton('Show 3 past codes').click();
  await captureState(device, 'No trouble codes', 'codes-cleared');
});

test('unknown, unreadable and saved codes', async ({ openDevice }) => {
  const device = await openScanner(openDevice);
  await device.page.evaluate(() => {
    window.previewServices.bluetooth.scriptedResponses['03'] = 'NO DATA\r\r>';
  });
  await connectAdapter(device, 'unknownCode');
  await device.getTab('Codes').click();
  await captureState(device, "Couldn't read the codes", 'codes-error');

  await device.page.evaluate(() => delete window.previewServices.bluetooth.scriptedResponses['03']);
  await device.setOnline(false);
  await device.getButton('Retry').click();
  await captureState(device, /once you're back online/, 'codes-offline');

  await device.setOnline(true);
  await captureState(device, /Check your service manual/, 'codes-ai');

  await unplugAdapter(device);
  await captureState(device, 'Adapter disconnected', 'codes-disconnected');

  await device.getButton('Back').click();
  await device.getButton('Scan car').click();
  await device.getTab('Codes · 1').click();
  await captureState(device, 'Connect adapter', 'codes-saved');
});
