import type { ScenarioName } from '../../dev/fakes/obd/scenarios';
import { createAccount } from './accounts';
import type { Device } from './Device';
import type { OpenDevice } from './fixtures';
import { createCar } from './garage';
import { grantPremium } from './premium';

export async function setScenario(device: Device, scenarioName: ScenarioName): Promise<void> {
  await device.page.evaluate(
    name => window.previewServices.bluetooth.car.setScenario(name),
    scenarioName,
  );
}

/** Opens Scan car as a new premium member. */
export async function openScanner(openDevice: OpenDevice): Promise<Device> {
  const account = await createAccount();
  await grantPremium(account);
  const car = await createCar(account);
  const device = await openDevice(account);
  await device.openLink(`cars/${car.id}`);
  await device.getButton('Scan car').click();
  return device;
}

export async function connectAdapter(device: Device, scenarioName: ScenarioName): Promise<void> {
  await setScenario(device, scenarioName);
  await device.getButton(/^OBDII/).click();
}

export async function unplugAdapter(device: Device): Promise<void> {
  await device.page.evaluate(() => window.previewServices.bluetooth.adapter?.dropConnection());
}
