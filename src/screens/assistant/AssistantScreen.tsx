import { useState } from 'react';
import { ConversationMenu } from '../../components/assistant/ConversationMenu';
import { ConversationMessageList } from '../../components/assistant/ConversationMessageList';
import { ConversationSkeleton } from '../../components/assistant/ConversationSkeleton';
import { QuestionComposer } from '../../components/assistant/QuestionComposer';
import { StarterQuestions } from '../../components/assistant/StarterQuestions';
import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  KeyboardScreen,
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

const TITLE = 'Build assistant';

export function AssistantScreen({ navigation, route }: RootStackScreenProps<'Assistant'>) {
  const { carId } = route.params;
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

  if (isEmpty && !isAvailable) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} />
        <EmptyState
          bodyStyle={car.bodyStyle}
          title="The assistant is unavailable"
          message="Check back later. You can still plan parts on the wishlist."
        />
      </Screen>
    );
  }
  return (
    <KeyboardScreen>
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
      {isEmpty ? (
        <StarterQuestions car={car} onAsk={sendQuestion} />
      ) : (
        <ConversationMessageList
          car={car}
          conversation={conversation}
          onEditQuestion={editQuestion}
        />
      )}
      <ActionBar>
        {!isAvailable && <Banner message={PREMIUM_ERROR_MESSAGES.assistant_unavailable} />}
        {isAvailable && isPremium && (
          <QuestionComposer
            draft={draft}
            isBlocked={openQuestion !== null}
            onDraftChange={setDraft}
            onSend={sendQuestion}
          />
        )}
        {isAvailable && !isPremium && (
          <Button
            variant="premium"
            label="Get Premium to ask more"
            onPress={() => navigation.navigate('Paywall', { benefit: 'assistant' })}
          />
        )}
      </ActionBar>
    </KeyboardScreen>
  );
}
