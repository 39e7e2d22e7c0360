import { useNavigation } from '@react-navigation/native';
import { useGetUnreadNotificationCountQuery } from '../../services/api/generated/endpoints';
import { IconButton } from '../ui';
import type { IconButtonProps } from '../ui/IconButton';

/** The bell that opens the inbox, with the unread count. */
export function NotificationsButton({ variant }: Pick<IconButtonProps, 'variant'>) {
  const navigation = useNavigation();
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      variant={variant}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
