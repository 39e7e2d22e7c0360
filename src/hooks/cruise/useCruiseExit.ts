import { StackActions, useNavigation } from '@react-navigation/native';
import { useDialogs, useToast } from '../../components/ui';
import {
  useEndCruiseMutation,
  useLeaveCruiseMutation,
  type Cruise,
} from '../../services/api/generated/endpoints';
import { getErrorMessage } from '../../services/errorMessages';
import { selectMe } from '../../store/account/accountSlice';
import { sharingChanged } from '../../store/cruise/cruiseSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface CruiseExit {
  /** Asks a member whether to leave, and the lead whether to leave or to end the cruise. */
  confirmExit(): void;
  isExiting: boolean;
}

export function useCruiseExit(cruise: Cruise): CruiseExit {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showMenu, confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const me = useAppSelector(selectMe);
  const [leaveCruise, leaveRequest] = useLeaveCruiseMutation();
  const [endCruise, endRequest] = useEndCruiseMutation();
  const cruiseId = cruise.id;
  const isActive = cruise.status === 'active';

  function closeScreen(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Cruise' }));
  }

  /** A user who asked to leave must stop being tracked, also without a connection. */
  function handleFailure(error: unknown): void {
    if (isActive) {
      dispatch(sharingChanged({ isPaused: true }));
      showToast(`${getErrorMessage(error)} Sharing is paused.`);
    } else {
      showError(error);
    }
  }

  function requestLeave(): void {
    leaveCruise({ cruiseId }).unwrap().then(closeScreen, handleFailure);
  }

  /** The screen of a cruise that was driven stays open, and shows its recap. */
  function requestEnd(): void {
    endCruise({ cruiseId })
      .unwrap()
      .then(isActive ? undefined : closeScreen, handleFailure);
  }

  function showLeadMenu(): void {
    const otherMembers = cruise.members.filter(member => member.userId !== me.id);
    const nextLead = otherMembers.find(member => member.role === 'sweep') ?? otherMembers[0];
    const endItem = {
      label: 'End cruise',
      description: 'It ends for everyone, and the code stops working.',
      icon: 'stop-circle-outline',
      isDestructive: true,
      onPress: requestEnd,
    } as const;
    if (!nextLead) {
      showMenu('End this cruise?', [endItem]);
      return;
    }
    showMenu('Leave or end this cruise?', [
      {
        label: 'Leave cruise',
        description: `${nextLead.user.displayName} takes over as lead.`,
        icon: 'exit-outline',
        onPress: requestLeave,
      },
      endItem,
    ]);
  }

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Leave this cruise?',
      message: `You and the convoy stop seeing each other. You can rejoin with the code ${cruise.inviteCode}.`,
      confirmLabel: 'Leave cruise',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) {
      requestLeave();
    }
  }

  return {
    confirmExit: cruise.leadId === me.id ? showLeadMenu : confirmLeave,
    isExiting: leaveRequest.isLoading || endRequest.isLoading,
  };
}
