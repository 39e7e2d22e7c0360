import { act, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildMeet } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Meet } from '../../services/api/generated/endpoints';
import { MapScreen } from './MapScreen';

function renderMap(items: Meet[]) {
  return renderScreen(
    MapScreen,
    createTestRuntime({ 'GET /meets': () => ({ items, isTruncated: false }) }),
  );
}

it('opens Meet detail from a pin', async () => {
  const { user, navigationActions } = await renderMap([buildMeet()]);

  await user.press(await screen.findByLabelText('Pin: Cars & Coffee'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'MeetDetail', params: { meetId: 'meet-1' } } },
  ]);
});

it("removes a pin by the phone's clock when its meet ends", async () => {
  await renderMap([buildMeet({ endAt: '2027-01-09T14:00:05.000Z' })]);
  await screen.findByLabelText('Pin: Cars & Coffee');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.queryByLabelText('Pin: Cars & Coffee')).toBeNull();
});
