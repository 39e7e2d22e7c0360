import { act, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  buildCar,
  buildGarage,
  buildMe,
  buildMod,
  buildUserSummary,
} from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import * as partSummary from '../../components/garage/PartSummary';
import type { Garage } from '../../services/api/generated/endpoints';
import { saveGarageRecord } from '../../store/garage/garageEdits';
import { garagePulled } from '../../store/garage/garageSlice';
import { CarDetailScreen } from './CarDetailScreen';

const renderRowContent = jest.spyOn(partSummary, 'PartSummary');

async function renderOwnCar(garage: Partial<Garage>, me = buildMe()) {
  const runtime = createTestRuntime({}, me);
  runtime.store.dispatch(garagePulled(buildGarage(garage)));
  return { ...runtime, ...(await renderScreen(CarDetailScreen, runtime, { carId: 'car-1' })) };
}

describe('a log of 2,000 mods', () => {
  const mods = Array.from({ length: 2000 }, (_, index) =>
    buildMod({ id: `mod-${index}`, name: `Part ${index}` }),
  );

  it('mounts fewer than 50 rows', async () => {
    await renderOwnCar({ mods });

    expect(screen.getAllByText(/^Part \d+$/).length).toBeLessThan(50);
  });

  it('re-renders one row for one edit', async () => {
    const { store } = await renderOwnCar({ mods });
    // The list goes on mounting rows for a few frames.
    await act(() => jest.advanceTimersByTimeAsync(1000));
    renderRowContent.mockClear();

    await act(async () => store.dispatch(saveGarageRecord('mods', { ...mods[0]!, priceCents: 1 })));

    expect(renderRowContent.mock.calls.map(([props]) => props.name)).toEqual(['Part 0']);
  });
});

it('finds a mod by a word of its notes, without the accent', async () => {
  const { user } = await renderOwnCar({
    mods: [buildMod({ notes: 'Öhlins' }), buildMod({ id: 'mod-2', name: 'Intake' })],
  });

  await user.press(screen.getByRole('button', { name: 'Search and filter' }));
  await user.type(screen.getByLabelText('Search names and notes'), 'ohlins');

  expect(screen.getByText(/Coilovers|Intake/)).toHaveTextContent('Coilovers');
});

it.each([
  [false, 1],
  [true, 0],
])('with showsPrices %s, shows %i locks beside the total', async (showsPrices, expectedCount) => {
  await renderOwnCar({ cars: [buildCar({ showsPrices })] });

  expect(screen.queryAllByLabelText('Only you can see prices')).toHaveLength(expectedCount);
});

it.each([
  ['Scan car', null, 'Paywall'],
  ['Scan car', '2028-01-01T00:00:00Z', 'Scanner'],
  ['Ask assistant', null, 'Paywall'],
  ['Ask assistant', '2026-01-01T00:00:00Z', 'Assistant'],
])('"%s" with premiumUntil %s opens %s', async (name, premiumUntil, expectedScreen) => {
  const { user, navigationActions } = await renderOwnCar({}, buildMe({ premiumUntil }));

  await user.press(screen.getByRole('button', { name }));

  expect(navigationActions).toMatchObject([{ payload: { name: expectedScreen } }]);
});

it("offers no edits on someone else's car", async () => {
  const car = {
    ...buildCar({ ownerId: 'user-2' }),
    owner: buildUserSummary(),
    mods: [],
    wishItems: [],
  };
  await renderScreen(CarDetailScreen, createTestRuntime({ 'GET /cars/car-1': () => car }), {
    carId: 'car-1',
  });

  await screen.findByText('@maya');

  expect(screen.queryByRole('button', { name: /Add mod|Photos|Scan car/ })).toBeNull();
});
