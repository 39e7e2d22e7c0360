import { createAccount, type Account } from '../support/accounts';
import { createMeet } from '../support/meets';
import {
  attachFile,
  createDirectThread,
  createGroup,
  generateTexts,
  PHOTO_PATH,
  sendMessages,
  VIDEO_PATH,
} from '../support/messages';
import { captureScreen, signInMainAccount, test } from './capture';

const LONG_PRESS = { delay: 700 };

async function createNamedAccount(displayName: string): Promise<Account> {
  const account = await createAccount();
  const { data: user } = await account.api.patch('/me', { displayName });
  return { ...account, session: { ...account.session, user } };
}

test('thread list, club chat and direct thread', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  // The seeded unread counts stay for the other screenshots.
  await device.page.route('**/threads/*/read', route => route.fulfill({ status: 204 }));
  await device.getTab(/Messages/).click();
  await device.getText('Zoe Martin').waitFor();
  await captureScreen(device, 'messages-list');

  await device.getButton(/Air-Cooled Chicago/).click();
  await device.getButton('Photo from Maya Reyes').waitFor();
  await captureScreen(device, 'messages-club-thread');

  await device.getText(/Who’s in/).click(LONG_PRESS);
  await captureScreen(device, 'messages-menu');

  await device.getButton('Dismiss').click();
  await device.getButton('Chat details').click();
  await device.getText('View club').waitFor();
  await captureScreen(device, 'messages-club-details');

  await device.openLink('messages');
  await device.getButton(/Zoe Martin/).click();
  await device.getButton('Photo from Zoe Martin').waitFor();
  await captureScreen(device, 'messages-direct-thread');
});

test('groups', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab(/Messages/).click();
  await device.getButton(/Road America/).click(LONG_PRESS);
  await device.getButton('Chat details').click();
  await device.getText('Priya Shah').waitFor();
  await captureScreen(device, 'messages-group-details');

  await device.getButton(/Add people/).click();
  await device.page.getByRole('checkbox').first().waitFor();
  await captureScreen(device, 'messages-add-members');

  await device.openLink('messages');
  await device.getButton('New message').click();
  await captureScreen(device, 'messages-new');

  await device.getButton(/New group/).click();
  for (const index of [0, 2, 3]) {
    await device.page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(device, 'messages-new-group');

  await device.getButton('Next').click();
  await device.getButton('Create group').click();
  await captureScreen(device, 'messages-name-group');
});

test('sharing a meet', async ({ openDevice }) => {
  const meet = await createMeet(await createAccount(), { title: 'Harbor Sunrise Run' });
  const device = await openDevice(await signInMainAccount());
  await device.openLink(`meets/${meet.id}`);
  await device.getButton('Share').click();
  await device.getButton(/Send in a message/).click();
  await device.page.getByRole('checkbox', { name: 'Zoe Martin' }).click();
  await captureScreen(device, 'messages-share-meet');
});

test('empty, pending and failed', async ({ openDevice }) => {
  const [account, friend] = await Promise.all([createAccount(), createNamedAccount('Rae Donovan')]);
  const thread = await createDirectThread(account, friend);
  const device = await openDevice(account);
  await device.getTab('Messages').click();
  await device.getText('No messages yet').waitFor();
  await captureScreen(device, 'messages-empty');

  await device.openLink(`threads/${thread.id}`);
  await device.getText('Say hi to Rae').waitFor();
  await captureScreen(device, 'messages-thread-empty');

  await attachFile(device, 'Choose a video', VIDEO_PATH);
  await device.getButton('Send').click();
  await device.getText('Sent').waitFor();
  await sendMessages(friend, thread.id, ['That sounds unreal. Are you coming tonight?']);
  await attachFile(device, 'Choose photos', PHOTO_PATH);
  await device.getButton('Remove attachment 1').waitFor();
  await device.getField('Message').fill("I'm in. Ten minutes out, save me a spot next to this one");
  await captureScreen(device, 'messages-composer');

  await device.setOnline(false);
  await device.getButton('Remove attachment 1').click();
  await device.getButton('Send').click();
  await captureScreen(device, 'messages-pending');

  await device.getButton('Back').click();
  await captureScreen(device, 'messages-list-offline');

  await friend.api.put(`/users/${account.id}/block`);
  await device.setOnline(true);
  await device.getButton('View').click();
  await device.getText('Not available').waitFor();
  await captureScreen(device, 'messages-unavailable');

  await friend.api.delete(`/users/${account.id}/block`);
  await device.getButton('Back').click();
  await device.getButton('View').click();
  await device.getText(/sounds unreal/).waitFor();
  await captureScreen(device, 'messages-failed');
});

test('long names, large counts and a hidden meet', async ({ openDevice }) => {
  const account = await createAccount();
  const admin = await createNamedAccount('Maximiliana Featherstonehaugh-Cholmondeley the Third');
  const group = await createGroup(admin, 'Greater Chicagoland Naturally Aspirated Society', [
    account,
  ]);
  const meet = await createMeet(admin, { visibility: 'followers' });
  await sendMessages(admin, group.id, [
    ...generateTexts('Lap', 110),
    { meetId: meet.id },
    'Parts list: https://example.com/catalog/suspension/coilovers?vehicle=2018-wrx-sti.',
  ]);
  const device = await openDevice(account);
  await device.getTab(/Messages/).click();
  await device.getButton(/Greater Chicagoland/).waitFor();
  await captureScreen(device, 'messages-list-long');

  await device.getButton(/Greater Chicagoland/).click();
  await device.getText('Meet not available').hover();
  await captureScreen(device, 'messages-thread-long');

  await device.page.mouse.wheel(0, -700);
  await device.getButton('Jump to the newest message').waitFor();
  await sendMessages(admin, group.id, ['Anyone there?']);
  await captureScreen(device, 'messages-scrolled-up');
});

test('loading and errors', async ({ openDevice }) => {
  const [account, friend] = await Promise.all([createAccount(), createNamedAccount('Rae Donovan')]);
  const thread = await createDirectThread(account, friend);
  const device = await openDevice(account);
  await device.page.route('**/messages?*', () => {});
  await device.openLink(`threads/${thread.id}`);
  await device.getField('Message').waitFor();
  await captureScreen(device, 'messages-thread-loading');

  await device.setOnline(false);
  await device.getButton('Retry').waitFor();
  await captureScreen(device, 'messages-thread-error');
});
