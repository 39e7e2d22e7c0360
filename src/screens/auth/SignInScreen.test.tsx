import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { SignInScreen } from './SignInScreen';

it("omits Apple's button where it is unavailable", async () => {
  const runtime = createTestRuntime({}, null);
  runtime.services.appleSignIn.isAvailable = false;

  await renderScreen(SignInScreen, runtime);

  expect(screen.queryByText('Sign in with Apple')).toBeNull();
});

it("sends nothing if Apple's sheet is cancelled", async () => {
  const runtime = createTestRuntime({}, null);
  runtime.services.appleSignIn.credential = null;
  const { user } = await renderScreen(SignInScreen, runtime);

  await user.press(screen.getByText('Sign in with Apple'));

  expect(runtime.http.requests).toEqual([]);
});

it('explains a refused Apple token', async () => {
  const handlers = { 'POST /auth/apple': createRefusal(401, 'invalid_apple_token') };
  const { user } = await renderScreen(SignInScreen, createTestRuntime(handlers, null));

  await user.press(screen.getByText('Sign in with Apple'));

  expect(await screen.findByText("Apple couldn't confirm it's you. Try again.")).toBeOnTheScreen();
});
