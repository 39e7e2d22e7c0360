import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { buildMe } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { HandleScreen } from './HandleScreen';

async function renderWithTakenHandle() {
  const handlers = { 'PUT /me/handle': createRefusal(409, 'handle_taken', { handle: 'taken' }) };
  const { user } = await renderScreen(
    HandleScreen,
    createTestRuntime(handlers, buildMe({ handle: null })),
  );
  await user.paste(screen.getByLabelText('Handle'), 'turbo_tim');
  return user;
}

it('requires a privacy choice', async () => {
  const user = await renderWithTakenHandle();

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Choose who can see your cars and check-ins.')).toBeOnTheScreen();
});

it('keeps a taken handle in the field, beside the refusal', async () => {
  const user = await renderWithTakenHandle();
  await user.press(screen.getByText('Everyone'));

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('turbo_tim');
});
