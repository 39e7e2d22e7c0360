import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FOLLOW_THRESHOLD, useMessageScroll } from '../../hooks/messages/useMessageScroll';
import type { ThreadHistory } from '../../hooks/messages/useThreadHistory';
import { useNow } from '../../hooks/useNow';
import type { ThreadSummary } from '../../services/api/generated/endpoints';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { KEPT_MESSAGE_COUNT } from '../../store/messages/messagesSlice';
import { size, spacing, useTheme } from '../../theme';
import { MINUTE_MS } from '../../utils/time';
import { Button, Column, IconButton, useToast } from '../ui';
import { MessageRow } from './MessageRow';
import { buildMessageRows, getPhotoUris } from './messageRows';

const CHAT_POSITIONING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

interface MessageListProps {
  thread: ThreadSummary;
  messages: ThreadMessage[];
  history: ThreadHistory;
}

/** Has one height in every state, so that a change of state moves no message. */
function HistoryStart({ history, onLoadOlder }: { history: ThreadHistory; onLoadOlder(): void }) {
  const { colors } = useTheme();
  const { hasOlder, isLoadingOlder } = history;
  return (
    <Column align="center" justify="center" style={styles.historyStart}>
      {hasOlder && isLoadingOlder && (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />
      )}
      {hasOlder && !isLoadingOlder && (
        <Button variant="link" isCompact label="Load earlier messages" onPress={onLoadOlder} />
      )}
    </Column>
  );
}

export function MessageList({ thread, messages, history }: MessageListProps) {
  const nowMs = useNow(MINUTE_MS);
  const isOnline = useAppSelector(selectIsOnline);
  const { showError } = useToast();
  const scroll = useMessageScroll(messages);
  // Fixed when the thread opens, so that the "New messages" label stays while the user reads.
  const [readSequence] = useState(thread.unreadCount > 0 ? thread.readSequence : Infinity);

  const rows = useMemo(() => {
    const allRows = buildMessageRows(messages, readSequence);
    // The first row's labels depend on the page before it. Shown early, it would change height and move the rest.
    return history.hasOlder && allRows.length >= KEPT_MESSAGE_COUNT ? allRows.slice(1) : allRows;
  }, [messages, readSequence, history.hasOlder]);
  const gallery = getPhotoUris(messages);

  function loadOlderPage(): void {
    history.loadOlderPage().catch(showError);
  }

  return (
    <Column flex onLayout={scroll.handleResize}>
      <FlashList
        ref={scroll.listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.media?.type ?? (message.hasMeet ? 'meet' : 'text')}
        renderItem={({ item }) => (
          <MessageRow
            row={item}
            showsSenders={thread.kind !== 'dm'}
            gallery={gallery}
            nowMs={nowMs}
          />
        )}
        maintainVisibleContentPosition={CHAT_POSITIONING}
        onStartReached={isOnline ? loadOlderPage : undefined}
        onStartReachedThreshold={1}
        onScroll={scroll.handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<HistoryStart history={history} onLoadOlder={loadOlderPage} />}
        contentContainerStyle={styles.content}
      />
      {scroll.isScrolledUp && (
        <IconButton
          variant="floating"
          icon="chevron-down"
          label="Jump to the newest message"
          badgeCount={scroll.newMessageCount}
          onPress={scroll.scrollToNewest}
          style={styles.jumpButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  historyStart: { height: size.touchTarget },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
