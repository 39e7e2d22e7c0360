import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { isConstraintViolation } from '../../db/results.ts';
import { runTransaction } from '../../db/transaction.ts';
import { FieldError, HttpError, NotFoundError } from '../../http/errors.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import type { ChatRequest } from '../../integrations/aiClient.ts';
import { LIMITS } from '../../limits.ts';
import { selectOwnCar } from '../garage/cars.queries.ts';
import { lockUser } from '../me/me.queries.ts';
import { assertPremium } from '../premium/premium.service.ts';
import {
  deleteMessages,
  insertMessage,
  selectBuildSheet,
  selectExchange,
  selectHasConsented,
  selectMessages,
  updateConsent,
} from './assistant.queries.ts';
import type {
  AssistantMessage,
  AssistantStatus,
  Exchange,
  Explanation,
  QuestionInput,
  ReplyContent,
} from './assistant.schemas.ts';
import {
  buildAdvicePrompt,
  buildExplanationPrompt,
  parseAdvice,
  parseExplanation,
} from './prompts.ts';

const ADVICE_TIMEOUT_MS = 45_000;
/** Below the app's default request timeout of 15 s. */
const EXPLANATION_TIMEOUT_MS = 13_000;
const PROMPT_MESSAGE_COUNT = 12;
const PROMPT_PART_COUNT = 100;

export const ASSISTANT_RATE_LIMIT: RateLimit = {
  code: 'assistant_limit_reached',
  maxCount: LIMITS.assistantMessagesPerDay,
  windowSeconds: 24 * 60 * 60,
};

type Question = Pick<AssistantMessage, 'id' | 'carId' | 'text' | 'createdAt'>;

async function assertCarOwner(db: Queryable, userId: string, carId: string): Promise<void> {
  if (!(await selectOwnCar(db, userId, carId))) {
    throw new NotFoundError('car', carId);
  }
}

/** Calls the provider for a premium member. Only a valid reply counts against the daily limit. */
async function requestReply<Reply>(
  context: AppContext,
  userId: string,
  request: ChatRequest,
  parseReply: (content: string) => Reply,
): Promise<Reply> {
  const { db, aiClient, logger } = context;
  await assertPremium(context, userId);
  if (!aiClient.isAvailable) {
    throw new HttpError(503, 'assistant_unavailable', 'AI_BASE_URL is not configured');
  }
  await consumeRateLimit(db, ASSISTANT_RATE_LIMIT, userId);
  try {
    return parseReply(await aiClient.completeChat(request));
  } catch (error) {
    logger.warn({ err: error }, 'AI request failed');
    await refundRateLimit(db, ASSISTANT_RATE_LIMIT, userId);
    throw error;
  }
}

async function requestAdvice(
  context: AppContext,
  userId: string,
  carId: string,
  input: QuestionInput,
): Promise<ReplyContent> {
  const buildSheet = await selectBuildSheet(context.db, carId, PROMPT_PART_COUNT);
  if (!buildSheet) {
    throw new NotFoundError('car', carId);
  }
  const history = await selectMessages(context.db, carId, { limit: PROMPT_MESSAGE_COUNT });
  const messages = buildAdvicePrompt(buildSheet, history.items.toReversed(), input);
  return requestReply(context, userId, { messages, timeoutMs: ADVICE_TIMEOUT_MS }, content =>
    parseAdvice(content, input.currency),
  );
}

export async function storeExchange(
  transaction: Queryable,
  question: Question,
  reply: ReplyContent,
): Promise<Exchange> {
  const { id: questionId, carId, createdAt } = question;
  return {
    question: await insertMessage(transaction, { ...question, role: 'user', suggestions: [] }),
    reply: await insertMessage(transaction, {
      ...reply,
      id: randomUUID(),
      role: 'assistant',
      questionId,
      carId,
      createdAt,
    }),
  };
}

/** A question is stored only with its reply. Repeating its `id` returns the stored pair. */
export async function askAssistant(
  context: AppContext,
  userId: string,
  carId: string,
  input: QuestionInput,
): Promise<Exchange> {
  const { db, clock } = context;
  const { id = randomUUID(), text } = input;
  await assertCarOwner(db, userId, carId);
  const storedExchange = await selectExchange(db, carId, id);
  if (storedExchange) {
    return storedExchange;
  }

  const reply = await requestAdvice(context, userId, carId, input);
  const question = { id, carId, text, createdAt: clock.now().toISOString() };
  try {
    return await runTransaction(db, async transaction => {
      // While the provider answered, the car may have been deleted or a retry may have finished.
      await lockUser(transaction, userId);
      await assertCarOwner(transaction, userId, carId);
      const concurrentExchange = await selectExchange(transaction, carId, id);
      return concurrentExchange ?? storeExchange(transaction, question, reply);
    });
  } catch (error) {
    if (isConstraintViolation(error, 'assistant_messages_pkey')) {
      throw new FieldError('id', 'id_conflict', `id ${id} belongs to another message`, 409);
    }
    throw error;
  }
}

export async function listMessages(
  { db }: AppContext,
  userId: string,
  carId: string,
  query: PageQuery,
): Promise<Page<AssistantMessage>> {
  await assertCarOwner(db, userId, carId);
  return selectMessages(db, carId, query);
}

export async function clearMessages(
  { db }: AppContext,
  userId: string,
  carId: string,
): Promise<void> {
  await assertCarOwner(db, userId, carId);
  await deleteMessages(db, carId);
}

export async function explainTroubleCode(
  context: AppContext,
  userId: string,
  code: string,
): Promise<Explanation> {
  const request = { messages: buildExplanationPrompt(code), timeoutMs: EXPLANATION_TIMEOUT_MS };
  return { code, text: await requestReply(context, userId, request, parseExplanation) };
}

export async function getAssistantStatus(
  { db, aiClient }: AppContext,
  userId: string,
): Promise<AssistantStatus> {
  return { isAvailable: aiClient.isAvailable, hasConsented: await selectHasConsented(db, userId) };
}

export async function setConsent(
  context: AppContext,
  userId: string,
  hasConsented: boolean,
): Promise<AssistantStatus> {
  await updateConsent(context.db, userId, hasConsented ? context.clock.now() : null);
  return getAssistantStatus(context, userId);
}
