import { screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { buildMeet } from '../../dev/testing/fixtures';
import { renderScreen } from '../../dev/testing/renderScreen';
import { useWidgetSync } from './useWidgetSync';

function WidgetSync() {
  useWidgetSync();
  return null;
}

async function publishNextMeet() {
  const runtime = createTestRuntime({
    'GET /me/meets': () => ({ items: [buildMeet()], nextCursor: null }),
  });
  await renderScreen(WidgetSync, runtime);
  await waitFor(() => expect(runtime.services.widgets.snapshot?.nextMeets).toHaveLength(1));
  return runtime.services.widgets;
}

it("publishes the user's next meet", async () => {
  const widgets = await publishNextMeet();

  expect(widgets.snapshot?.nextMeets).toMatchObject([{ title: 'Cars & Coffee' }]);
});

it('clears the snapshot when the session ends', async () => {
  const widgets = await publishNextMeet();

  await screen.unmountAsync();

  expect(widgets.snapshot).toEqual({
    nextMeets: [],
    nearbyMeets: [],
    featuredCar: null,
    cruise: null,
  });
});
