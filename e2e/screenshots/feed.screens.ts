import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';
import type { Post } from '../../src/services/api/generated/endpoints';
import { createAccount } from '../support/accounts';
import { attachPostPhotos } from '../support/feed';
import { captureScreen, signInMainAccount, test } from './capture';

const LONG_NAME = 'Maximiliana Featherstonehaugh of the North Shore Touring Society';

const SCROLL_POINTER = { x: 160, y: 300 };

test('feed and post detail', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Feed').click();
  const postText = device.getText(/^Coilovers are in/);
  await postText.waitFor();
  await captureScreen(device, 'feed');

  await postText.click();
  await device.getText(/^That stance/).waitFor();
  await captureScreen(device, 'feed-post');

  await device.setOnline(false);
  await device.getField('Comment').fill('Which spring rates did you go with?');
  await device.getButton('Send comment').click();
  await device.scrollContent(1000, SCROLL_POINTER);
  await captureScreen(device, 'feed-comment-failed');
});

test('feed offline', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Feed').click();
  await device.page.waitForFunction(() => JSON.stringify(localStorage).includes('feedPages'));
  await device.setOnline(false);
  await device.restartApp();
  await device.getTab('Feed').click();
  await device.getText(/^Coilovers are in/).waitFor();
  await device.scrollContent(470, SCROLL_POINTER);
  await captureScreen(device, 'feed-offline');
});

test('posts on a profile and a meet', async ({ openDevice }) => {
  const account = await signInMainAccount();
  const device = await openDevice(account);
  await device.getTab('Profile').click();
  await device.getButton(/^Post: Took the long way/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'feed-profile-grid');

  await device.getButton('See all posts').click();
  await captureScreen(device, 'feed-profile-posts');

  const posts: Post[] = (await account.api.get('/feed')).data.items;
  await device.openLink(`meets/${posts.find(post => post.meet)?.meetId}`);
  await device.getText('Recaps').evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(device, 'feed-meet-recaps');
});

test('feed states', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  const feedRoute = new Promise<Route>(resolve =>
    device.page.route('**/feed', resolve, { times: 1 }),
  );
  await device.getTab('Feed').click();
  await captureScreen(device, 'feed-loading');

  await (await feedRoute).abort();
  await device.getButton('Retry').waitFor();
  await captureScreen(device, 'feed-error');

  await device.getButton('Retry').click();
  await device.getText('Builders to follow').waitFor();
  await captureScreen(device, 'feed-empty');

  await device.scrollContent(1000, SCROLL_POINTER);
  await captureScreen(device, 'feed-suggestions');

  await device.openLink(`posts/${randomUUID()}`);
  await device.getText('Not available').waitFor();
  await captureScreen(device, 'feed-post-missing');
});

test('post with long names and large numbers', async ({ openDevice }) => {
  const account = await signInMainAccount();
  const [buildUpdate, recap] = (await account.api.get('/feed')).data.items;
  const post: Post = {
    ...recap,
    car: buildUpdate.car,
    media: [],
    text: `${LONG_NAME}. `.repeat(10),
    author: { ...recap.author, displayName: LONG_NAME },
    clubName: LONG_NAME,
    likeCount: 1_284_903,
    commentCount: 48_211,
  };
  const device = await openDevice(account);
  await device.page.route('**/feed', route =>
    route.fulfill({ json: { items: [post], nextCursor: null } }),
  );
  await device.getTab('Feed').click();
  await device.getButton('Post options').waitFor();
  await captureScreen(device, 'feed-long');

  await device.getButton('Post options').click();
  await captureScreen(device, 'feed-menu');
});

test('composer', async ({ openDevice }) => {
  const device = await openDevice(await signInMainAccount());
  await device.getTab('Feed').click();
  await device.getButton('New post').click();
  await captureScreen(device, 'feed-composer');

  await device.getButton(/^To your followers/).click();
  await captureScreen(device, 'feed-composer-audience');

  await device.getButton(/^Late Apex Society/).click();
  await device.getButton(/^Car:/).click();
  await device.getButton(/^2018 Subaru/).click();
  await device.getButton(/^Meet:/).click();
  await captureScreen(device, 'feed-composer-meets');

  await device
    .getButton(/^Boxer Brunch/)
    .first()
    .click();
  await device.getField('Text').fill('Fresh pads and fluid. Ready for the opener.');
  await attachPostPhotos(device, ['sedan-blue-track', 'sedan-blue-wheel']);
  const uploadRoute = new Promise<Route>(resolve => device.page.route('**/media', resolve));
  await device.getButton('Post').click();
  await captureScreen(device, 'feed-composer-uploading');

  await (await uploadRoute).abort();
  await device.getButton('Retry').waitFor();
  await captureScreen(device, 'feed-composer-failed');
});
