import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

it.each([
  { text: 'maya', expectedRoutes: [] },
  { text: '@Alex', expectedRoutes: ['DELETE /me'] },
])('sends $expectedRoutes after alex types $text', async ({ text, expectedRoutes }) => {
  const runtime = createTestRuntime();
  const { user } = await renderScreen(DeleteAccountScreen, runtime);
  await user.paste(screen.getByLabelText('Your handle'), text);

  await user.press(screen.getByLabelText('Delete my account'));

  expect(runtime.http.requests.map(request => request.route)).toEqual(expectedRoutes);
});
