import type { NotificationKind } from '../../services/api/generated/endpoints';
import type { IconName } from '../ui';

export const NOTIFICATION_KINDS: Record<
  NotificationKind,
  { kind: NotificationKind; title: string; subtitle: string; icon: IconName }
> = {
  meets: {
    kind: 'meets',
    title: 'Meets',
    subtitle: 'Reminders, changes and cancellations',
    icon: 'calendar',
  },
  messages: {
    kind: 'messages',
    title: 'Messages',
    subtitle: 'Direct, group and club chats',
    icon: 'chatbubbles',
  },
  follows: {
    kind: 'follows',
    title: 'Followers',
    subtitle: 'New followers and requests',
    icon: 'person-add',
  },
  comments: {
    kind: 'comments',
    title: 'Comments',
    subtitle: 'Replies to your posts',
    icon: 'chatbubble-ellipses',
  },
  clubs: { kind: 'clubs', title: 'Clubs', subtitle: 'Requests and approvals', icon: 'people' },
};
