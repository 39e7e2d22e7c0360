import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import type { RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildCar, buildMe } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Me } from '../../services/api/generated/endpoints';
import { saveGarageRecord } from '../../store/garage/garageEdits';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings(handlers: RequestHandlers = {}, me: Partial<Me> = {}) {
  const runtime = createTestRuntime(handlers, buildMe(me));
  return { ...runtime, ...(await renderScreen(SettingsScreen, runtime)) };
}

function setPrivateSwitch(isPrivate: boolean): void {
  fireEvent(screen.getByLabelText('Private profile'), 'valueChange', isPrivate);
}

it('offers to restrict public meets after going private', async () => {
  const restrictMeets = jest.fn(() => null);
  const { user } = await renderSettings({
    'GET /me/meets/public-count': () => ({ count: 2 }),
    'PATCH /me': () => buildMe({ isPrivate: true }),
    'POST /me/meets/restrict': restrictMeets,
  });
  setPrivateSwitch(true);
  await screen.findByText('You host 2 public meets');

  await user.press(screen.getByText('Show to followers only'));

  expect(restrictMeets).toHaveBeenCalledTimes(1);
});

it('stays private if going public is cancelled', async () => {
  const { user } = await renderSettings({}, { isPrivate: true });
  setPrivateSwitch(false);

  await user.press(await screen.findByText('Cancel'));

  expect(screen.getByLabelText('Private profile')).toBeChecked();
});

it('turns the switch back if the save fails', async () => {
  await renderSettings();

  setPrivateSwitch(true);

  await screen.findByText(/^Can't reach Hoodpin/);
  expect(screen.getByLabelText('Private profile')).not.toBeChecked();
});

it('stores the chosen units', async () => {
  const { user, store } = await renderSettings();
  await user.press(screen.getByText('Units'));

  await user.press(screen.getByText('Metric'));

  expect(store.getState().preferences.units).toBe('metric');
});

it('omits Change password for an account without one', async () => {
  await renderSettings({}, { hasPassword: false });

  expect(screen.queryByText('Change password')).toBeNull();
});

it('warns before signing out with unsynced changes', async () => {
  const { user, store } = await renderSettings();
  store.dispatch(saveGarageRecord('cars', buildCar()));

  await user.press(screen.getByText('Sign out'));

  expect(screen.getByText('Lose 1 unsynced change?')).toBeOnTheScreen();
});
