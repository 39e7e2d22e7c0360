import { defineRoute } from '../../http/route.ts';
import {
  messagePageQuerySchema,
  messagePageSchema,
  messageParamsSchema,
  threadParamsSchema,
} from './messages.schemas.ts';
import { deleteMessage, listMessages } from './messages.service.ts';

export const messageRoutes = [
  defineRoute({
    operationId: 'listMessages',
    summary: "List a thread's messages, the newest first",
    tags: ['Messages'],
    method: 'get',
    path: '/threads/{threadId}/messages',
    params: threadParamsSchema,
    query: messagePageQuerySchema,
    response: messagePageSchema,
    handle: ({ userId, params, query }, context) =>
      listMessages(context, { ...params, userId }, query),
  }),
  defineRoute({
    operationId: 'deleteMessage',
    summary: 'Delete a message for every member, as its sender',
    tags: ['Messages', 'Inbox'],
    method: 'delete',
    path: '/threads/{threadId}/messages/{messageId}',
    params: messageParamsSchema,
    handle: ({ userId, params }, context) => deleteMessage(context, userId, params),
  }),
];
