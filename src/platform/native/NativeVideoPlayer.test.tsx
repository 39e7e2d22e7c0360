import { render, screen } from '@testing-library/react-native';
import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('react-native-video', () => 'Video');

it.each([
  [false, { paused: true, muted: true, controls: false }],
  [true, { paused: false, muted: false, controls: true }],
])('with isPlaying %s, passes %j', (isPlaying, expectedProps) => {
  render(
    <NativeVideoPlayer
      uri="file:///a.mp4"
      isPlaying={isPlaying}
      onEnd={jest.fn()}
      onError={jest.fn()}
    />,
  );

  expect(screen.root.props).toMatchObject(expectedProps);
});
