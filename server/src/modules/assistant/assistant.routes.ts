import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { carParamsSchema } from '../garage/garage.schemas.ts';
import {
  assistantMessagePageSchema,
  assistantStatusSchema,
  consentSchema,
  exchangeSchema,
  explanationSchema,
  questionInputSchema,
  troubleCodeInputSchema,
} from './assistant.schemas.ts';
import {
  askAssistant,
  clearMessages,
  explainTroubleCode,
  getAssistantStatus,
  listMessages,
  setConsent,
} from './assistant.service.ts';

export const assistantRoutes = [
  defineRoute({
    operationId: 'getAssistantStatus',
    summary: 'Get whether an AI provider is configured and the user has agreed to its use',
    tags: ['AssistantStatus'],
    method: 'get',
    path: '/assistant/status',
    response: assistantStatusSchema,
    handle: ({ userId }, context) => getAssistantStatus(context, userId),
  }),
  defineRoute({
    operationId: 'setAssistantConsent',
    summary: 'Give or withdraw consent to send build data to the AI provider',
    tags: ['AssistantStatus'],
    method: 'put',
    path: '/assistant/consent',
    body: consentSchema,
    response: assistantStatusSchema,
    handle: ({ userId, body }, context) => setConsent(context, userId, body.hasConsented),
  }),
  defineRoute({
    operationId: 'listAssistantMessages',
    summary: "List a car's conversation with the assistant, newest first",
    tags: ['Assistant'],
    method: 'get',
    path: '/cars/{carId}/assistant',
    params: carParamsSchema,
    query: pageQuerySchema,
    response: assistantMessagePageSchema,
    handle: ({ userId, params, query }, context) =>
      listMessages(context, userId, params.carId, query),
  }),
  defineRoute({
    operationId: 'askAssistant',
    summary: 'Ask the assistant about a car (premium)',
    tags: ['Assistant'],
    method: 'post',
    path: '/cars/{carId}/assistant',
    params: carParamsSchema,
    body: questionInputSchema,
    response: exchangeSchema,
    handle: ({ userId, params, body }, context) =>
      askAssistant(context, userId, params.carId, body),
  }),
  defineRoute({
    operationId: 'clearAssistantMessages',
    summary: "Delete a car's conversation with the assistant",
    tags: ['Assistant'],
    method: 'delete',
    path: '/cars/{carId}/assistant',
    params: carParamsSchema,
    handle: ({ userId, params }, context) => clearMessages(context, userId, params.carId),
  }),
  defineRoute({
    operationId: 'explainTroubleCode',
    summary: 'Get an AI-generated explanation of an OBD2 trouble code (premium)',
    tags: ['TroubleCodes'],
    method: 'post',
    path: '/assistant/explain',
    body: troubleCodeInputSchema,
    response: explanationSchema,
    handle: ({ userId, body }, context) => explainTroubleCode(context, userId, body.code),
  }),
];
