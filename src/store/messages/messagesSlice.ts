import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Message } from '../../services/api/generated/endpoints';

/** What is kept for offline reading. An open thread is exempt from both limits. */
export const KEPT_MESSAGE_COUNT = 30;
const KEPT_THREAD_COUNT = 20;

/** The newest messages of a thread, in sequence order. */
interface History {
  messages: Message[];
  hasOlder: boolean;
}

interface MessagesState {
  histories: Record<string, History>;
  drafts: Record<string, string>;
  /** One entry for each mounted thread screen. */
  openThreadIds: string[];
}

type ThreadAction<Payload> = PayloadAction<Payload & { threadId: string }>;

const initialState: MessagesState = { histories: {}, drafts: {}, openThreadIds: [] };

function mergeMessages(storedMessages: Message[], newMessages: Message[]): Message[] {
  const messagesById = new Map(
    [...storedMessages, ...newMessages].map(message => [message.id, message]),
  );
  return [...messagesById.values()].sort((a, b) => a.sequence - b.sequence);
}

function getLastSentAtMs({ messages }: History): number {
  const lastMessage = messages.at(-1);
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}

function trimHistories(state: MessagesState): void {
  const closedHistories = Object.entries(state.histories)
    .filter(([threadId]) => !state.openThreadIds.includes(threadId))
    .sort(([, a], [, b]) => getLastSentAtMs(b) - getLastSentAtMs(a));

  closedHistories.forEach(([threadId, { messages }], index) => {
    if (index >= KEPT_THREAD_COUNT) {
      delete state.histories[threadId];
    } else if (messages.length > KEPT_MESSAGE_COUNT) {
      state.histories[threadId] = { messages: messages.slice(-KEPT_MESSAGE_COUNT), hasOlder: true };
    }
  });
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    /** Clears the screens that were recorded as open when the app last stopped. */
    messageSyncStarted(state) {
      state.openThreadIds = [];
      trimHistories(state);
    },
    threadOpened(state, { payload: threadId }: PayloadAction<string>) {
      state.openThreadIds.push(threadId);
    },
    threadClosed(state, { payload: threadId }: PayloadAction<string>) {
      const closedIndex = state.openThreadIds.indexOf(threadId);
      state.openThreadIds = state.openThreadIds.filter((_, index) => index !== closedIndex);
      trimHistories(state);
    },
    threadAccessLost(state, { payload: threadId }: PayloadAction<string>) {
      delete state.histories[threadId];
      delete state.drafts[threadId];
    },
    messageReceived(state, { payload: message }: PayloadAction<Message>) {
      const { messages = [], hasOlder = message.sequence > 1 } =
        state.histories[message.threadId] ?? {};
      state.histories[message.threadId] = {
        messages: mergeMessages(messages, [message]),
        hasOlder,
      };
      trimHistories(state);
    },
    messageDeleted(state, { payload }: ThreadAction<{ messageId: string }>) {
      const history = state.histories[payload.threadId];
      if (history) {
        history.messages = history.messages.filter(({ id }) => id !== payload.messageId);
      }
    },
    /** Replaces the messages up to `knownSequence`. Later ones arrived during the request, and stay. */
    historyRefreshed(state, { payload }: ThreadAction<History & { knownSequence: number }>) {
      const { threadId, messages, hasOlder, knownSequence } = payload;
      const storedMessages = state.histories[threadId]?.messages ?? [];
      const laterMessages = storedMessages.filter(({ sequence }) => sequence > knownSequence);
      state.histories[threadId] = { messages: mergeMessages(laterMessages, messages), hasOlder };
      trimHistories(state);
    },
    olderMessagesLoaded(state, { payload }: ThreadAction<History & { cursor: number }>) {
      const history = state.histories[payload.threadId];
      // After a refresh that moved the history's start, this page would not be adjacent to it.
      if (history && history.messages[0]?.sequence === payload.cursor) {
        history.messages = mergeMessages(history.messages, payload.messages);
        history.hasOlder = payload.hasOlder;
      }
    },
    draftChanged(state, { payload: { threadId, text } }: ThreadAction<{ text: string }>) {
      if (text.trim()) {
        state.drafts[threadId] = text;
      } else {
        delete state.drafts[threadId];
      }
    },
  },
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.blockUser.matchFulfilled, (state, { meta }) => {
      const { userId } = meta.arg.originalArgs;
      for (const history of Object.values(state.histories)) {
        history.messages = history.messages.filter(({ senderId }) => senderId !== userId);
      }
    });
  },
  selectors: {
    selectHistory: (state, threadId: string): History | undefined => state.histories[threadId],
    selectDraft: (state, threadId: string): string => state.drafts[threadId] ?? '',
  },
});

export const {
  messageSyncStarted,
  threadOpened,
  threadClosed,
  threadAccessLost,
  messageReceived,
  messageDeleted,
  historyRefreshed,
  olderMessagesLoaded,
  draftChanged,
} = messagesSlice.actions;
export const { selectHistory, selectDraft } = messagesSlice.selectors;
