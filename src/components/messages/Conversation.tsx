import { StyleSheet, View } from 'react-native';
import { useMarkThreadRead } from '../../hooks/messages/useMarkThreadRead';
import type { ThreadHistory } from '../../hooks/messages/useThreadHistory';
import type { ThreadSummary } from '../../services/api/generated/endpoints';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { spacing } from '../../theme';
import {
  Banner,
  Column,
  EmptyState,
  ErrorState,
  KeyboardScreen,
  OfflineBanner,
  ScrollContent,
} from '../ui';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessageSkeletons } from './MessageSkeletons';
import { ThreadHeader } from './ThreadHeader';
import { getFirstName } from './threadLabels';

interface ConversationProps {
  thread: ThreadSummary;
  messages: ThreadMessage[];
  history: ThreadHistory;
}

function ConversationPlaceholder({ thread, history }: Omit<ConversationProps, 'messages'>) {
  if (history.isLoaded) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={
          thread.kind === 'dm' ? `Say hi to ${getFirstName(thread.name)}` : 'Get the chat going'
        }
        message="Ask about a build or plan the next drive."
      />
    );
  }
  return history.error ? (
    <ErrorState error={history.error} onRetry={history.refreshMessages} />
  ) : (
    <Column flex justify="flex-end">
      <MessageSkeletons />
    </Column>
  );
}

export function Conversation({ thread, messages, history }: ConversationProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const hasMessages = messages.length > 0;
  useMarkThreadRead(thread);

  return (
    <KeyboardScreen isFullBleed>
      <ThreadHeader thread={thread} />
      <View style={!isOnline && styles.offlineBanner}>
        <OfflineBanner message="You're offline. Messages will send later." />
      </View>
      {isOnline && hasMessages && history.error !== undefined && (
        <Banner
          message="Couldn't check for new messages."
          actions={[{ label: 'Refresh', onPress: history.refreshMessages }]}
          style={styles.errorBanner}
        />
      )}
      {hasMessages ? (
        <MessageList thread={thread} messages={messages} history={history} />
      ) : (
        <ScrollContent>
          <ConversationPlaceholder thread={thread} history={history} />
        </ScrollContent>
      )}
      <MessageComposer threadId={thread.id} />
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { paddingTop: spacing.sm },
  errorBanner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
