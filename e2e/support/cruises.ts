import { DEMO_ROUTE, getPointAlongRoute } from '../../dev/preview/convoy/demoRoute';
import type { Cruise } from '../../src/services/api/generated/endpoints';
import type { Coordinates } from '../../src/utils/geo';
import { createAccount, type Account } from './accounts';
import type { Device } from './Device';

export function getRoutePoint(progressMeters: number): Coordinates {
  return getPointAlongRoute(DEMO_ROUTE, progressMeters);
}

export async function createDriver(displayName: string): Promise<Account> {
  const account = await createAccount();
  await account.api.patch('/me', { displayName });
  return account;
}

export async function createCruise(lead: Account, name = 'Lake Shore Run'): Promise<Cruise> {
  return (await lead.api.post('/cruises', { name, route: DEMO_ROUTE })).data;
}

export async function submitInviteCode(device: Device, inviteCode: string): Promise<void> {
  await device.getField('Invite code').fill(inviteCode);
  await device.getButton('Find cruise').click();
}

/** Taps three points in the open route editor. */
export async function drawRoute({ page }: Device): Promise<void> {
  const map = page.getByRole('dialog').getByRole('img', { name: 'Map' });
  const { width, height } = (await map.boundingBox())!;
  for (const { x, y } of [
    { x: 0.6, y: 0.8 },
    { x: 0.65, y: 0.5 },
    { x: 0.25, y: 0.3 },
  ]) {
    await map.click({ position: { x: x * width, y: y * height } });
  }
}
