import type { Device } from './Device';

export async function openCamera(device: Device): Promise<void> {
  await device.getTab('Feed').click();
  await device.getButton('Spot a car').click();
}

/** Takes a photo in the open camera, and fills in the form for a legendary model. */
export async function enterLegendarySpot(device: Device): Promise<void> {
  await device.getButton('Take photo').click();
  await device.getField('Make or model').fill('f40');
  await device.getButton(/^Ferrari F40/).click();
  await device.getField('Year').fill('1990');
}

export async function saveLegendarySpot(device: Device): Promise<void> {
  await enterLegendarySpot(device);
  await device.getButton('Save spot').click();
  await device.getButton('Spot another').waitFor();
}
