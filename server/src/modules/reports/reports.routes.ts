import { defineRoute } from '../../http/route.ts';
import { reportInputSchema } from './reports.schemas.ts';
import { createReport } from './reports.service.ts';

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report a user or a record to the operator',
    tags: ['Reports'],
    method: 'post',
    path: '/reports',
    body: reportInputSchema,
    handle: ({ userId, body }, context) => createReport(context, userId, body),
  }),
];
