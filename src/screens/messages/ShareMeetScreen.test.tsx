import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildMeet, buildThread, buildUserSummary } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { selectUnsentMessages } from '../../store/messages/outgoingMessages';
import { ShareMeetScreen } from './ShareMeetScreen';

async function renderShareMeet() {
  const group = buildThread({ id: 'group-1', kind: 'group', name: 'Track crew', otherUser: null });
  const runtime = createTestRuntime({
    'GET /meets/meet-1': () => buildMeet({ id: 'meet-1' }),
    'GET /threads': () => ({ items: [group], nextCursor: null }),
    'GET /users/user-1/following': () => ({ items: [buildUserSummary()], nextCursor: null }),
    'POST /threads': () => buildThread({ id: 'direct-1' }),
  });
  const { user } = await renderScreen(ShareMeetScreen, runtime, { meetId: 'meet-1' });
  return { user, getUnsentMessages: () => selectUnsentMessages(runtime.store.getState()) };
}

it('queues the meet and the note for a checked thread', async () => {
  const { user, getUnsentMessages } = await renderShareMeet();

  await user.press(await screen.findByText('Track crew'));
  await user.type(screen.getByLabelText('Note'), 'Coming?');
  await user.press(screen.getByRole('button', { name: 'Send' }));

  expect(getUnsentMessages()).toMatchObject([
    { threadId: 'group-1', text: 'Coming?', meet: { id: 'meet-1' } },
  ]);
});

it('starts a direct thread with a checked person', async () => {
  const { user, getUnsentMessages } = await renderShareMeet();

  await user.press(await screen.findByText('People'));
  await user.press(await screen.findByText('Maya Reyes'));
  await user.press(screen.getByRole('button', { name: 'Send' }));

  expect(getUnsentMessages()).toMatchObject([{ threadId: 'direct-1', meet: { id: 'meet-1' } }]);
});
