import {
  api,
  type AskAssistantApiArg,
  type AssistantExchange,
  type AssistantMessagePage,
} from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

/** Above the server's 45 s for the AI provider, so that the server's more specific error arrives. */
const QUESTION_TIMEOUT_MS = 50_000;

const conversationApi = api.injectEndpoints({
  endpoints: build => ({
    assistantPages: build.infiniteQuery<AssistantMessagePage, string, PageCursor>({
      ...definePagedQuery((carId: string) => ({ url: `/cars/${carId}/assistant` })),
      providesTags: ['Assistant'],
    }),
    sendAssistantQuestion: build.mutation<AssistantExchange, AskAssistantApiArg>({
      query: ({ carId, body }) => ({
        url: `/cars/${carId}/assistant`,
        method: 'POST',
        body,
        timeout: QUESTION_TIMEOUT_MS,
      }),
      invalidatesTags: ['Assistant'],
    }),
  }),
});

export const { useAssistantPagesInfiniteQuery, useSendAssistantQuestionMutation } = conversationApi;

/** Returns the action that shows an answered question before the history has been refetched. */
export function cacheExchange({ question, reply }: AssistantExchange) {
  return conversationApi.util.updateQueryData('assistantPages', question.carId, ({ pages }) => {
    const newestMessages = pages[0]?.items;
    if (newestMessages?.every(message => message.id !== question.id)) {
      newestMessages.unshift(reply, question);
    }
  });
}
