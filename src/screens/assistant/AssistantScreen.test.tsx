import { screen } from '@testing-library/react-native';
import type { AxiosRequestConfig } from 'axios';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildGarage, buildMe } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { AssistantExchange, AssistantMessage } from '../../services/api/generated/endpoints';
import { selectCarWishItems } from '../../store/garage/garageSelectors';
import { garagePulled } from '../../store/garage/garageSlice';
import { AssistantScreen } from './AssistantScreen';

const STATUS_ROUTE = 'GET /assistant/status';
const HISTORY_ROUTE = 'GET /cars/car-1/assistant';
const QUESTION_ROUTE = 'POST /cars/car-1/assistant';

const REPLY: AssistantMessage = {
  id: 'reply-1',
  carId: 'car-1',
  role: 'assistant',
  text: 'Tires first.',
  suggestions: [
    {
      id: '0b9e6f0e-3c0a-4f57-8d0e-5b1f6a2c7d11',
      name: 'Summer tires',
      category: 'wheels',
      estPriceCents: 98000,
      currency: 'USD',
    },
  ],
  createdAt: '2027-01-09T13:00:00.000Z',
};
const HISTORY_WITH_REPLY = { [HISTORY_ROUTE]: () => ({ items: [REPLY], nextCursor: null }) };

async function renderAssistant(
  handlers: RequestHandlers = {},
  premiumUntil = '2027-02-09T00:00:00.000Z',
) {
  let items: AssistantMessage[] = [];
  const answerQuestion = jest.fn(({ data }: AxiosRequestConfig): AssistantExchange => {
    const question: AssistantMessage = { ...REPLY, ...data, role: 'user', suggestions: [] };
    items = [REPLY, question];
    return { question, reply: REPLY };
  });
  const runtime = createTestRuntime(
    {
      [STATUS_ROUTE]: () => ({ isAvailable: true, hasConsented: true }),
      [HISTORY_ROUTE]: () => ({ items, nextCursor: null }),
      [QUESTION_ROUTE]: answerQuestion,
      ...handlers,
    },
    buildMe({ premiumUntil }),
  );
  runtime.store.dispatch(garagePulled(buildGarage()));
  const { user } = await renderScreen(AssistantScreen, runtime, { carId: 'car-1' });

  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  async function sendQuestion(text: string): Promise<void> {
    await user.paste(await screen.findByLabelText('Question'), text);
    await pressButton('Send');
  }
  return { store: runtime.store, answerQuestion, pressButton, sendQuestion };
}

it('shows a question once, with its reply', async () => {
  const { sendQuestion } = await renderAssistant();

  await sendQuestion('What next?');

  await screen.findByText('Tires first.');
  expect(screen.getAllByText('What next?')).toHaveLength(1);
});

it('moves a suggestion to the wishlist with one tap', async () => {
  const { store, pressButton } = await renderAssistant(HISTORY_WITH_REPLY);

  await pressButton('Add Summer tires to wishlist');

  expect(selectCarWishItems(store.getState(), 'car-1')).toMatchObject([
    { name: 'Summer tires', category: 'wheels', estPriceCents: 98000, source: 'assistant' },
  ]);
});

it('says that it is unavailable without a provider', async () => {
  await renderAssistant({ [STATUS_ROUTE]: () => ({ isAvailable: false, hasConsented: false }) });

  expect(await screen.findByText('The assistant is unavailable')).toBeOnTheScreen();
});

it('shows the history without a composer after premium lapses', async () => {
  await renderAssistant(HISTORY_WITH_REPLY, '2026-12-01T00:00:00.000Z');

  expect(await screen.findByText('Tires first.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Question')).not.toBeOnTheScreen();
});

it('names the limit instead of sending 5,001 characters', async () => {
  const { answerQuestion, sendQuestion } = await renderAssistant();

  await sendQuestion('a'.repeat(5001));

  expect(screen.getByText('Use up to 5,000 characters.')).toBeOnTheScreen();
  expect(answerQuestion).not.toHaveBeenCalled();
});

describe('without consent', () => {
  const handlers = { [STATUS_ROUTE]: () => ({ isAvailable: true, hasConsented: false }) };

  it('keeps the question unsent if the member declines', async () => {
    const { answerQuestion, pressButton, sendQuestion } = await renderAssistant(handlers);
    await sendQuestion('What next?');

    await pressButton('Not now');

    expect(answerQuestion).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('What next?');
  });

  it('sends the question once the member agrees', async () => {
    const { pressButton, sendQuestion } = await renderAssistant(handlers);
    await sendQuestion('What next?');

    await pressButton('Agree and send');

    expect(await screen.findByText('Tires first.')).toBeOnTheScreen();
  });
});

describe('a failed question', () => {
  async function renderFailedQuestion(code = 'assistant_timeout') {
    const assistant = await renderAssistant();
    assistant.answerQuestion.mockImplementationOnce(createRefusal(503, code));
    await assistant.sendQuestion('What next?');
    await screen.findByRole('button', { name: 'Retry' });
    return assistant;
  }

  it.each([
    ['assistant_timeout', 'The assistant took too long to answer.'],
    ['assistant_busy', 'The assistant is busy. Try again in a moment.'],
    ['assistant_failed', "The assistant couldn't answer that."],
  ])('stays on screen beside the reason for %s', async (code, expected) => {
    await renderFailedQuestion(code);

    expect(screen.getByText('What next?')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is retried with the same id', async () => {
    const { answerQuestion, pressButton } = await renderFailedQuestion();

    await pressButton('Retry');

    await screen.findByText('Tires first.');
    const [firstId, retryId] = answerQuestion.mock.calls.map(([request]) => request.data.id);
    expect(retryId).toBe(firstId);
  });

  it('returns to the composer on Edit', async () => {
    const { pressButton } = await renderFailedQuestion();

    await pressButton('Edit');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('What next?');
  });
});
