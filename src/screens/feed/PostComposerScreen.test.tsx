import { screen } from '@testing-library/react-native';
import { buildLocalMedia } from '../../../dev/fakes/fakeMedia';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { buildClub, buildMe, buildPost, buildPostPhoto } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { PostComposerScreen } from './PostComposerScreen';

describe('PostComposerScreen', () => {
  it('asks for text or media before posting', async () => {
    const { user } = await renderScreen(PostComposerScreen, createTestRuntime(), {});

    await user.press(screen.getByRole('button', { name: 'Post' }));

    expect(await screen.findByText('Write something, or add a photo or video.')).toBeOnTheScreen();
  });

  it('posts the values that it was opened with', async () => {
    const createPost = jest.fn().mockReturnValue(buildPost());
    const params = { text: 'New coilovers', carId: 'car-1', meetId: 'meet-1', clubId: 'club-1' };
    const { user } = await renderScreen(
      PostComposerScreen,
      createTestRuntime({ 'POST /posts': createPost }),
      params,
    );

    await user.press(screen.getByRole('button', { name: 'Post' }));
    await screen.findByText('Posted.');

    expect(createPost.mock.calls).toMatchObject([[{ data: params }]]);
  });

  it('tells a private author that a club post reaches only their followers', async () => {
    const runtime = createTestRuntime(
      { 'GET /clubs/club-1': () => buildClub() },
      buildMe({ isPrivate: true }),
    );

    await renderScreen(PostComposerScreen, runtime, { clubId: 'club-1' });

    expect(
      await screen.findByText(/members who don't follow you won't see this/),
    ).toBeOnTheScreen();
  });

  it('accepts nothing more after a video', async () => {
    const runtime = createTestRuntime();
    runtime.services.mediaPicker.result = [buildLocalMedia({ type: 'video', durationSeconds: 30 })];
    const { user } = await renderScreen(PostComposerScreen, runtime, {});

    await user.press(screen.getByRole('button', { name: 'Add photos or a video' }));
    await user.press(screen.getByText('Choose a video'));
    await screen.findByRole('button', { name: 'Play video' });

    expect(screen.queryByRole('button', { name: 'Add photos or a video' })).toBeNull();
  });

  it('does not repeat a finished upload on Retry', async () => {
    const uploadFile = jest.fn(() => buildPostPhoto('a'));
    const createPost = jest
      .fn(() => buildPost())
      .mockImplementationOnce(createRefusal(0, 'network_error'));
    const runtime = createTestRuntime({ 'POST /media': uploadFile, 'POST /posts': createPost });
    const { user } = await renderScreen(PostComposerScreen, runtime, {});
    await user.press(screen.getByRole('button', { name: 'Add photos or a video' }));
    await user.press(screen.getByText('Choose photos'));
    await user.press(screen.getByRole('button', { name: 'Post' }));

    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    await screen.findByText('Posted.');

    expect(uploadFile).toHaveBeenCalledTimes(1);
  });
});
