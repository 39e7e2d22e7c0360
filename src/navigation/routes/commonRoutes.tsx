import { PhotoViewerScreen } from '../../screens/media/PhotoViewerScreen';
import { NotificationOptionsScreen } from '../../screens/notifications/NotificationOptionsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { Stack } from '../Stack';

export type CommonParamList = {
  PhotoViewer: { sources: string[]; index: number };
  Notifications: undefined;
  NotificationOptions: undefined;
};

export const commonScreens = (
  <>
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationOptions" component={NotificationOptionsScreen} />
  </>
);
