import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildMe } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { LiveryPickerScreen } from './LiveryPickerScreen';

const PREMIUM_MEMBER = buildMe({ premiumUntil: '2027-02-09T00:00:00.000Z' });

it("saves a premium member's choice", async () => {
  const runtime = createTestRuntime({ 'PUT /me/livery': () => PREMIUM_MEMBER }, PREMIUM_MEMBER);
  const { user } = await renderScreen(LiveryPickerScreen, runtime);

  await user.press(screen.getByRole('radio', { name: 'Rally' }));
  await user.press(screen.getByRole('button', { name: 'Use this livery' }));

  await screen.findByText('Livery applied');
  expect(runtime.http.requests[0]?.data).toEqual({ liveryId: 'rally' });
});

it('stays open if saving fails', async () => {
  const runtime = createTestRuntime({}, PREMIUM_MEMBER);
  const { user, navigationActions } = await renderScreen(LiveryPickerScreen, runtime);

  await user.press(screen.getByRole('button', { name: 'Use this livery' }));

  await screen.findByText(/Can't reach Hoodpin/);
  expect(navigationActions).toEqual([]);
});

it('leads a free member from a preview to the Paywall', async () => {
  const { user, navigationActions } = await renderScreen(LiveryPickerScreen, createTestRuntime());

  await user.press(screen.getByRole('radio', { name: 'Rally' }));
  await user.press(screen.getByRole('button', { name: 'Unlock with Premium' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Paywall', params: { benefit: 'liveries' } } },
  ]);
});
