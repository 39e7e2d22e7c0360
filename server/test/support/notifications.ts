import type { InboxNotification } from '../../src/modules/notifications/notifications.schemas.ts';
import type { TestUser } from './clients.ts';

export async function listNotifications(user: TestUser): Promise<InboxNotification[]> {
  return (await user.get('/me/notifications').expect(200)).body.items;
}
