import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast } from '../../components/ui';
import type { Meet } from '../../services/api/generated/endpoints';
import { useCancelMeetMutation } from '../../services/meets/meetApi';
import { createRegion, STREET_SPAN_DEGREES } from '../../utils/geo';

interface HostActions {
  editMeet(): void;
  hostAgain(): void;
  /** Asks first. For a weekly meet, asks whether to cancel this week or the series. */
  confirmCancellation(): void;
}

export function useHostActions(meet: Meet): HostActions {
  const navigation = useNavigation();
  const { showMenu, confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const [cancelMeet] = useCancelMeetMutation();
  const region = createRegion(meet, STREET_SPAN_DEGREES);

  function submitCancellation(scope: 'occurrence' | 'series'): void {
    cancelMeet({ meetId: meet.id, body: { scope } })
      .unwrap()
      .then(() => showToast(scope === 'series' ? 'Series cancelled' : 'Meet cancelled'), showError);
  }

  function askForScope(): void {
    showMenu('Cancel this weekly meet?', [
      {
        label: 'Cancel this week',
        description: 'Everyone going is told. Later weeks stay on.',
        icon: 'calendar-clear-outline',
        isDestructive: true,
        onPress: () => submitCancellation('occurrence'),
      },
      {
        label: 'Cancel the series',
        description: 'Everyone going is told, and it stops repeating.',
        icon: 'repeat',
        isDestructive: true,
        onPress: () => submitCancellation('series'),
      },
    ]);
  }

  async function askForConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Cancel this meet?',
      message: "It leaves the map and everyone going is told. You can't undo this.",
      confirmLabel: 'Cancel meet',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      submitCancellation('occurrence');
    }
  }

  return {
    editMeet: () => navigation.navigate('MeetForm', { region, meet }),
    hostAgain: () => navigation.navigate('MeetForm', { region, template: meet }),
    confirmCancellation: meet.repeatsWeekly ? askForScope : askForConfirmation,
  };
}
