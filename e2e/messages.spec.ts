import type { Route } from '@playwright/test';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createCar } from './support/garage';
import {
  attachFile,
  createDirectThread,
  generateTexts,
  listMessages,
  PHOTO_PATH,
  sendMessages,
  submitText,
  VIDEO_PATH,
} from './support/messages';

test('acceptance 11: a mod and a message that were made offline both sync', async ({
  openDevice,
}) => {
  const [sender, recipient] = await Promise.all([createAccount(), createAccount()]);
  const car = await createCar(sender);
  const thread = await createDirectThread(sender, recipient);
  const device = await openDevice(sender);
  await device.openLink(`threads/${thread.id}`);
  await device.getField('Message').waitFor();
  await device.openLink(`cars/${car.id}`);
  await device.getButton('Add mod').click();

  await device.setOnline(false);
  await device.getField('Name').fill('Short shifter');
  await device.getField('Price').fill('249');
  await device.getButton('Save mod').click();
  await expect(device.getText('Pending')).toBeVisible();
  await device.getButton('Back').click();
  await submitText(device, 'Shifter is in');
  await expect(device.getText('Pending')).toBeVisible();
  await sendMessages(recipient, thread.id, ['How is it going?']);
  await device.restartApp();
  await device.openLink(`threads/${thread.id}`);
  await expect(device.getText('Pending')).toBeVisible();

  await device.setOnline(true);
  await expect(device.getText('Sent')).toBeVisible();
  await expect(device.getText('How is it going?')).toBeVisible();
  expect(await listMessages(recipient, thread.id)).toMatchObject([
    { text: 'Shifter is in' },
    { text: 'How is it going?' },
  ]);
  await expect
    .poll(async () => (await sender.api.get('/me/garage')).data.mods)
    .toMatchObject([{ name: 'Short shifter' }]);
});

test('acceptance 12: a 30 s video plays inline for the recipient, and a photo opens full screen', async ({
  openDevice,
}) => {
  const [sender, recipient] = await Promise.all([createAccount(), createAccount()]);
  const thread = await createDirectThread(sender, recipient);
  const senderDevice = await openDevice(sender);
  const recipientDevice = await openDevice(recipient);
  await senderDevice.openLink(`threads/${thread.id}`);
  await recipientDevice.openLink(`threads/${thread.id}`);

  await attachFile(senderDevice, 'Choose a video', VIDEO_PATH);
  await senderDevice.getButton('Send').click();
  await expect(recipientDevice.getText('0:30')).toBeVisible();
  await recipientDevice.getButton('Play video').click();
  const video = recipientDevice.page.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(1);

  await attachFile(senderDevice, 'Choose photos', PHOTO_PATH);
  await senderDevice.getButton('Send').click();
  await recipientDevice.getButton(`Photo from ${sender.handle}`).click();
  const [photoMessage] = await listMessages(recipient, thread.id);
  const fullSizePhoto = recipientDevice.page.locator(`img[src$="${photoMessage!.mediaUrl}"]`);
  await expect.poll(async () => (await fullSizePhoto.boundingBox())?.width).toBe(390);
});

test("a new group's message raises the member's badge until it is read", async ({ openDevice }) => {
  const [admin, member] = await Promise.all([createAccount(), createAccount()]);
  const adminDevice = await openDevice(admin);
  const memberDevice = await openDevice(member);

  await adminDevice.getTab('Messages').click();
  await adminDevice.getButton('New message').click();
  await adminDevice.getButton(/New group/).click();
  await adminDevice.getField('Search people').fill(member.handle);
  await adminDevice.page.getByRole('checkbox', { name: member.handle }).click();
  await adminDevice.getButton('Next').click();
  await adminDevice.getField('Group name').fill('Canyon crew');
  await adminDevice.getButton('Create group').click();
  await submitText(adminDevice, 'Sunday at six?');

  await memberDevice.getTab('Messages, 1 unread').click();
  await memberDevice.getButton(/Canyon crew/).click();
  await expect(memberDevice.getText('Sunday at six?')).toBeVisible();
  await memberDevice.getButton('Back').click();
  await expect(memberDevice.getTab('Messages')).toBeVisible();
});

test('an earlier page of history loads without moving the visible messages', async ({
  openDevice,
}) => {
  const [sender, recipient] = await Promise.all([createAccount(), createAccount()]);
  const thread = await createDirectThread(sender, recipient);
  await sendMessages(sender, thread.id, generateTexts('Lap', 120));
  const device = await openDevice(recipient);
  const earlierPage = new Promise<Route>(resolve => device.page.route(/cursor=71/, resolve));
  await device.openLink(`threads/${thread.id}`);
  await device.getText('Lap 120').hover();

  const spinner = device.page.getByRole('progressbar', { name: 'Loading earlier messages' });
  await expect(async () => {
    await device.page.mouse.wheel(0, -1000);
    await expect(spinner).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const getAnchorTop = async () => (await device.getText('Lap 75').boundingBox())!.y;
  const expectedTop = await getAnchorTop();
  await (await earlierPage).continue();

  await expect(device.getText('Lap 71')).toBeInViewport();
  await expect.poll(getAnchorTop).toBeCloseTo(expectedTop, 0);
});

test('a reconnect shows the newest of the missed messages', async ({ openDevice }) => {
  const [sender, recipient] = await Promise.all([createAccount(), createAccount()]);
  const thread = await createDirectThread(sender, recipient);
  await sendMessages(sender, thread.id, ['Heading out']);
  const device = await openDevice(recipient);
  await device.openLink(`threads/${thread.id}`);
  await device.getText('Heading out').waitFor();

  await device.setOnline(false);
  await sendMessages(sender, thread.id, generateTexts('Lap', 120));
  await device.setOnline(true);

  await expect(device.getText('Lap 120')).toBeInViewport();
});
