import { createAccount } from './support/accounts';
import { createClub, createPost } from './support/feed';
import { expect, test } from './support/fixtures';

test("a private club's posts open once the admin approves the request", async ({ openDevice }) => {
  const [admin, requester] = await Promise.all([createAccount(), createAccount()]);
  const club = await createClub(admin, { isPrivate: true });
  await createPost(admin, { clubId: club.id, text: 'Gate opens at six.' });
  const [adminDevice, requesterDevice] = [await openDevice(admin), await openDevice(requester)];

  await requesterDevice.getTab('Feed').click();
  await requesterDevice.getButton('Clubs').click();
  await requesterDevice.getField('Search clubs').fill(club.name);
  await requesterDevice.getText('Popular clubs').waitFor({ state: 'hidden' });
  await requesterDevice.getText(club.name).click();
  await requesterDevice.getButton('Request to join').click();
  await requesterDevice.getButton('Cancel request').waitFor();
  await adminDevice.openLink(`clubs/${club.id}/members`);
  await adminDevice.getButton(`Approve ${requester.handle}`).click();

  await expect(requesterDevice.getText('Gate opens at six.')).toBeVisible();
});
