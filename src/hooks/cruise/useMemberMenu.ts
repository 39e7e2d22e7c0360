import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast } from '../../components/ui';
import {
  useAssignSweepMutation,
  useRemoveCruiseMemberMutation,
  type Cruise,
  type CruiseMember,
} from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns what a tap on another member does: the lead gets a menu, anyone else the profile. */
export function useMemberMenu(cruise: Cruise): (member: CruiseMember) => void {
  const navigation = useNavigation();
  const { showMenu, confirmAction } = useDialogs();
  const { showError } = useToast();
  const me = useAppSelector(selectMe);
  const [assignSweep] = useAssignSweepMutation();
  const [removeCruiseMember] = useRemoveCruiseMemberMutation();
  const cruiseId = cruise.id;

  async function confirmRemoval({ user }: CruiseMember): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${user.displayName}?`,
      message: "They'll stop seeing the convoy and can't rejoin this cruise.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeCruiseMember({ cruiseId, userId: user.id }).unwrap().catch(showError);
    }
  }

  return member => {
    const { userId } = member;
    const openProfile = () => navigation.navigate('UserProfile', { userId });
    if (cruise.leadId !== me.id || cruise.status === 'ended') {
      openProfile();
      return;
    }
    const isSweep = member.role === 'sweep';
    showMenu(member.user.displayName, [
      {
        label: isSweep ? 'Remove sweep role' : 'Make sweep',
        description: 'The sweep drives last, and leads if you leave.',
        icon: 'flag-outline',
        onPress: () =>
          assignSweep({ cruiseId, body: { userId: isSweep ? null : userId } })
            .unwrap()
            .catch(showError),
      },
      { label: 'View profile', icon: 'person-outline', onPress: openProfile },
      {
        label: 'Remove from cruise',
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      },
    ]);
  };
}
