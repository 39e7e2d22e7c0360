import { screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildUserSummary } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { InboxNotification } from '../../services/api/generated/endpoints';
import { NotificationsScreen } from './NotificationsScreen';

const notification: InboxNotification = {
  id: 'notification-1',
  kind: 'follows',
  title: 'Maya Reyes',
  body: 'Started following you.',
  path: 'users/user-2',
  actor: buildUserSummary(),
  isRead: false,
  createdAt: '2027-01-09T13:00:00.000Z',
};

async function renderInbox() {
  const markAsRead = jest.fn(() => null);
  const runtime = createTestRuntime({
    'GET /me/notifications': () => ({ items: [notification], nextCursor: null }),
    'POST /me/notifications/read': markAsRead,
  });
  const view = await renderScreen(NotificationsScreen, runtime);
  const row = await screen.findByLabelText('Unread. Maya Reyes. Started following you.');
  return { ...view, row, markAsRead };
}

it('opens the subject of a tapped notification', async () => {
  const { user, row, navigationActions } = await renderInbox();

  await user.press(row);

  expect(navigationActions).toMatchObject([
    { payload: { name: 'UserProfile', params: { userId: 'user-2' } } },
  ]);
});

it('marks the inbox as read only when it is left', async () => {
  const { markAsRead } = await renderInbox();
  expect(markAsRead).not.toHaveBeenCalled();

  await screen.unmountAsync();

  await waitFor(() => expect(markAsRead).toHaveBeenCalledTimes(1));
});
