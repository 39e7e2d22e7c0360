import { useState } from 'react';
import { useDialogs, useToast } from '../../components/ui';
import {
  api,
  useRestrictMyMeetsMutation,
  useUpdateMeMutation,
} from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/text';

interface PrivacySetting {
  /** Shows the new value while it is being saved. */
  isPrivate: boolean;
  changePrivacy(isPrivate: boolean): Promise<void>;
}

export function usePrivacySetting(): PrivacySetting {
  const storedValue = useAppSelector(state => selectMe(state).isPrivate);
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const [updateMe] = useUpdateMeMutation();
  const [getPublicMeetCount] = api.useLazyGetPublicMeetCountQuery();
  const [restrictMyMeets] = useRestrictMyMeetsMutation();

  async function makePrivate(): Promise<void> {
    const { count } = await getPublicMeetCount().unwrap();
    await updateMe({ body: { isPrivate: true } }).unwrap();
    const shouldRestrict =
      count > 0 &&
      (await confirmAction({
        title: `You host ${formatCount(count, 'public meet')}`,
        message:
          'Your profile is now private, but anyone can still see a public meet, with your name on it.',
        confirmLabel: 'Show to followers only',
        cancelLabel: 'Keep public',
      }));
    if (shouldRestrict) {
      await restrictMyMeets().unwrap();
    }
  }

  async function makePublic(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Make your profile public?',
      message:
        'Any member will be able to see your cars, posts and check-ins. Waiting follow requests will be accepted.',
      confirmLabel: 'Make public',
    });
    if (isConfirmed) {
      await updateMe({ body: { isPrivate: false } }).unwrap();
    }
  }

  async function changePrivacy(isPrivate: boolean): Promise<void> {
    if (pendingValue === null) {
      setPendingValue(isPrivate);
      await (isPrivate ? makePrivate() : makePublic()).catch(showError);
      setPendingValue(null);
    }
  }

  return { isPrivate: pendingValue ?? storedValue, changePrivacy };
}
