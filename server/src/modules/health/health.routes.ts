import { z } from 'zod';
import { HttpError } from '../../http/errors.ts';
import { defineRoute } from '../../http/route.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Report whether the server can reach its database',
    tags: ['Health'],
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle(_input, { db }) {
      try {
        await db.query('SELECT 1');
      } catch {
        throw new HttpError(503, 'database_unavailable', 'the database did not answer SELECT 1');
      }
      return { status: 'ok' as const };
    },
  }),
];
