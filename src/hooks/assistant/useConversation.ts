import { useEffect, useState } from 'react';
import { v4 as generateId } from 'uuid';
import { usePagedItems, type PagedQuery } from '../../components/ui';
import {
  cacheExchange,
  useAssistantPagesInfiniteQuery,
  useSendAssistantQuestionMutation,
} from '../../services/api/assistantConversation';
import type { AssistantMessage } from '../../services/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { useDefaultCurrency } from '../usePreferences';

export interface OpenQuestion {
  id: string;
  text: string;
  /** Set once the attempt has failed. */
  error?: unknown;
}

export interface Conversation {
  history: PagedQuery<AssistantMessage>;
  /** Newest first. Undefined until the history has loaded. */
  messages?: AssistantMessage[];
  /** The question that has no reply yet. */
  openQuestion: OpenQuestion | null;
  /** A retry passes the failed question's `id`, so that the server stores it once. */
  askQuestion(text: string, id?: string): Promise<void>;
  discardQuestion(): void;
}

export function useConversation(carId: string): Conversation {
  const dispatch = useAppDispatch();
  const currency = useDefaultCurrency();
  const history = useAssistantPagesInfiniteQuery(carId);
  const messages = usePagedItems(history);
  const [sendQuestion] = useSendAssistantQuestionMutation();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  // The history decides, because the server may have answered although its response was lost.
  const isAnswered = messages?.some(message => message.id === question?.id);
  useEffect(() => {
    if (isAnswered) {
      setQuestion(null);
    }
  }, [isAnswered]);

  async function askQuestion(text: string, id = generateId()): Promise<void> {
    setQuestion({ id, text });
    try {
      const exchange = await sendQuestion({ carId, body: { id, text, currency } }).unwrap();
      dispatch(cacheExchange(exchange));
    } catch (error) {
      setQuestion({ id, text, error });
    }
  }

  return {
    history,
    messages,
    openQuestion: isAnswered ? null : question,
    askQuestion,
    discardQuestion: () => setQuestion(null),
  };
}
