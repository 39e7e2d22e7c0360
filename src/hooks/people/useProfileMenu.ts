import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import { useServices } from '../../platform/services';
import { useBlockUserMutation, type Profile } from '../../services/api/generated/endpoints';
import { buildAppLink } from '../../utils/appLinks';
import { useReportMenuItem } from '../useReportMenuItem';
import { useRemoveFollower } from './useRemoveFollower';

/** Returns a function that opens the menu of another user's profile. */
export function useProfileMenu(): (profile: Profile) => void {
  const navigation = useNavigation();
  const { links } = useServices();
  const { showMenu, confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const [blockUser] = useBlockUserMutation();
  const removeFollower = useRemoveFollower();
  const buildReportItem = useReportMenuItem();

  async function confirmBlock({ id, handle }: Profile): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Block @${handle}?`,
      message:
        "You won't see each other on Hoodpin, and you can't follow, message or cruise with each other. We won't tell them.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) {
      await blockUser({ userId: id }).unwrap();
      showToast(`Blocked @${handle}. You can undo this in Settings.`);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  function shareProfile({ id, handle }: Profile): Promise<void> {
    return links.shareText(`@${handle} on Hoodpin: ${buildAppLink(`users/${id}`)}`);
  }

  return profile => {
    const removeItem: MenuItem = {
      label: 'Remove follower',
      icon: 'person-remove-outline',
      onPress: () => removeFollower(profile),
    };
    showMenu(`@${profile.handle}`, [
      {
        label: 'Share profile',
        icon: 'share-outline',
        onPress: () => shareProfile(profile).catch(showError),
      },
      ...(profile.incomingFollowStatus === 'accepted' ? [removeItem] : []),
      buildReportItem('user', profile.id),
      {
        label: 'Block user',
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => confirmBlock(profile).catch(showError),
      },
    ]);
  };
}
