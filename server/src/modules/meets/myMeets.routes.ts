import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { selectPublicMeetCount } from './meetAccess.queries.ts';
import { restrictMeets } from './meetAccess.service.ts';
import { meetPageSchema, myMeetsQuerySchema } from './meets.schemas.ts';
import { selectMyMeets } from './myMeets.queries.ts';

const tags = ['Meets'];

export const myMeetRoutes = [
  defineRoute({
    operationId: 'listMyMeets',
    summary: "List the caller's meets: going and hosting soonest first, history latest first",
    tags,
    method: 'get',
    path: '/me/meets',
    query: myMeetsQuerySchema,
    response: meetPageSchema,
    handle: ({ userId, query }, { db, clock }) => selectMyMeets(db, userId, query, clock.now()),
  }),
  defineRoute({
    operationId: 'getPublicMeetCount',
    summary: "Count the caller's public meets, including ended ones",
    tags,
    method: 'get',
    path: '/me/meets/public-count',
    response: z.object({ count: z.int() }),
    handle: ({ userId }, { db }) => selectPublicMeetCount(db, userId),
  }),
  defineRoute({
    operationId: 'restrictMyMeets',
    summary: "Make all of the caller's public meets followers-only",
    tags,
    method: 'post',
    path: '/me/meets/restrict',
    handle: ({ userId }, context) => restrictMeets(context, userId),
  }),
];
