import { useEffect } from 'react';
import { useToast } from '../../components/ui';
import {
  api,
  useGetCurrentCruiseQuery,
  useSetCruiseSharingMutation,
} from '../../services/api/generated/endpoints';
import { getServerTimeMs } from '../../store/account/accountSlice';
import {
  membershipEnded,
  selectCurrentCruise,
  selectPendingIsPaused,
} from '../../store/cruise/cruiseSlice';
import { selectIsForeground, selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { useRuntime } from '../useRuntime';
import { useServerEvent } from '../useServerEvent';

const SHARING_RETRY_MS = 5000;

function useCruiseEvents(): void {
  const { store, services } = useRuntime();
  const { showToast } = useToast();
  const isForeground = useAppSelector(selectIsForeground);

  function refetchCruises(): void {
    store.dispatch(api.util.invalidateTags(['Cruises']));
  }

  function showNotification(title: string, body: string, path: string): void {
    services.notifier
      .showNotification({ id: 'cruise-status', title, body, path })
      .catch(services.crashReporter.reportError);
  }

  function endMembership(cruiseId: string, reason: string): void {
    store.dispatch(membershipEnded({ cruiseId }));
    if (isForeground) {
      showToast(reason);
    } else {
      showNotification(reason, 'Your position is no longer shared.', 'cruise');
    }
  }

  useServerEvent('cruise:updated', refetchCruises);
  useServerEvent('cruise:removed', ({ cruiseId }) =>
    endMembership(cruiseId, 'The lead removed you from the cruise'),
  );
  useServerEvent('cruise:role', ({ leadId }) => {
    const state = store.getState();
    if (leadId === state.account.me?.id && leadId !== selectCurrentCruise(state)?.leadId) {
      showToast("You're the lead now");
    }
    refetchCruises();
  });
  useServerEvent('cruise:status', ({ cruiseId, status }) => {
    if (status === 'ended') {
      endMembership(cruiseId, 'The cruise has ended');
    } else if (!isForeground) {
      showNotification(
        'Your cruise has started',
        'Open Hoodpin to share your position.',
        `cruises/${cruiseId}`,
      );
    }
    refetchCruises();
  });
}

/** Keeps the current cruise in step with the server. */
export function useCruiseSync(): void {
  const { store } = useRuntime();
  const { id: cruiseId, expiresAt } = useAppSelector(selectCurrentCruise) ?? {};
  const pendingIsPaused = useAppSelector(selectPendingIsPaused);
  const isOnline = useAppSelector(selectIsOnline);
  const [setCruiseSharing] = useSetCruiseSharingMutation();

  useGetCurrentCruiseQuery();
  useCruiseEvents();

  useEffect(() => {
    if (!cruiseId || pendingIsPaused === null || !isOnline) {
      return undefined;
    }
    const sendSharing = () => setCruiseSharing({ cruiseId, body: { isPaused: pendingIsPaused } });
    sendSharing();
    const timer = setInterval(sendSharing, SHARING_RETRY_MS);
    return () => clearInterval(timer);
  }, [cruiseId, pendingIsPaused, isOnline, setCruiseSharing]);

  // An offline phone receives no `cruise:status`, and must not track past the cruise's time limit.
  useEffect(() => {
    if (!cruiseId || !expiresAt) {
      return undefined;
    }
    const remainingMs = Date.parse(expiresAt) - getServerTimeMs(store.getState());
    const timer = setTimeout(() => store.dispatch(membershipEnded({ cruiseId })), remainingMs);
    return () => clearTimeout(timer);
  }, [cruiseId, expiresAt, store]);
}
