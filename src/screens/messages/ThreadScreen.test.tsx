import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import {
  buildMessage,
  buildMessagePage,
  buildMessages,
  buildThread,
  buildUserSummary,
} from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useMessageSync } from '../../hooks/messages/useMessageSync';
import type { RootStackScreenProps } from '../../navigation/types';
import type { Message } from '../../services/api/generated/endpoints';
import { foregroundChanged, socketConnectionChanged } from '../../store/deviceSlice';
import { startOutboxProcessor } from '../../store/outbox/outboxProcessor';
import { ThreadScreen } from './ThreadScreen';

function SyncedThreadScreen(props: RootStackScreenProps<'Thread'>) {
  useMessageSync();
  return <ThreadScreen {...props} />;
}

function createThreadRuntime(serverMessages: Message[] = buildMessages(1)): TestRuntime {
  const runtime = createTestRuntime({
    'GET /threads/thread-1': () => buildThread(),
    'GET /threads/thread-1/messages': config => buildMessagePage(serverMessages, config),
    'PUT /threads/thread-1/read': () => null,
    'POST /reports': () => null,
  });
  runtime.store.dispatch(socketConnectionChanged(true));
  startOutboxProcessor(runtime.store);
  return runtime;
}

async function renderThread(runtime: TestRuntime) {
  const result = await renderScreen(SyncedThreadScreen, runtime, { threadId: 'thread-1' });
  await screen.findByText('Message 1');
  return result;
}

function getRequestBodies({ http }: TestRuntime, route: string): unknown[] {
  return http.requests.filter(request => request.route === route).map(request => request.data);
}

it('sends a refused message again on Retry', async () => {
  const runtime = createThreadRuntime();
  runtime.realtime.sendRequest
    .mockImplementationOnce(createRefusal(404, 'thread_not_found'))
    .mockImplementationOnce((_eventName, { id }) =>
      buildMessage(2, { id, sender: buildUserSummary({ id: 'user-1' }) }),
    );
  const { user } = await renderThread(runtime);
  await user.type(screen.getByLabelText('Message'), 'Hi');
  await user.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Failed');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('names the limit for a text of 5,001 characters', async () => {
  await renderThread(createThreadRuntime());

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(5001));

  expect(screen.getByText('Use 5,000 characters or fewer.')).toBeOnTheScreen();
});

it('disables Send for a text of 5,001 characters', async () => {
  await renderThread(createThreadRuntime());

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(5001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('restores the draft when the thread is opened again', async () => {
  const runtime = createThreadRuntime();
  const { user } = await renderThread(runtime);
  await user.type(screen.getByLabelText('Message'), 'On my');
  await screen.unmountAsync();
  await jest.advanceTimersByTimeAsync(500);

  await renderThread(runtime);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my');
});

it('marks messages as read only while the app is in the foreground', async () => {
  const runtime = createThreadRuntime();
  await renderThread(runtime);

  await act(async () => {
    runtime.store.dispatch(foregroundChanged(false));
    runtime.realtime.receiveEvent('message:new', buildMessage(2));
  });

  expect(getRequestBodies(runtime, 'PUT /threads/thread-1/read')).toEqual([{ sequence: 1 }]);
});

it('fetches a message whose broadcast was lost when the next one arrives', async () => {
  const serverMessages = buildMessages(1);
  const runtime = createThreadRuntime(serverMessages);
  await renderThread(runtime);
  serverMessages.push(buildMessage(2), buildMessage(3));

  await act(async () => runtime.realtime.receiveEvent('message:new', buildMessage(3)));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('hides the messages when the user is removed from the thread', async () => {
  const runtime = createThreadRuntime();
  await renderThread(runtime);
  runtime.http.handlers['GET /threads/thread-1'] = createRefusal(404, 'thread_not_found');

  await act(async () => runtime.realtime.receiveEvent('thread:removed', { threadId: 'thread-1' }));

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
});

it('reports a message from its long-press menu', async () => {
  const runtime = createThreadRuntime();
  const { user } = await renderThread(runtime);

  await user.longPress(screen.getByText('Message 1'));
  await user.press(screen.getByText('Report message'));
  await user.press(screen.getByText('Harassment or hate'));

  expect(getRequestBodies(runtime, 'POST /reports')).toEqual([
    { subjectType: 'message', subjectId: 'message-1', reason: 'harassment' },
  ]);
});
