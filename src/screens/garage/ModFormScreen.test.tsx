import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildGarage, buildMod, buildWishItem } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { getInstalledModId } from '../../store/garage/garageEdits';
import { garagePulled } from '../../store/garage/garageSlice';
import { preferencesChanged } from '../../store/preferencesSlice';
import { ModFormScreen } from './ModFormScreen';

async function renderForm(params: object = {}, runtime = createTestRuntime()) {
  runtime.store.dispatch(
    garagePulled(buildGarage({ mods: [buildMod()], wishItems: [buildWishItem()] })),
  );
  const { user } = await renderScreen(ModFormScreen, runtime, { carId: 'car-1', ...params });
  return {
    user,
    store: runtime.store,
    submitForm: () => user.press(screen.getByRole('button', { name: 'Save mod' })),
  };
}

it("adds the typed price to the build's total", async () => {
  const { user } = await renderForm();

  await user.type(screen.getByLabelText('Price'), '$500');

  expect(screen.getByText('Brings this build to 1,750.00 USD')).toBeOnTheScreen();
});

it('does not count an edited mod twice', async () => {
  await renderForm({ modId: 'mod-1' });

  expect(screen.getByText('Brings this build to 1,250.00 USD')).toBeOnTheScreen();
});

it('starts with the currency that was used last', async () => {
  const runtime = createTestRuntime();
  runtime.store.dispatch(preferencesChanged({ lastCurrency: 'EUR' }));

  await renderForm({}, runtime);

  expect(screen.getByRole('button', { name: 'Currency: EUR' })).toBeOnTheScreen();
});

it('dates a mod added in Chicago at 21:00 with that day', async () => {
  jest.setSystemTime(new Date('2026-05-01T21:00:00-05:00'));
  const { store, submitForm } = await renderForm({ wishItemId: 'wish-1' });

  await submitForm();

  expect(store.getState().garage.mods[getInstalledModId('wish-1')]?.date).toBe('2026-05-01');
});

it('explains an unreadable odometer reading', async () => {
  const { user, submitForm } = await renderForm({ modId: 'mod-1' });

  await user.type(screen.getByLabelText('Odometer'), '48k');
  await submitForm();

  expect(screen.getByText('Enter a reading like 48,390.')).toBeOnTheScreen();
});
