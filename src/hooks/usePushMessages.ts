import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { getRoutePath } from '../navigation/deepLinks';
import { api, type addTagTypes, type NotificationKind } from '../services/api/generated/endpoints';
import { selectIsForeground } from '../store/deviceSlice';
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

/** Shows each push message as a notification, unless the user is looking at its subject. */
export function usePushMessages(): void {
  const { services, realtime, store } = useRuntime();
  const navigationRef = useContext(NavigationContainerRefContext);

  useServerEvent('notification:new', ({ kind }) => {
    store.dispatch(api.util.invalidateTags(['Notifications', ...STALE_TAGS[kind]]));
  });

  useEffect(() => {
    const { push, notifier, crashReporter } = services;
    notifier.requestPermission().catch(crashReporter.reportError);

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
