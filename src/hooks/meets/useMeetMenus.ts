import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import { useServices } from '../../platform/services';
import type { Meet } from '../../services/api/generated/endpoints';
import { buildShareText } from '../../services/meets/meetLinks';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { getMeetStatus } from '../../utils/meetTime';
import { useReportMenuItem } from '../useReportMenuItem';
import { useHostActions } from './useHostActions';

export function useMeetMenus(meet: Meet): { showShareMenu(): void; showOptionsMenu(): void } {
  const navigation = useNavigation();
  const { links } = useServices();
  const { showMenu } = useDialogs();
  const { showError } = useToast();
  const buildReportItem = useReportMenuItem();
  const { editMeet, hostAgain, confirmCancellation } = useHostActions(meet);
  const isHost = useAppSelector(state => selectMe(state).id === meet.hostId);

  function showShareMenu(): void {
    showMenu('Share this meet', [
      {
        label: 'Send in a message',
        icon: 'chatbubbles-outline',
        onPress: () => navigation.navigate('ShareMeet', { meetId: meet.id }),
      },
      {
        label: 'Share link',
        description:
          meet.visibility === 'followers' ? "Only the host's followers can open it." : undefined,
        icon: 'link-outline',
        onPress: () => links.shareText(buildShareText(meet)).catch(showError),
      },
    ]);
  }

  function buildOptions(): MenuItem[] {
    const recapItem: MenuItem = {
      label: 'Post recap',
      icon: 'images-outline',
      onPress: () => navigation.navigate('PostComposer', { meetId: meet.id }),
    };
    const hostAgainItem: MenuItem = {
      label: 'Host again',
      icon: 'copy-outline',
      onPress: hostAgain,
    };
    if (!isHost) {
      return [recapItem, buildReportItem('meet', meet.id)];
    }
    if (getMeetStatus(meet, Date.now()) === 'ended') {
      return [recapItem, hostAgainItem];
    }
    return [
      { label: 'Edit meet', icon: 'create-outline', onPress: editMeet },
      recapItem,
      ...(meet.repeatsWeekly ? [] : [hostAgainItem]),
      {
        label: 'Cancel meet',
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: confirmCancellation,
      },
    ];
  }

  return { showShareMenu, showOptionsMenu: () => showMenu(meet.title, buildOptions()) };
}
