import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import { useServices } from '../../platform/services';
import { useAppDispatch } from '../../store/hooks';
import { deleteMessage } from '../../store/messages/messageHistory';
import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { removeUnsentMessage } from '../../store/messages/outgoingMessages';
import { formatMessageTime } from '../../utils/messageTime';
import { useReportMenuItem } from '../useReportMenuItem';

/** Returns a function that opens the long-press menu of a message. */
export function useMessageMenu(): (message: ThreadMessage) => void {
  const dispatch = useAppDispatch();
  const { haptics, links } = useServices();
  const { showMenu, confirmAction } = useDialogs();
  const { showError } = useToast();
  const buildReportItem = useReportMenuItem();

  async function confirmDeletion({ threadId, id }: ThreadMessage): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this message?',
      message: "It will be removed for everyone in the chat. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteMessage(threadId, id)).catch(showError);
    }
  }

  return message => {
    const { id, text, isOwn, status, sentAt } = message;
    const items: MenuItem[] = [];
    if (text) {
      items.push({
        label: 'Copy or share text',
        icon: 'copy-outline',
        onPress: () => links.shareText(text).catch(showError),
      });
    }
    if (!isOwn) {
      items.push(buildReportItem('message', id));
    } else if (status === 'sent') {
      items.push({
        label: 'Delete for everyone',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(message),
      });
    } else {
      items.push({
        label: 'Discard message',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => dispatch(removeUnsentMessage(id)),
      });
    }
    haptics.playPattern('selection');
    showMenu(status === 'sent' ? formatMessageTime(sentAt, Date.now()) : 'Not sent yet', items);
  };
}
