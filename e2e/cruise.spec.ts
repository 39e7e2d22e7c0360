import { createAccount } from './support/accounts';
import {
  createCruise,
  createDriver,
  drawRoute,
  getRoutePoint,
  submitInviteCode,
} from './support/cruises';
import { expect, test } from './support/fixtures';

const SPLIT_ALERT = 'Convoy split. Regroup when safe.';

test('acceptance 7: a 2 km gap alerts the members, and the sweep succeeds the lead', async ({
  openDevice,
}) => {
  const maya = await createDriver('Maya Reyes');
  const cruise = await createCruise(maya);
  const lead = await openDevice(maya);
  const member = await openDevice(await createDriver('Jo Okafor'));
  const sweep = await openDevice(await createDriver('Ben Novak'));
  for (const device of [member, sweep]) {
    await device.getTab('Cruise').click();
    await device.getButton('Join a cruise').click();
    await submitInviteCode(device, cruise.inviteCode.toLowerCase());
    await device.getButton('Join and share position').click();
    await device.getText('Waiting for the lead to start').waitFor();
  }
  await lead.setPosition(getRoutePoint(1000));
  await member.setPosition(getRoutePoint(500));
  await sweep.setPosition(getRoutePoint(0));
  await lead.openLink(`cruises/${cruise.id}`);
  await lead.getButton(/^Ben Novak/).click();
  await lead.getButton(/^Make sweep/).click();
  await lead.getButton('Start cruise').click();
  await expect(member.getText('Gap to Maya')).toBeVisible();
  await expect(member.getText(SPLIT_ALERT)).toBeHidden();

  await lead.setPosition(getRoutePoint(2600));
  for (const device of [lead, member, sweep]) {
    await expect(device.getText(SPLIT_ALERT)).toBeVisible();
  }

  await lead.getButton('Leave').click();
  await lead.getButton(/^Leave cruise/).click();
  await expect(sweep.page.getByRole('img', { name: 'You · Lead' })).toBeVisible();
  await expect(member.page.getByRole('img', { name: 'Ben · Lead' })).toBeVisible();
});

test('a cruise that was drawn, started and ended appears in the past cruises', async ({
  openDevice,
}) => {
  const device = await openDevice(await createAccount());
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
  await device.getText('Past cruise').waitFor();
  await device.getButton('Back').click();

  await expect(device.getButton(/^Sunday run/)).toBeVisible();
});

test('an app that launches during a cruise shares its position from the Map tab', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const cruise = await createCruise(account);
  await account.api.post(`/cruises/${cruise.id}/start`);

  const device = await openDevice(account);

  // The bar says this only once the server has broadcast this phone's position.
  await expect(device.getButton('Back to Lake Shore Run. Waiting for others')).toBeVisible();
});

test("the control panel's convoy splits when a car drops back", async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount());
  await page.setViewportSize({ width: 1200, height: 900 });
  // The preview's build contains the app's page, but not the frame around it.
  for (const fileName of ['index.html', 'frame.css']) {
    await page.route(`/${fileName}`, route => route.fulfill({ path: `dev/preview/${fileName}` }));
  }
  await page.goto('/index.html');
  const phone = page.frameLocator('iframe');
  await page.getByRole('button', { name: 'Invite me to a convoy' }).click();
  await phone.getByRole('button', { name: 'Join and share position' }).click();

  await page.getByLabel('Ben drops back').check();

  await expect(phone.getByText(SPLIT_ALERT)).toBeVisible({ timeout: 45_000 });
});
