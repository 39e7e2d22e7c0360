import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { RootStackScreenProps } from '../../navigation/types';
import { useMarkNotificationsReadMutation } from '../../services/api/generated/endpoints';
import { useNotificationPagesInfiniteQuery } from '../../services/api/notificationLists';

export function NotificationsScreen({ navigation }: RootStackScreenProps<'Notifications'>) {
  const nowMs = useNow();
  const query = useNotificationPagesInfiniteQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  // On leaving, so that the unread marks stay while the user reads.
  useFocusEffect(useCallback(() => () => markNotificationsRead(), [markNotificationsRead]));

  return (
    <Screen>
      <ScreenHeader
        title="Notifications"
        actions={
          <IconButton
            icon="options-outline"
            label="Notification options"
            onPress={() => navigation.navigate('NotificationOptions')}
          />
        }
      />
      <OfflineBanner />
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationRow notification={item} nowMs={nowMs} />}
        emptyState={
          <EmptyState
            bodyStyle="roadster"
            title="All quiet"
            message="New followers, comments and changes to your meets show up here."
            action={{
              label: 'Find a meet',
              icon: 'map-outline',
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
        }
      />
    </Screen>
  );
}
