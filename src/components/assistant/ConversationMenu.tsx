import { useAssistantConsent } from '../../hooks/assistant/useAssistantConsent';
import { useClearAssistantMessagesMutation } from '../../services/api/generated/endpoints';
import { IconButton, useDialogs, useToast, type MenuItem } from '../ui';

interface ConversationMenuProps {
  carId: string;
  hasMessages: boolean;
  hasConsented: boolean;
}

export function ConversationMenu({ carId, hasMessages, hasConsented }: ConversationMenuProps) {
  const { showMenu, confirmAction } = useDialogs();
  const { showError } = useToast();
  const { withdrawConsent } = useAssistantConsent();
  const [clearMessages] = useClearAssistantMessagesMutation();

  async function clearConversation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Clear this conversation?',
      message: 'Parts that you added to the wishlist stay there.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearMessages({ carId }).unwrap().catch(showError);
    }
  }

  const items: MenuItem[] = [];
  if (hasConsented) {
    items.push({
      label: 'Stop sharing with the AI provider',
      icon: 'hand-left-outline',
      onPress: withdrawConsent,
    });
  }
  if (hasMessages) {
    items.push({
      label: 'Clear conversation',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: clearConversation,
    });
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Conversation options"
      onPress={() => showMenu('Build assistant', items)}
    />
  );
}
