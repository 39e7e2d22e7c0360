import { NotFoundError } from '../../http/errors.ts';
import { defineClientEvent } from '../../realtime/clientEvent.ts';
import { buildSnapshot } from './convoy.service.ts';
import { getCruiseRoom } from './cruiseRooms.ts';
import {
  convoySnapshotSchema,
  cruiseParamsSchema,
  positionInputSchema,
} from './cruises.schemas.ts';
import { selectPositions } from './positions.queries.ts';

export const cruiseClientEvents = [
  defineClientEvent({
    name: 'cruise:join',
    payload: cruiseParamsSchema,
    result: convoySnapshotSchema,
    async handle({ payload: { cruiseId }, userId, socket }, { db, clock }) {
      const rows = await selectPositions(db, [cruiseId]);
      if (!rows.some(row => row.userId === userId)) {
        throw new NotFoundError('cruise', cruiseId);
      }
      await socket.join(getCruiseRoom(cruiseId));
      return buildSnapshot(cruiseId, rows, clock.now());
    },
  }),
  defineClientEvent({
    name: 'cruise:position',
    payload: positionInputSchema,
    async handle({ payload, userId }, { positionBuffer, clock }) {
      positionBuffer.addPosition({ ...payload, userId, at: clock.now().toISOString() });
    },
  }),
];
