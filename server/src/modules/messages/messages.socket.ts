import { defineClientEvent } from '../../realtime/clientEvent.ts';
import { messageInputSchema, messageSchema } from './messages.schemas.ts';
import { sendMessage } from './messages.service.ts';

export const messageClientEvents = [
  defineClientEvent({
    name: 'message:send',
    payload: messageInputSchema,
    result: messageSchema,
    handle: ({ payload, userId }, context) => sendMessage(context, userId, payload),
  }),
];
