import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import type { RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildClub, buildPost, buildPostPhoto } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Post } from '../../services/api/generated/endpoints';
import { FeedScreen } from './FeedScreen';

function renderFeed(posts: Post[], handlers: RequestHandlers = {}) {
  const runtime = createTestRuntime({
    'GET /feed': () => ({ items: posts, nextCursor: null }),
    ...handlers,
  });
  return renderScreen(FeedScreen, runtime);
}

describe('FeedScreen', () => {
  it('suggests only public clubs when it is empty', async () => {
    const clubs = [buildClub({ id: 'club-2', name: 'Secret Club', isPrivate: true }), buildClub()];
    await renderFeed([], { 'GET /clubs': () => ({ items: clubs, nextCursor: null }) });

    expect(await screen.findByText(/ Club$/)).toHaveTextContent('Boxer Club');
  });

  it('shows a like before the server answers', async () => {
    const { user } = await renderFeed([buildPost({ likeCount: 47 })], {
      'PUT /posts/post-1/like': () => new Promise(() => {}),
    });

    await user.press(await screen.findByRole('button', { name: 'Like, 47 likes' }));

    expect(screen.getByRole('button', { name: 'Unlike, 48 likes' })).toBeOnTheScreen();
  });

  it('rolls back a like that fails', async () => {
    const { user } = await renderFeed([buildPost({ likeCount: 47 })]);

    await user.press(await screen.findByRole('button', { name: 'Like, 47 likes' }));
    await screen.findByText(/Can't reach Hoodpin/);

    expect(screen.getByRole('button', { name: 'Like, 47 likes' })).toBeOnTheScreen();
  });

  it('opens every photo of a mosaic at the tapped one', async () => {
    const { user, navigationActions } = await renderFeed([
      buildPost({ media: ['a', 'b', 'c', 'd'].map(buildPostPhoto) }),
    ]);

    await user.press(await screen.findByRole('button', { name: 'Photo 3 of 4' }));

    expect(navigationActions[0]?.payload).toMatchObject({
      name: 'PhotoViewer',
      params: {
        index: 2,
        sources: ['/media/a.jpg', '/media/b.jpg', '/media/c.jpg', '/media/d.jpg'],
      },
    });
  });

  it("offers Report, not Delete, for another user's post", async () => {
    const { user } = await renderFeed([buildPost()]);

    await user.press(await screen.findByRole('button', { name: 'Post options' }));

    expect(screen.getByText(/^(Report|Delete) post$/)).toHaveTextContent('Report post');
  });
});
