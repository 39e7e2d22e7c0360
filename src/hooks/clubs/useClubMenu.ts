import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import { useServices } from '../../platform/services';
import {
  useDeleteClubMutation,
  useLeaveClubMutation,
  type Club,
} from '../../services/api/generated/endpoints';
import { buildAppLink } from '../../utils/appLinks';
import { useReportMenuItem } from '../useReportMenuItem';

/** Returns a function that opens the menu of the club's page. */
export function useClubMenu(club: Club): () => void {
  const { id: clubId, name, isPrivate, membership } = club;
  const navigation = useNavigation();
  const { links } = useServices();
  const { showMenu, confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const buildReportItem = useReportMenuItem();
  const [leaveClub] = useLeaveClubMutation();
  const [deleteClub] = useDeleteClubMutation();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Leave ${name}?`,
      message: isPrivate
        ? "You'll lose its posts and chat, and need approval to come back."
        : "You'll leave its chat too. You can join again any time.",
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveClub({ clubId }).unwrap();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: "Its posts and chat are deleted for every member. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteClub({ clubId }).unwrap();
      showToast('Club deleted.');
      navigation.goBack();
    }
  }

  const shareItem: MenuItem = {
    label: 'Share club',
    icon: 'share-outline',
    onPress: () =>
      links.shareText(`${name} on Hoodpin: ${buildAppLink(`clubs/${clubId}`)}`).catch(showError),
  };
  const reportItem = buildReportItem('club', clubId);
  const itemsByMembership: Record<Club['membership'], MenuItem[]> = {
    none: [reportItem],
    pending: [reportItem],
    member: [
      reportItem,
      {
        label: 'Leave club',
        icon: 'exit-outline',
        isDestructive: true,
        onPress: () => confirmLeaving().catch(showError),
      },
    ],
    admin: [
      {
        label: 'Edit club',
        icon: 'create-outline',
        onPress: () => navigation.navigate('ClubForm', { club }),
      },
      {
        label: 'Manage members',
        description: 'To leave, make someone else the admin first.',
        icon: 'people-outline',
        onPress: () => navigation.navigate('ClubMembers', { clubId }),
      },
      {
        label: 'Delete club',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion().catch(showError),
      },
    ],
  };

  return () => showMenu(name, [shareItem, ...itemsByMembership[membership]]);
}
