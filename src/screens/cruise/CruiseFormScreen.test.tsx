import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { CruiseFormScreen } from './CruiseFormScreen';

const START = { lat: 41.8, lng: -87.6 };
const WAYPOINT = { lat: 41.85, lng: -87.6 };
const DESTINATION = { lat: 41.9, lng: -87.6 };

/** Taps the three points, presses `buttonLabels` in the editor, and submits. */
async function submitRoute(buttonLabels: string[]) {
  const runtime = createTestRuntime();
  const { user } = await renderScreen(CruiseFormScreen, runtime);
  await user.paste(screen.getByLabelText('Name'), 'Sunday run');
  await user.press(screen.getByLabelText('Draw the route'));
  for (const point of [START, WAYPOINT, DESTINATION]) {
    fireEvent(screen.getByTestId('map'), 'press', point);
  }
  for (const label of [...buttonLabels, 'Done', 'Create cruise']) {
    await user.press(screen.getByLabelText(label));
  }
  return runtime;
}

it.each([
  [[], [START, WAYPOINT, DESTINATION]],
  [['Undo'], [START, WAYPOINT]],
  [['Remove waypoint 1'], [START, DESTINATION]],
  [
    ['Clear', 'Undo'],
    [START, WAYPOINT, DESTINATION],
  ],
  [['Loop'], [START, WAYPOINT, DESTINATION, START]],
])('sends the tapped route after the edits %j', async (buttonLabels, route) => {
  const { http } = await submitRoute(buttonLabels);

  expect(http.requests).toMatchObject([{ route: 'POST /cruises', data: { route } }]);
});

it("shows the route's length", async () => {
  await submitRoute([]);

  expect(screen.getByText('6.9 mi')).toBeOnTheScreen();
});

it('asks for a destination if the route has one point', async () => {
  await submitRoute(['Undo', 'Undo']);

  expect(screen.getByText('Mark a start and a destination on the map.')).toBeOnTheScreen();
});
