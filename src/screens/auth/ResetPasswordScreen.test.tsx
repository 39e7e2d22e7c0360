import { screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { buildMe } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

async function submitReset(handleRequest: () => unknown) {
  const runtime = createTestRuntime({ 'POST /auth/password-reset/confirm': handleRequest }, null);
  const { user } = await renderScreen(ResetPasswordScreen, runtime, { email: 'alex@example.com' });
  await user.paste(screen.getByLabelText('Code'), '048120');
  await user.paste(screen.getByLabelText('New password'), 'battery staple');
  await user.press(screen.getByLabelText('Save and sign in'));
  return runtime;
}

it('signs in after the reset', async () => {
  const { sessions } = await submitReset(() => ({ accessToken: 'new', user: buildMe() }));

  await waitFor(() => expect(sessions.getSession()?.accessToken).toBe('new'));
});

it('keeps the new password after a wrong code', async () => {
  await submitReset(createRefusal(422, 'invalid_reset_code', { code: 'wrong' }));

  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('battery staple');
});
