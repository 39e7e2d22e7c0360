import { useEffect, useRef } from 'react';
import { useServices } from '../../platform/services';
import { api, useGetNotificationOptionsQuery } from '../../services/api/generated/endpoints';
import { MEET_LISTS_TAG, useMyMeetPagesInfiniteQuery } from '../../services/api/meetLists';
import { reconcileReminders } from '../../services/meets/meetReminders';
import { selectIsForeground } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useServerEvent } from '../useServerEvent';

/** Keeps the phone's reminders equal to the meets that the member is going to. */
export function useMeetSync(): void {
  const { notifier, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const isMuted = useGetNotificationOptionsQuery().data?.mutedKinds.includes('meets');
  // Only the first page, because iOS keeps at most 64 scheduled notifications.
  const meets = useMyMeetPagesInfiniteQuery({ list: 'going' }).data?.pages[0]?.items;
  const lastRunRef = useRef(Promise.resolve());

  // A cancellation or a new time arrives as a notification, also for a meet that is not on screen.
  useServerEvent('notification:new', ({ kind }) => {
    if (kind === 'meets') {
      dispatch(api.util.invalidateTags([MEET_LISTS_TAG]));
    }
  });

  useEffect(() => {
    if (meets && isMuted !== undefined) {
      // Runs are sequential, so that an older one cannot restore a reminder that a newer one cancelled.
      lastRunRef.current = lastRunRef.current
        .then(() => reconcileReminders(notifier, isMuted ? [] : meets))
        .catch(crashReporter.reportError);
    }
  }, [meets, isMuted, isForeground, notifier, crashReporter]);
}
