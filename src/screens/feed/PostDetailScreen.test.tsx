import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildComment, buildPost } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { postListsApi } from '../../services/api/postLists';
import { PostDetailScreen } from './PostDetailScreen';

/** Opens a post that the cached feed contains. */
async function renderListedPost(handlers: RequestHandlers = {}) {
  const runtime = createTestRuntime({
    'GET /feed': () => ({ items: [buildPost()], nextCursor: null }),
    ...handlers,
  });
  await runtime.store.dispatch(postListsApi.endpoints.feedPages.initiate());
  return renderScreen(PostDetailScreen, runtime, { postId: 'post-1' });
}

describe('PostDetailScreen', () => {
  it("shows the feed's copy when the server is unreachable", async () => {
    await renderListedPost();

    expect(await screen.findByText('Coilovers are in.')).toBeOnTheScreen();
  });

  it("hides the feed's copy of a deleted post", async () => {
    await renderListedPost({ 'GET /posts/post-1': createRefusal(404, 'post_not_found') });
    await screen.findByText('Not available');

    expect(screen.queryByText('Coilovers are in.')).toBeNull();
  });

  it('counts a sent comment', async () => {
    const { user } = await renderListedPost({
      'POST /posts/post-1/comments': () => buildComment(),
    });

    await user.type(await screen.findByLabelText('Comment'), 'Nice');
    await user.press(screen.getByRole('button', { name: 'Send comment' }));

    expect(await screen.findByRole('button', { name: 'Comment, 1 comment' })).toBeOnTheScreen();
  });

  it('keeps the text of a refused comment', async () => {
    const { user } = await renderListedPost({
      'POST /posts/post-1/comments': createRefusal(429, 'too_many_requests'),
    });

    await user.type(await screen.findByLabelText('Comment'), 'Nice');
    await user.press(screen.getByRole('button', { name: 'Send comment' }));
    await screen.findByText(/Too many tries/);

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Nice');
  });
});
