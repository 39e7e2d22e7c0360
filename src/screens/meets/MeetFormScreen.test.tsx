import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildMe, buildMeet } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { WORLD_REGION } from '../../utils/geo';
import { MeetFormScreen } from './MeetFormScreen';

function renderForm(params: object = {}) {
  return renderScreen(MeetFormScreen, createTestRuntime({}, buildMe({ isPrivate: true })), {
    region: WORLD_REGION,
    ...params,
  });
}

it('moves the default times to the evening for a night meet', async () => {
  const { user } = await renderForm();

  await user.press(screen.getByRole('radio', { name: 'Night' }));

  expect(screen.getByLabelText(/^Start time: 8:00\sPM/)).toBeOnTheScreen();
});

it('keeps the times of an existing meet when its type changes', async () => {
  const { user } = await renderForm({ meet: buildMeet() });

  await user.press(screen.getByRole('radio', { name: 'Night' }));

  expect(screen.getByLabelText(/^Start time: 7:00\sAM/)).toBeOnTheScreen();
});

it('tells a private host who picks public that their name will show', async () => {
  const { user } = await renderForm();

  await user.press(screen.getByText('Public'));

  expect(screen.getByText(/everyone will see your name/)).toBeOnTheScreen();
});
