import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { CurrencySheet } from './CurrencySheet';

function OpenCurrencySheet() {
  return <CurrencySheet isOpen value="USD" onChange={jest.fn()} onClose={jest.fn()} />;
}

it('finds "Bolívar" for a search without the accent', async () => {
  const { user } = await renderScreen(OpenCurrencySheet, createTestRuntime());

  await user.type(screen.getByLabelText('Search currencies'), 'bolivar');

  expect(screen.getByText('VES')).toBeOnTheScreen();
});
