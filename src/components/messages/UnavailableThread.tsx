import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { ErrorState, Screen, ScreenHeader, ScrollContent } from '../ui';
import { MessageRow } from './MessageRow';
import { buildMessageRows, getPhotoUris } from './messageRows';

interface UnavailableThreadProps {
  error: unknown;
  messages: ThreadMessage[];
  onRetry(): void;
}

/** A thread that cannot be shown. Its unsent messages stay, so that they can be copied or discarded. */
export function UnavailableThread({ error, messages, onRetry }: UnavailableThreadProps) {
  const nowMs = useNow();
  const unsentMessages = messages.filter(({ status }) => status !== 'sent');
  return (
    <Screen>
      <ScreenHeader title="Chat" />
      <ScrollContent contentContainerStyle={styles.content}>
        <ErrorState error={error} onRetry={onRetry} />
        {buildMessageRows(unsentMessages, Infinity).map(row => (
          <MessageRow
            key={row.message.id}
            row={row}
            showsSenders={false}
            gallery={getPhotoUris(unsentMessages)}
            nowMs={nowMs}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 0, paddingHorizontal: 0 } });
