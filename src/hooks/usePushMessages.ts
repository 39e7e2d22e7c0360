import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { getRoutePath } from '../navigation/deepLinks';
import { api, type addTagTypes, type NotificationKind } from '../services/api/generated/endpoints';
import { selectIsForeground, selectLocationPermission } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { useRuntime } from './useRuntime';
import { useServerEvent } from './useServerEvent';

/** The queries that each kind makes stale. A post and a thread update themselves. */
const STALE_TAGS: Record<NotificationKind, (typeof addTagTypes)[number][]> = {
  follows: ['People'],
  meets: ['Meets'],
  comments: [],
  clubs: ['Clubs'],
  messages: [],
};

/** Waits for the answer to the location prompt, because Android runs one request at a time. */
function useNotificationPermissionRequest(): void {
  const { notifier, crashReporter } = useRuntime().services;
  const canPrompt = useAppSelector(selectLocationPermission) !== 'undetermined';

  useEffect(() => {
    if (canPrompt) {
      notifier.requestPermission().catch(crashReporter.reportError);
    }
  }, [canPrompt, notifier, crashReporter]);
}

/** Shows each push message as a notification, unless the user is looking at its subject. */
export function usePushMessages(): void {
  const { services, realtime, store } = useRuntime();
  const navigationRef = useContext(NavigationContainerRefContext);

  useNotificationPermissionRequest();
  useServerEvent('notification:new', ({ kind }) => {
    store.dispatch(api.util.invalidateTags(['Notifications', ...STALE_TAGS[kind]]));
  });

  useEffect(() => {
    const { push, notifier, crashReporter } = services;
    const unregister = push.register(listener =>
      realtime.subscribeToEvent('notification:new', listener),
    );
    const unsubscribe = push.onMessage(({ title, body, path }) => {
      const route = navigationRef?.getCurrentRoute();
      const isSubjectOnScreen =
        selectIsForeground(store.getState()) && route && getRoutePath(route) === path;
      if (!isSubjectOnScreen) {
        notifier.showNotification({ id: path, title, body, path }).catch(crashReporter.reportError);
      }
    });
    return () => {
      unregister();
      unsubscribe();
    };
  }, [services, realtime, store, navigationRef]);
}
