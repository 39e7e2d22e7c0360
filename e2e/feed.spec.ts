import { createAccount } from './support/accounts';
import { attachPostPhotos, createPost } from './support/feed';
import { expect, test } from './support/fixtures';

test("a post with photos reaches a follower's feed", async ({ openDevice }) => {
  const [author, follower] = await Promise.all([createAccount(), createAccount()]);
  await follower.api.put(`/users/${author.id}/follow`);
  const authorDevice = await openDevice(author);
  await authorDevice.getTab('Feed').click();

  await authorDevice.getButton('New post').click();
  await authorDevice.getField('Text').fill('New wheels are on.');
  await attachPostPhotos(authorDevice, ['sedan-blue-wheel', 'sedan-blue-garage']);
  await authorDevice.getButton('Post').click();
  await authorDevice.getText('Posted.').waitFor();

  const followerDevice = await openDevice(follower);
  await followerDevice.getTab('Feed').click();
  await expect(followerDevice.getText('New wheels are on.')).toBeVisible();
  await expect(followerDevice.getButton('Photo 2 of 2')).toBeVisible();
});

test('a comment appears on the post that its author has open', async ({ openDevice }) => {
  const [author, commenter] = await Promise.all([createAccount(), createAccount()]);
  const post = await createPost(author, { text: 'Which tires next?' });
  const [authorDevice, commenterDevice] = [await openDevice(author), await openDevice(commenter)];
  await authorDevice.openLink(`posts/${post.id}`);
  await commenterDevice.openLink(`posts/${post.id}`);

  await commenterDevice.getField('Comment').fill('Something sticky.');
  await commenterDevice.getButton('Send comment').click();

  await expect(authorDevice.getText('Something sticky.')).toBeVisible();
});
