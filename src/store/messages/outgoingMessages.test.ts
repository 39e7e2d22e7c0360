import { buildLocalMedia } from '../../../dev/fakes/fakeMedia';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { buildMessage, buildUserSummary } from '../../../dev/testing/fixtures';
import type { Message } from '../../services/api/generated/endpoints';
import type { ClientEvents } from '../../services/realtime/realtimeClient';
import { startOutboxProcessor } from '../outbox/outboxProcessor';
import { selectThreadMessages } from './messageSelectors';
import { messageReceived, threadOpened } from './messagesSlice';
import { queueAttachments, queueMessage, removeUnsentMessage } from './outgoingMessages';

const throwNetworkError = createRefusal(0, 'network_error');

/** Runs the outbox against a server that stores each message id once. */
function startOutbox() {
  const runtime = createTestRuntime({ 'POST /media': () => ({ url: '/media/photo.jpg' }) });
  const serverMessages: Message[] = [];

  function storeMessage(_eventName: string, input: ClientEvents['message:send']): Message {
    if (!serverMessages.some(({ id }) => id === input.id)) {
      const sender = buildUserSummary({ id: 'user-1' });
      serverMessages.push(buildMessage(serverMessages.length + 1, { ...input, sender }));
    }
    return serverMessages.find(({ id }) => id === input.id)!;
  }

  runtime.realtime.sendRequest.mockImplementation(storeMessage);
  runtime.store.dispatch(threadOpened('thread-1'));
  startOutboxProcessor(runtime.store);
  const getThreadMessages = () => selectThreadMessages(runtime.store.getState(), 'thread-1');
  return { ...runtime, serverMessages, storeMessage, getThreadMessages };
}

it('sends 200 messages once each and in order, although requests and acknowledgements are lost', async () => {
  const { store, realtime, serverMessages, storeMessage, getThreadMessages } = startOutbox();
  const expectedTexts = Array.from({ length: 200 }, (_, index) => `Lap ${index}`);
  realtime.sendRequest.mockImplementation((eventName, input) => {
    const attemptCount = realtime.sendRequest.mock.calls.length;
    if (attemptCount % 7 === 0) {
      throwNetworkError();
    }
    const message = storeMessage(eventName, input);
    return attemptCount % 11 === 0 ? throwNetworkError() : message;
  });

  expectedTexts.forEach(text => store.dispatch(queueMessage('thread-1', { text })));
  await jest.runAllTimersAsync();

  expect(serverMessages.map(({ text }) => text)).toEqual(expectedTexts);
  expect(getThreadMessages()).toMatchObject(expectedTexts.map(text => ({ text, status: 'sent' })));
});

it('shows a message once if its broadcast arrives without its acknowledgement', async () => {
  const { store, realtime, storeMessage, getThreadMessages } = startOutbox();
  realtime.sendRequest.mockImplementation((eventName, input) => {
    store.dispatch(messageReceived(storeMessage(eventName, input)));
    throwNetworkError();
  });

  store.dispatch(queueMessage('thread-1', { text: 'Hello' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(getThreadMessages()).toMatchObject([{ text: 'Hello', status: 'sent' }]);
});

it('sends the next message after one is refused', async () => {
  const { store, realtime, getThreadMessages } = startOutbox();
  realtime.sendRequest.mockImplementationOnce(createRefusal(404, 'meet_not_found'));

  store.dispatch(queueMessage('thread-1', { text: 'First' }));
  store.dispatch(queueMessage('thread-1', { text: 'Second' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(getThreadMessages()).toMatchObject([
    { text: 'Second', status: 'sent' },
    { text: 'First', status: 'failed' },
  ]);
});

it("delays only the same thread's messages behind an interrupted upload", async () => {
  const { store, http, serverMessages } = startOutbox();
  http.handlers['POST /media'] = throwNetworkError;

  await store.dispatch(queueAttachments('thread-1', [buildLocalMedia()]));
  store.dispatch(queueMessage('thread-1', { text: 'Same thread' }));
  store.dispatch(queueMessage('thread-2', { text: 'Other thread' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(serverMessages).toMatchObject([{ text: 'Other thread' }]);
});

it('deletes the local copy of a photo once it is sent', async () => {
  const { store, services, serverMessages } = startOutbox();

  await store.dispatch(queueAttachments('thread-1', [buildLocalMedia()]));
  await jest.advanceTimersByTimeAsync(0);

  expect(serverMessages).toMatchObject([{ mediaUrl: '/media/photo.jpg' }]);
  expect(services.files.keptUris).toEqual([]);
});

it('keeps the local copy of a refused photo until it is discarded', async () => {
  const { store, http, services, getThreadMessages } = startOutbox();
  http.handlers['POST /media'] = createRefusal(422, 'media_unreadable');
  await store.dispatch(queueAttachments('thread-1', [buildLocalMedia()]));
  await jest.advanceTimersByTimeAsync(0);
  expect(services.files.keptUris).toHaveLength(1);

  store.dispatch(removeUnsentMessage(getThreadMessages()[0]!.id));

  expect(services.files.keptUris).toEqual([]);
});
