import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { buildMessage, buildMessagePage, buildMessages } from '../../../dev/testing/fixtures';
import { api, type Message } from '../../services/api/generated/endpoints';
import { loadOlderMessages, refreshHistory } from './messageHistory';
import {
  messageReceived,
  messageSyncStarted,
  selectHistory,
  threadClosed,
  threadOpened,
} from './messagesSlice';

const HISTORY_ROUTE = 'GET /threads/thread-1/messages';

function openThread(storedMessages: Message[], serverMessages: Message[] = []) {
  const { store, http } = createTestRuntime({
    [HISTORY_ROUTE]: config => buildMessagePage(serverMessages, config),
  });
  store.dispatch(threadOpened('thread-1'));
  storedMessages.forEach(message => store.dispatch(messageReceived(message)));
  const getHistory = () => selectHistory(store.getState(), 'thread-1');
  const getSequences = () => getHistory()?.messages.map(({ sequence }) => sequence);
  return { store, http, getHistory, getSequences };
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe('received messages', () => {
  it('are stored once each, in sequence order', () => {
    const { getSequences } = openThread([2, 1, 3, 2].map(sequence => buildMessage(sequence)));

    expect(getSequences()).toEqual([1, 2, 3]);
  });

  it('are trimmed to the newest 30 when their thread closes', () => {
    const { store, getHistory, getSequences } = openThread(buildMessages(40));

    store.dispatch(threadClosed('thread-1'));

    expect(getSequences()).toEqual(createRange(11, 40));
    expect(getHistory()?.hasOlder).toBe(true);
  });

  it('are trimmed at launch if the app stopped with their thread open', () => {
    const { store, getSequences } = openThread(buildMessages(40));

    store.dispatch(messageSyncStarted());

    expect(getSequences()).toHaveLength(30);
  });

  it('are kept for the 20 most recently active threads', () => {
    const { store } = createTestRuntime();

    for (const index of createRange(1, 21)) {
      const sentAt = new Date(index * 1000).toISOString();
      store.dispatch(messageReceived(buildMessage(1, { threadId: String(index), sentAt })));
    }

    expect(Object.keys(store.getState().messages.histories).map(Number)).toEqual(
      createRange(2, 21),
    );
  });

  it('are removed when the user blocks their sender', async () => {
    const { store, http, getSequences } = openThread(buildMessages(2));
    http.handlers['PUT /users/user-2/block'] = () => null;

    await store.dispatch(api.endpoints.blockUser.initiate({ userId: 'user-2' }));

    expect(getSequences()).toEqual([]);
  });
});

describe('refreshHistory', () => {
  it('fetches several pages of missed messages', async () => {
    const { store, getSequences } = openThread([buildMessage(10)], buildMessages(210));

    await store.dispatch(refreshHistory('thread-1'));

    expect(getSequences()).toEqual(createRange(10, 210));
  });

  it('fills the gap before a message that arrived after the reconnect', async () => {
    const { store, getSequences } = openThread(
      [buildMessage(1), buildMessage(120)],
      buildMessages(120),
    );

    await store.dispatch(refreshHistory('thread-1'));

    expect(getSequences()).toEqual(createRange(1, 120));
  });

  it('restarts from the newest messages, without a gap, after 1,000 were missed', async () => {
    const { store, getSequences } = openThread([buildMessage(1)], buildMessages(1001));

    await store.dispatch(refreshHistory('thread-1'));

    expect(getSequences()).toEqual(createRange(702, 1001));
  });

  it('drops a message that was deleted meanwhile', async () => {
    const { store, getSequences } = openThread(buildMessages(3), buildMessages(2));

    await store.dispatch(refreshHistory('thread-1'));

    expect(getSequences()).toEqual([1, 2]);
  });

  it('keeps a message that arrives during the request', async () => {
    const { store, getSequences } = openThread(buildMessages(1), buildMessages(2));

    const refresh = store.dispatch(refreshHistory('thread-1'));
    store.dispatch(messageReceived(buildMessage(3)));
    await refresh;

    expect(getSequences()).toEqual([1, 2, 3]);
  });

  it('deletes the history of a thread that the user may no longer read', async () => {
    const { store, http, getHistory } = openThread(buildMessages(1));
    http.handlers[HISTORY_ROUTE] = createRefusal(404, 'thread_not_found');

    await expect(store.dispatch(refreshHistory('thread-1'))).rejects.toMatchObject({ status: 404 });

    expect(getHistory()).toBeUndefined();
  });
});

describe('loadOlderMessages', () => {
  it('prepends the page before the oldest stored message', async () => {
    const { store, getSequences } = openThread([buildMessage(80)], buildMessages(80));

    await store.dispatch(loadOlderMessages('thread-1'));

    expect(getSequences()).toEqual(createRange(30, 80));
  });

  it('ignores a page that is no longer adjacent to the history', async () => {
    const { store, getSequences } = openThread(buildMessages(100).slice(50), buildMessages(100));

    const request = store.dispatch(loadOlderMessages('thread-1'));
    store.dispatch(threadClosed('thread-1'));
    await request;

    expect(getSequences()).toEqual(createRange(71, 100));
  });
});
