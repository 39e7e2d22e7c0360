import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConversationMenu } from '../../components/assistant/ConversationMenu';
import { ConversationSkeleton } from '../../components/assistant/ConversationSkeleton';
import { MessageList } from '../../components/assistant/MessageList';
import { QuestionComposer } from '../../components/assistant/QuestionComposer';
import { StarterQuestions } from '../../components/assistant/StarterQuestions';
import {
  Banner,
  Button,
  EmptyState,
  LoadingScreen,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useAssistantConsent } from '../../hooks/assistant/useAssistantConsent';
import { useConversation } from '../../hooks/assistant/useConversation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useGetAssistantStatusQuery } from '../../services/api/generated/endpoints';
import { PREMIUM_ERROR_MESSAGES } from '../../services/errorMessages/premium';
import { selectIsPremium } from '../../store/account/accountSlice';
import { selectCar } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

const TITLE = 'Build assistant';

export function AssistantScreen({ navigation, route }: RootStackScreenProps<'Assistant'>) {
  const { carId } = route.params;
  const insets = useSafeAreaInsets();
  const car = useAppSelector(state => selectCar(state, carId));
  const isPremium = useAppSelector(selectIsPremium);
  const statusQuery = useGetAssistantStatusQuery();
  const conversation = useConversation(carId);
  const { requestConsent } = useAssistantConsent();
  const [draft, setDraft] = useState('');
  const { history, messages, openQuestion } = conversation;
  useDiscardGuard(draft.trim() !== '' || Boolean(openQuestion?.error), {
    title: 'Discard your question?',
    message: "It hasn't been answered yet.",
  });

  function reloadConversation(): void {
    statusQuery.refetch();
    history.refetch();
  }

  if (!car || isAccessError(history.error)) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} />
        <EmptyState
          icon="cloud-upload-outline"
          title="This car isn't synced"
          message="The assistant can help once the car is saved to your account."
          action={{ label: 'Retry', icon: 'refresh', onPress: reloadConversation }}
        />
      </Screen>
    );
  }
  if (!messages || !statusQuery.data) {
    return (
      <LoadingScreen
        title={TITLE}
        error={history.error ?? statusQuery.error}
        onRetry={reloadConversation}
        skeleton={<ConversationSkeleton />}
      />
    );
  }

  const { isAvailable, hasConsented } = statusQuery.data;
  const isEmpty = messages.length === 0 && !openQuestion;

  async function sendQuestion(text: string): Promise<void> {
    if (hasConsented || (await requestConsent())) {
      // A starter question leaves the draft as it is.
      setDraft(text === draft.trim() ? '' : draft);
      await conversation.askQuestion(text);
    }
  }

  function editQuestion(text: string): void {
    conversation.discardQuestion();
    setDraft(`${text}\n${draft}`.trim());
  }

  function renderFooter(): ReactElement | null {
    if (!isAvailable) {
      return isEmpty ? null : <Banner message={PREMIUM_ERROR_MESSAGES.assistant_unavailable} />;
    }
    return isPremium ? (
      <QuestionComposer
        draft={draft}
        isBlocked={openQuestion !== null}
        onDraftChange={setDraft}
        onSend={sendQuestion}
      />
    ) : (
      <Button
        variant="premium"
        label="Get Premium to ask more"
        onPress={() => navigation.navigate('Paywall', { benefit: 'assistant' })}
      />
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's inset may slide under it.
      keyboardVerticalOffset={Math.min(0, spacing.md - insets.bottom)}
      style={styles.container}
    >
      <Screen footer={renderFooter()}>
        <ScreenHeader
          title={TITLE}
          actions={
            <ConversationMenu
              carId={carId}
              hasMessages={messages.length > 0}
              hasConsented={hasConsented}
            />
          }
        />
        <OfflineBanner />
        {!isEmpty && (
          <MessageList car={car} conversation={conversation} onEditQuestion={editQuestion} />
        )}
        {isEmpty && isAvailable && <StarterQuestions car={car} onAsk={sendQuestion} />}
        {isEmpty && !isAvailable && (
          <EmptyState
            bodyStyle={car.bodyStyle}
            title="The assistant is unavailable"
            message="Check back later. You can still plan parts on the wishlist."
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
