import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildCatalogModel, buildSpot } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { CatalogModelScreen } from './CatalogModelScreen';

it("offers Report instead of Delete for another user's spot", async () => {
  const runtime = createTestRuntime({
    'GET /users/user-2/spots': () => ({
      items: [buildSpot({ userId: 'user-2' })],
      nextCursor: null,
    }),
  });
  const { user } = await renderScreen(CatalogModelScreen, runtime, {
    ownerId: 'user-2',
    model: buildCatalogModel(),
  });

  await user.press(await screen.findByRole('button', { name: 'Spot options' }));

  expect(await screen.findByText('Report spot')).toBeOnTheScreen();
  expect(screen.queryByText('Delete spot')).toBeNull();
});
