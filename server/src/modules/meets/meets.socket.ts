import { defineClientEvent } from '../../realtime/clientEvent.ts';
import { getMeetRoom } from '../../realtime/rooms.ts';
import { getPresence } from './attendance.service.ts';
import { meetParamsSchema, presenceSchema } from './meets.schemas.ts';
import { getMeet } from './meets.service.ts';

export const meetClientEvents = [
  defineClientEvent({
    name: 'meet:join',
    payload: meetParamsSchema,
    result: presenceSchema,
    async handle({ payload, userId, socket }, context) {
      const meet = await getMeet(context, userId, payload.meetId);
      await socket.join(getMeetRoom(meet.id));
      return getPresence(meet);
    },
  }),
  defineClientEvent({
    name: 'meet:leave',
    payload: meetParamsSchema,
    async handle({ payload, socket }) {
      await socket.leave(getMeetRoom(payload.meetId));
    },
  }),
];
