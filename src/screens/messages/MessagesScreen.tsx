import { useNavigation } from '@react-navigation/native';
import { FailedMessagesBanner } from '../../components/messages/FailedMessagesBanner';
import { ThreadRow } from '../../components/messages/ThreadRow';
import { ThreadSearchList } from '../../components/messages/ThreadSearchList';
import { EmptyState, IconButton, OfflineBanner, Screen, TabHeader } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../utils/time';

export function MessagesScreen() {
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const openNewMessage = () => navigation.navigate('NewMessage');

  return (
    <Screen>
      <TabHeader
        title="Messages"
        actions={
          <IconButton
            variant="primary"
            icon="create-outline"
            label="New message"
            onPress={openNewMessage}
          />
        }
      />
      <OfflineBanner />
      <FailedMessagesBanner />
      <ThreadSearchList
        renderThread={thread => <ThreadRow thread={thread} nowMs={nowMs} />}
        emptyState={
          <EmptyState
            bodyStyle="coupe"
            title="No messages yet"
            message="Ask a builder about their setup, or get a group together for the next drive."
            action={{ label: 'Start a chat', icon: 'create-outline', onPress: openNewMessage }}
          />
        }
      />
    </Screen>
  );
}
