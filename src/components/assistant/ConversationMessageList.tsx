import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Conversation } from '../../hooks/assistant/useConversation';
import type { AssistantMessage, Car } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { formatCarTitle } from '../../utils/carName';
import { CarArtwork } from '../artwork/CarArtwork';
import { Button, Column, Text } from '../ui';
import { ConversationMessage, OpenQuestionMessage } from './ConversationMessage';

interface ConversationMessageListProps {
  car: Car;
  conversation: Conversation;
  onEditQuestion(text: string): void;
}

/** Inverted, so that it starts at the newest message: its header is at the bottom. */
export function ConversationMessageList({
  car,
  conversation,
  onEditQuestion,
}: ConversationMessageListProps) {
  const { history, messages, openQuestion, askQuestion } = conversation;
  const listRef = useRef<FlashListRef<AssistantMessage>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: true });
  }, [openQuestion?.id]);

  return (
    <FlashList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={message => message.id}
      getItemType={message => message.role}
      renderItem={({ item }) => <ConversationMessage message={item} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReached={() => history.hasNextPage && history.fetchNextPage()}
      ListHeaderComponent={
        openQuestion && (
          <OpenQuestionMessage
            question={openQuestion}
            onRetry={() => askQuestion(openQuestion.text, openQuestion.id)}
            onEdit={() => onEditQuestion(openQuestion.text)}
          />
        )
      }
      ListFooterComponent={
        history.hasNextPage ? (
          <Button
            variant="link"
            isCompact
            label="Load earlier messages"
            isLoading={history.isFetching}
            onPress={history.fetchNextPage}
          />
        ) : (
          <Column align="center" padding="sm">
            <CarArtwork bodyStyle={car.bodyStyle} paint={car.paint} width={160} />
            <Text variant="label" color="textMuted" align="center">
              {formatCarTitle(car)}
            </Text>
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
